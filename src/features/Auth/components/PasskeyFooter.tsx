import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/components/AppText';
import {Button} from '@/shared/components/Button';
import {StickyFooter} from '@/shared/components/StickyFooter';
import {usePasskeyRegistration} from '../hooks/usePasskeyRegistration';

export function PasskeyFooter(): ReactElement {
  const {t} = useTranslation();
  const {addPasskey, isPending, disabledReason} = usePasskeyRegistration();
  const isDisabled = disabledReason !== undefined;

  return (
    <StickyFooter>
      {isDisabled && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {disabledReason}
        </AppText>
      )}
      <Button
        label={t('auth.passkeys.add')}
        icon="plus"
        isDisabled={isDisabled}
        isLoading={isPending}
        onPress={addPasskey}
      />
    </StickyFooter>
  );
}
