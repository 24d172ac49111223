import {TREND_TOPICS, type TrendTopic} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Button} from '@/shared/components/Button';
import {OptionRow} from '@/shared/components/OptionRow';
import {Sheet} from '@/shared/components/Sheet';
import {usePreference} from '@/shared/preferences/usePreference';
import {useSavePreferences} from '@/shared/preferences/useSavePreferences';

export function TopicSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const savePreferences = useSavePreferences();
  const [topics, setTopics] = useState(usePreference('topics'));

  function toggleTopic(topic: TrendTopic): void {
    setTopics(
      topics.includes(topic)
        ? topics.filter(otherTopic => otherTopic !== topic)
        : [...topics, topic],
    );
  }

  function saveTopics(): void {
    void savePreferences({topics});
    onClose();
  }

  return (
    <Sheet
      title={t('profile.topics')}
      footer={<Button label={t('common.save')} onPress={saveTopics} />}
      onClose={onClose}>
      <AppText color="textSecondary">{t('profile.topicsDescription')}</AppText>
      <View>
        {TREND_TOPICS.map(topic => (
          <OptionRow
            key={topic}
            role="checkbox"
            label={t(`common.topics.${topic}`)}
            isSelected={topics.includes(topic)}
            onPress={() => toggleTopic(topic)}
          />
        ))}
      </View>
    </Sheet>
  );
}
