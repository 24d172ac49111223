import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {styles} from '../styles/Skeleton.styles';
import {GradientSweep} from './GradientSweep';
import {Logo} from './Logo';

/** The shape of the awaited cards: with a cover, with a thumbnail, or text only. */
export type SkeletonVariant = 'cover' | 'compact' | 'text';

function SkeletonCard({variant}: {variant: SkeletonVariant}): ReactElement {
  return (
    <View style={[styles.card, variant === 'compact' && styles.row]}>
      {variant === 'cover' && (
        <View style={styles.cover}>
          <View style={styles.logo}>
            <Logo size={72} variant="muted" />
          </View>
        </View>
      )}
      {variant === 'compact' && <View style={styles.thumbnail} />}
      <View style={styles.lines}>
        <View style={styles.line('66%', 16)} />
        {variant === 'text' && (
          <>
            <View style={styles.line('100%', 12)} />
            <View style={styles.line('90%', 12)} />
          </>
        )}
        <View style={styles.line('38%', 12)} />
      </View>
      <GradientSweep />
    </View>
  );
}

/** Placeholder cards with the screen's horizontal padding, one for each of `cards`. */
export function ListSkeleton({
  cards,
}: {
  cards: SkeletonVariant[];
}): ReactElement {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      {cards.map((variant, index) => (
        <SkeletonCard key={index} variant={variant} />
      ))}
    </View>
  );
}
