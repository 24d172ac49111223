import type {Passkey} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedQuery} from '@/shared/api/usePagedQuery';
import {PagedList} from '@/shared/components/PagedList';
import {Screen} from '@/shared/components/Screen';
import {SignInPrompt} from '@/shared/components/SignInPrompt';
import {useSession} from '@/shared/session/useSession';
import {PasskeyFooter} from '../components/PasskeyFooter';
import {PasskeyRow} from '../components/PasskeyRow';

function renderPasskey(passkey: Passkey): ReactElement {
  return <PasskeyRow passkey={passkey} />;
}

export function PasskeysScreen(): ReactElement {
  const {t} = useTranslation();
  const {isSignedIn} = useSession();
  const query = usePagedQuery('listPasskeys', {}, {enabled: isSignedIn});

  if (!isSignedIn) {
    return (
      <Screen title={t('auth.passkeys.title')}>
        <SignInPrompt description={t('auth.passkeys.guest')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('auth.passkeys.title')} updatedAt={query.updatedAt}>
      <PagedList
        query={query}
        renderItem={renderPasskey}
        cardVariant="compact"
        emptyMessage={{
          illustration: 'key',
          title: t('auth.passkeys.emptyTitle'),
          description: t('auth.passkeys.emptyDescription'),
        }}
      />
      <PasskeyFooter />
    </Screen>
  );
}
