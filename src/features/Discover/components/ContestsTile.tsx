import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Icon} from '@/shared/components/Icon';
import {Illustration} from '@/shared/components/Illustration';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {Stripes} from '@/shared/components/Stripes';
import {styles} from '../styles/ContestsTile.styles';

/** On a narrower screen the title needs the tile's full width, so the trophy shrinks below it. */
const MIN_WIDE_SCREEN_WIDTH = 385;

interface ContestsTileProps {
  /** Undefined until the contests have loaded. */
  openCount: number | undefined;
  onPress: () => void;
}

export function ContestsTile({
  openCount,
  onPress,
}: ContestsTileProps): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const discSize = width / fontScale >= MIN_WIDE_SCREEN_WIDTH ? 112 : 88;

  return (
    <PressableSurface onPress={onPress} style={styles.tile}>
      <Stripes />
      <View style={styles.disc(discSize)}>
        <Illustration
          name="trophy"
          size={discSize * 0.95}
          style={styles.trophy}
        />
        <Illustration
          name="admissionTickets"
          size={discSize * 0.42}
          style={styles.tickets}
        />
      </View>
      <AppText
        variant="display"
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {t('contests.title')}
      </AppText>
      <View style={styles.details(discSize)}>
        <AppText color="onPrimary">{t('discover.contests')}</AppText>
        <View style={styles.pill}>
          <AppText variant="label" color="logoSymbol" style={styles.pillLabel}>
            {openCount
              ? t('discover.openCount', {count: openCount})
              : t('discover.showContests')}
          </AppText>
          <Icon name="chevron-right" size={18} color="logoSymbol" />
        </View>
      </View>
    </PressableSurface>
  );
}
