import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useIsOffline} from '@/shared/api/useIsOffline';
import {Button} from '@/shared/components/Button';
import {Notice} from '@/shared/components/Notice';
import {OptionRow} from '@/shared/components/OptionRow';
import {Screen} from '@/shared/components/Screen';
import {SignInPrompt} from '@/shared/components/SignInPrompt';
import {StickyFooter} from '@/shared/components/StickyFooter';
import {useSession} from '@/shared/session/useSession';
import {InformationRow} from '../components/InformationRow';
import {SettingsGroup} from '../components/SettingsGroup';
import {useAccountDeletion} from '../hooks/useAccountDeletion';
import {styles} from '../styles/InformationScreen.styles';

const REMOVED_ITEMS = [
  'removedAccount',
  'removedEntries',
  'removedVotes',
] as const;
const KEPT_ITEMS = ['keptTotals', 'keptTasks'] as const;

export function AccountDeletionScreen(): ReactElement {
  const {t} = useTranslation();
  const {isSignedIn} = useSession();
  const isOffline = useIsOffline();
  const [shouldClearLocalData, setShouldClearLocalData] = useState(false);
  const {confirmDeletion, isDeleting, errorMessage} =
    useAccountDeletion(shouldClearLocalData);

  if (!isSignedIn) {
    return (
      <Screen title={t('profile.deletion.title')}>
        <SignInPrompt description={t('profile.deletion.guest')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('profile.deletion.title')} updatedAt={0}>
      <ScrollView>
        <View style={styles.content(0)}>
          <SettingsGroup title={t('profile.deletion.removedTitle')}>
            {REMOVED_ITEMS.map(item => (
              <InformationRow
                key={item}
                icon="close-circle-outline"
                iconColor="danger"
                text={t(`profile.deletion.${item}`)}
              />
            ))}
          </SettingsGroup>
          <SettingsGroup title={t('profile.deletion.keptTitle')}>
            {KEPT_ITEMS.map(item => (
              <InformationRow
                key={item}
                icon="check-circle-outline"
                iconColor="success"
                text={t(`profile.deletion.${item}`)}
              />
            ))}
          </SettingsGroup>
          <OptionRow
            role="checkbox"
            label={t('profile.deletion.clearLocalData')}
            caption={t('profile.deletion.clearLocalDataCaption')}
            isSelected={shouldClearLocalData}
            onPress={() => setShouldClearLocalData(!shouldClearLocalData)}
          />
        </View>
      </ScrollView>
      <StickyFooter>
        {errorMessage !== undefined && (
          <Notice tone="danger" message={errorMessage} />
        )}
        <Button
          label={t('profile.deletion.title')}
          variant="danger"
          icon="trash-can-outline"
          isDisabled={isOffline}
          isLoading={isDeleting}
          onPress={() => void confirmDeletion()}
        />
      </StickyFooter>
    </Screen>
  );
}
