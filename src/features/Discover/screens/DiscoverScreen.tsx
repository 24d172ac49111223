import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useOpenContests} from '@/features/Contests';
import {Screen} from '@/shared/components/Screen';
import {SectionHeader} from '@/shared/components/SectionHeader';
import type {DiscoverRouteParams} from '@/shared/routes/routeParams';
import {ContestsTile} from '../components/ContestsTile';
import {NextStepCard} from '../components/NextStepCard';
import {RingedTile} from '../components/RingedTile';
import {styles} from '../styles/DiscoverScreen.styles';

export function DiscoverScreen({
  navigation,
}: NativeStackScreenProps<DiscoverRouteParams, 'Discover'>): ReactElement {
  const {t} = useTranslation();
  const openContests = useOpenContests();

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.DiscoverTab')}
      updatedAt={openContests.updatedAt}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}>
        <ContestsTile
          openCount={openContests.data?.length}
          onPress={() => navigation.navigate('Contests')}
        />
        <View style={styles.tileRow}>
          <RingedTile
            palette="polls"
            illustration="lightBulb"
            title={t('polls.title')}
            caption={t('discover.polls')}
            onPress={() => navigation.navigate('Polls')}
          />
          <RingedTile
            palette="trends"
            illustration="fire"
            title={t('trends.title')}
            caption={t('discover.trends')}
            onPress={() => navigation.navigate('Trends')}
          />
        </View>
        <View style={styles.section}>
          <SectionHeader title={t('discover.nextStep')} />
          <NextStepCard
            steps={[
              {
                illustration: 'briefcase',
                title: t('career.title'),
                caption: t('discover.career'),
                onPress: () => navigation.navigate('Career'),
              },
              {
                illustration: 'books',
                title: t('education.title'),
                caption: t('discover.education'),
                onPress: () => navigation.navigate('Education'),
              },
              {
                illustration: 'graduationCap',
                title: t('education.segments.master'),
                caption: t('discover.master'),
                onPress: () =>
                  navigation.navigate('Education', {level: 'master'}),
              },
            ]}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
