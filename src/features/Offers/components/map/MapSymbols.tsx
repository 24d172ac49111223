import {brandColors, type PinMarker} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {DiscountBadge} from '@/shared/components/DiscountBadge';
import {Icon} from '@/shared/components/Icon';
import {CATEGORY_ICONS} from '@/shared/res/categoryIcons';
import {styles} from '../../styles/MapSymbols.styles';

const MIN_CLUSTER_SIZE = 38;
const MAX_CLUSTER_SIZE = 48;

export function PinSymbol({
  marker: {category, discountText},
  isSelected,
}: {
  marker: PinMarker;
  isSelected: boolean;
}): ReactElement {
  return (
    <View style={styles.pin}>
      <View style={styles.tip(isSelected)} />
      {isSelected ? (
        <View style={styles.callout}>
          <Icon
            name={CATEGORY_ICONS[category]}
            size={18}
            color="onInverseSurface"
          />
          <DiscountBadge text={discountText} />
        </View>
      ) : (
        <View style={styles.head(brandColors.light[category])}>
          <Icon name={CATEGORY_ICONS[category]} size={20} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

export function ClusterSymbol({
  branchCount,
  isSelected,
}: {
  branchCount: number;
  isSelected: boolean;
}): ReactElement {
  const size = Math.min(
    MAX_CLUSTER_SIZE,
    MIN_CLUSTER_SIZE + 2 * Math.floor(branchCount / 3),
  );

  return (
    <View style={styles.cluster}>
      <View style={styles.halo} />
      <View style={styles.disc(size, isSelected)}>
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'onInverseSurface' : 'onPrimary'}
          allowFontScaling={false}>
          {branchCount}
        </AppText>
      </View>
    </View>
  );
}
