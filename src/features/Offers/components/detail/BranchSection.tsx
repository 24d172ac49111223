import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionHeader} from '@/shared/components/SectionHeader';
import {TextButton} from '@/shared/components/TextButton';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import type {LoadedOffer} from '../../hooks/useOffer';
import {useUserCoordinates} from '../../hooks/useUserCoordinates';
import {styles} from '../../styles/OfferDetail.styles';
import {BranchRow} from './BranchRow';

const MAX_ROW_COUNT = 3;

/** The nearest branches, and a link to the rest. */
export function BranchSection({
  offer: {summary, branches},
}: {
  offer: LoadedOffer;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const navigation = useAppNavigation();
  const {userCoordinates} = useUserCoordinates();
  const nearestBranches = branches.slice(0, MAX_ROW_COUNT);

  return (
    <View>
      <SectionHeader title={t('offers.branches.title')} />
      {nearestBranches.map((branch, index) => (
        <BranchRow
          key={branch.id}
          branch={branch}
          userCoordinates={userCoordinates}
          hasDivider={index > 0}
        />
      ))}
      {summary.branchCount > nearestBranches.length && (
        <View style={styles.allBranchesRow}>
          <TextButton
            label={t('offers.branches.showAll', {
              formattedCount: formatNumber(summary.branchCount),
            })}
            trailingIcon="chevron-right"
            onPress={() =>
              navigation.navigate('OfferBranches', {offerId: summary.id})
            }
          />
        </View>
      )}
    </View>
  );
}
