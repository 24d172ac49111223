import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useContentInsets} from '../hooks/useContentInsets';
import {useHeroHeight} from '../hooks/useHeroHeight';
import {styles as layoutStyles} from '../styles/DetailLayout.styles';
import {styles} from '../styles/Skeleton.styles';
import {BackButton} from './BackButton';
import {GradientSweep} from './GradientSweep';
import {Logo} from './Logo';

/** The shape of a `DetailLayout` whose record is still loading. */
export function DetailSkeleton(): ReactElement {
  const {t} = useTranslation();
  const insets = useContentInsets();
  const heroHeight = useHeroHeight();

  return (
    <View style={layoutStyles.screen}>
      <View style={layoutStyles.topBar(insets.top, false)}>
        <BackButton />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.detail}>
        <View style={[styles.cover, styles.hero(heroHeight)]}>
          <View style={styles.logo}>
            <Logo size={96} variant="muted" />
          </View>
        </View>
        <View style={layoutStyles.sheet(insets.bottom)}>
          <View style={styles.line('72%', 24)} />
          <View style={styles.line('38%', 14)} />
          <View style={styles.panel} />
          <View style={styles.line('100%', 12)} />
          <View style={styles.line('90%', 12)} />
          <View style={styles.line('56%', 12)} />
        </View>
        <GradientSweep />
      </View>
    </View>
  );
}
