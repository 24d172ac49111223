import type {TrendTopic} from '@zuckerl/contracts';
import type {TFunction} from 'i18next';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSavedOfferCount} from '@/features/Offers';
import {useSelectedCity} from '@/shared/cities/useCities';
import {BirthYearSheet} from '@/shared/components/BirthYearSheet';
import {usePreference} from '@/shared/preferences/usePreference';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {SettingsGroup} from './SettingsGroup';
import {SettingsRow} from './SettingsRow';
import {TopicSheet} from './TopicSheet';

function summarizeTopics(
  [firstTopic, ...otherTopics]: TrendTopic[],
  t: TFunction,
): string {
  if (!firstTopic) {
    return t('profile.noTopics');
  }
  const firstLabel = t(`common.topics.${firstTopic}`);
  return otherTopics.length > 0
    ? `${firstLabel} +${otherTopics.length}`
    : firstLabel;
}

export function PersonalSettings(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const city = useSelectedCity();
  const birthYear = usePreference('birthYear');
  const topics = usePreference('topics');
  const savedOfferCount = useSavedOfferCount();
  const [openSheet, setOpenSheet] = useState<'birthYear' | 'topics' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="map-marker-outline"
          label={t('profile.city')}
          value={city.name}
          onPress={() => navigation.navigate('CitySelection')}
        />
        <SettingsRow
          icon="cake-variant-outline"
          label={t('common.birthYear.label')}
          value={String(birthYear ?? t('profile.notSet'))}
          onPress={() => setOpenSheet('birthYear')}
        />
        <SettingsRow
          icon="pound"
          label={t('profile.topics')}
          value={summarizeTopics(topics, t)}
          onPress={() => setOpenSheet('topics')}
        />
        <SettingsRow
          icon="heart-outline"
          label={t('profile.savedOffers')}
          value={String(savedOfferCount)}
          onPress={() => navigation.navigate('SavedOffers')}
        />
      </SettingsGroup>
      {openSheet === 'birthYear' && <BirthYearSheet onClose={closeSheet} />}
      {openSheet === 'topics' && <TopicSheet onClose={closeSheet} />}
    </>
  );
}
