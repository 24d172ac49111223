import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {styles} from '../styles/SectionHeader.styles';
import {AppText} from './AppText';
import {TextButton} from './TextButton';

/** On a narrower screen the display size would wrap beside the button. */
const MIN_DISPLAY_TITLE_SCREEN_WIDTH = 390;

interface SectionHeaderProps {
  title: string;
  onSeeAll?: () => void;
  /** Large white text for a `BrandHeader`. */
  isOnBrand?: boolean;
}

export function SectionHeader({
  title,
  onSeeAll,
  isOnBrand = false,
}: SectionHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const brandVariant =
    width / fontScale < MIN_DISPLAY_TITLE_SCREEN_WIDTH ? 'title' : 'display';

  return (
    <View style={styles.header}>
      <AppText
        variant={isOnBrand ? brandVariant : 'heading'}
        color={isOnBrand ? 'onPrimary' : 'textPrimary'}
        role="heading"
        style={styles.title}>
        {title}
      </AppText>
      {onSeeAll && (
        <TextButton
          label={t('common.seeAll')}
          accessibilityLabel={t('common.seeAllOf', {title})}
          color={isOnBrand ? 'onPrimary' : 'primaryText'}
          onPress={onSeeAll}
        />
      )}
    </View>
  );
}
