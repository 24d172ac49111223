import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Icon} from '@/shared/components/Icon';
import {styles} from '../styles/ReadMoreLabel.styles';

/** Marks a card that opens a link. The card around it is the control. */
export function ReadMoreLabel({
  variant,
}: {
  variant: 'label' | 'small';
}): ReactElement {
  const {t} = useTranslation();

  return (
    <View style={styles.row}>
      <AppText variant={variant} color="primaryText">
        {t('trends.readMore')}
      </AppText>
      <Icon name="open-in-new" size={14} color="primaryText" />
    </View>
  );
}
