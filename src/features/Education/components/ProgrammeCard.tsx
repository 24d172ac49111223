import type {Programme} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {Icon} from '@/shared/components/Icon';
import {IllustratedRow} from '@/shared/components/IllustratedRow';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {styles} from '../styles/ProgrammeCard.styles';
import {LEVEL_ILLUSTRATIONS} from '../utils/levelIllustrations';
import {listProgrammeAttributes} from '../utils/listProgrammeAttributes';

export function ProgrammeCard({
  programme,
}: {
  programme: Programme;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate('ProgrammeDetail', {programmeId: programme.id})
      }
      style={styles.card}>
      <IllustratedRow
        illustration={LEVEL_ILLUSTRATIONS[programme.level]}
        title={programme.name}
        caption={programme.institution}
      />
      <View style={styles.attributes}>
        {listProgrammeAttributes(programme, t).map(({icon, label, value}) => (
          <View key={label} style={styles.attribute}>
            <Icon name={icon} size={16} color="primaryText" />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
