import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {usePagedQuery} from '@/shared/api/usePagedQuery';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {Illustration} from '@/shared/components/Illustration';
import type {IllustrationName} from '@/shared/res/illustrations';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {styles} from '../styles/ActivityTiles.styles';

interface ActivityTileProps {
  label: string;
  /** Undefined until it has loaded. */
  totalCount: number | undefined;
  illustration: IllustrationName;
  onPress: () => void;
}

function ActivityTile({
  label,
  totalCount,
  illustration,
  onPress,
}: ActivityTileProps): ReactElement {
  const {fontScale} = useWindowDimensions();

  return (
    <View style={styles.slot(fontScale)}>
      <Card
        accessibilityLabel={
          totalCount === undefined ? label : `${label}, ${totalCount}`
        }
        onPress={onPress}
        style={styles.tile}>
        <Illustration
          name={illustration}
          size={40}
          style={styles.illustration}
        />
        <AppText variant="title">{totalCount ?? '–'}</AppText>
        <AppText variant="label">{label}</AppText>
      </Card>
    </View>
  );
}

export function ActivityTiles(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const entries = usePagedQuery('listContestEntries', {});
  const redemptions = usePagedQuery('listRedemptions', {});

  return (
    <View style={styles.row}>
      <ActivityTile
        label={t('profile.myEntries')}
        totalCount={entries.totalCount}
        illustration="trophy"
        onPress={() => navigation.navigate('MyEntries')}
      />
      <ActivityTile
        label={t('profile.myRedemptions')}
        totalCount={redemptions.totalCount}
        illustration="ticket"
        onPress={() => navigation.navigate('MyRedemptions')}
      />
    </View>
  );
}
