import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import {useUnistyles} from 'react-native-unistyles';
import {AppText} from '@/shared/components/AppText';
import {FieldError} from '@/shared/components/FieldError';
import {Icon} from '@/shared/components/Icon';
import {MIN_TOUCH_TARGET} from '@/shared/styles/themes';
import type {EntryForm} from '../hooks/useEntryForm';
import {styles} from '../styles/ConsentField.styles';

export function ConsentField({
  isChecked,
  onChange,
  errorMessage,
}: EntryForm['consentFieldProps']): ReactElement {
  const {t} = useTranslation();
  const {colors, radii, spacing} = useUnistyles().theme;
  const uncheckedBorderColor = errorMessage
    ? colors.danger
    : colors.borderControl;

  return (
    <View>
      <BouncyCheckbox
        role="checkbox"
        aria-checked={isChecked}
        accessibilityHint={errorMessage}
        useBuiltInState={false}
        isChecked={isChecked}
        onPress={() => onChange(!isChecked)}
        size={24}
        fillColor={colors.primary}
        style={{
          minHeight: MIN_TOUCH_TARGET,
          alignItems: 'flex-start',
          gap: spacing.m,
        }}
        iconStyle={{borderRadius: radii.tag}}
        innerIconStyle={{
          borderWidth: 1.5,
          borderRadius: radii.tag,
          borderColor: isChecked ? colors.primary : uncheckedBorderColor,
        }}
        iconComponent={
          <View>
            {isChecked && <Icon name="check" size={18} color="onPrimary" />}
          </View>
        }
        textComponent={
          <AppText style={styles.label}>{t('contests.consent')}</AppText>
        }
      />
      <FieldError message={errorMessage} />
    </View>
  );
}
