import type {Branch, Coordinates} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {IconButton} from '@/shared/components/IconButton';
import {useServices} from '@/shared/services/appServices';
import {useDistanceText} from '../../hooks/useDistanceText';
import {styles} from '../../styles/OfferDetail.styles';

interface BranchRowProps {
  branch: Branch;
  userCoordinates: Coordinates | undefined;
  hasDivider: boolean;
}

export function BranchRow({
  branch,
  userCoordinates,
  hasDivider,
}: BranchRowProps): ReactElement {
  const {t} = useTranslation();
  const {openDirections, showSnackbar} = useServices();
  const distanceText = useDistanceText(userCoordinates, branch);
  const {name, street, postcode, city, lat, lng} = branch;

  function showDirections(): void {
    openDirections({name, lat, lng}).catch(() =>
      showSnackbar(t('offers.branches.directionsUnavailable')),
    );
  }

  return (
    <View style={styles.branchRow(hasDivider)}>
      <View accessible style={styles.rowText}>
        <AppText variant="bodyMedium">{name}</AppText>
        <AppText
          variant="caption"
          color="textSecondary">{`${street}, ${postcode} ${city}`}</AppText>
      </View>
      {distanceText !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {distanceText}
        </AppText>
      )}
      <IconButton
        icon="directions"
        label={t('offers.branches.directions', {name})}
        size={40}
        color="primaryText"
        background="primaryContainer"
        onPress={showDirections}
      />
    </View>
  );
}
