import {SIGN_IN_CODE_LENGTH} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {FieldError} from '@/shared/components/FieldError';
import type {ColorName} from '@/shared/styles/themes';
import {styles} from '../styles/CodeField.styles';

interface CodeFieldProps {
  code: string;
  onChangeText: (text: string) => void;
  errorMessage: string | undefined;
}

/** One cell for each digit, below a single invisible input, so that paste and autofill work. */
export function CodeField({
  code,
  onChangeText,
  errorMessage,
}: CodeFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): ColorName {
    if (errorMessage) {
      return 'danger';
    }
    return isFocused && index === code.length ? 'primary' : 'borderControl';
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
            <View key={index} style={styles.cell(getBorderColor(index))}>
              <AppText variant="code" style={styles.digit}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        {/* No maxLength: it would truncate a pasted "123 456" before the space is removed. */}
        <TextInput
          aria-label={t('auth.code.label')}
          accessibilityHint={errorMessage}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
