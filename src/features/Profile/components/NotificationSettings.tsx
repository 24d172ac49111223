import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/components/AppText';
import {Notice} from '@/shared/components/Notice';
import {SwitchRow} from '@/shared/components/SwitchRow';
import {usePermission} from '@/shared/hooks/usePermission';
import {usePreference} from '@/shared/preferences/usePreference';
import {useSavePreferences} from '@/shared/preferences/useSavePreferences';
import {useServices} from '@/shared/services/appServices';
import {useSession} from '@/shared/session/useSession';
import {SettingsGroup} from './SettingsGroup';

const SWITCH_ICONS = {
  pushCityOffers: 'ticket-percent-outline',
  pushContests: 'trophy-outline',
} as const;

function PushSwitch({name}: {name: keyof typeof SWITCH_ICONS}): ReactElement {
  const {t} = useTranslation();
  const {status, requestPermission} = usePermission('notificationPermission');
  const savePreferences = useSavePreferences();
  const isEnabled = usePreference(name);

  async function changeSetting(isOn: boolean): Promise<void> {
    if (!isOn || (await requestPermission()) === 'granted') {
      await savePreferences({[name]: isOn});
    }
  }

  return (
    <SwitchRow
      icon={SWITCH_ICONS[name]}
      label={t(`profile.notifications.${name}`)}
      isOn={isEnabled && status === 'granted'}
      isDisabled={status === 'denied'}
      onChange={isOn => void changeSetting(isOn)}
    />
  );
}

export function NotificationSettings(): ReactElement {
  const {t} = useTranslation();
  const {openSystemSettings} = useServices();
  const {isSignedIn} = useSession();
  const isDenied = usePermission('notificationPermission').status === 'denied';

  return (
    <>
      <SettingsGroup title={t('profile.notifications.title')}>
        <PushSwitch name="pushCityOffers" />
        <PushSwitch name="pushContests" />
      </SettingsGroup>
      {isDenied && (
        <Notice
          icon="bell-off-outline"
          message={t('profile.notifications.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: openSystemSettings,
          }}
        />
      )}
      {!isDenied && !isSignedIn && (
        <AppText variant="caption" color="textSecondary">
          {t('profile.notifications.guestHint')}
        </AppText>
      )}
    </>
  );
}
