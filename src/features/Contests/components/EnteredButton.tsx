import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/components/Button';
import {useServices} from '@/shared/services/appServices';

/** Replaces the "Enter" button after an entry, and refuses a second attempt. */
export function EnteredButton(): ReactElement {
  const {t} = useTranslation();
  const {showSnackbar} = useServices();

  return (
    <Button
      variant="tonal"
      icon="check"
      label={t('contests.outcomes.pending.tag')}
      onPress={() => showSnackbar(t('contests.refusals.alreadyEntered'))}
    />
  );
}
