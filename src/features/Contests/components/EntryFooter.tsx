import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOffline} from '@/shared/api/useIsOffline';
import {BirthYearSheet} from '@/shared/components/BirthYearSheet';
import {Button} from '@/shared/components/Button';
import {Notice} from '@/shared/components/Notice';
import {useIsKeyboardVisible} from '@/shared/hooks/useIsKeyboardVisible';
import type {EntryForm} from '../hooks/useEntryForm';

function RefusalNotice({
  form,
  onAddBirthYear,
}: {
  form: EntryForm;
  onAddBirthYear: () => void;
}): ReactElement | null {
  const {t} = useTranslation();

  if (form.birthYearIssue === 'missing') {
    return (
      <Notice
        tone="danger"
        icon="cake-variant-outline"
        message={t('contests.refusals.birthYearMissing')}
        action={{label: t('contests.addBirthYear'), onPress: onAddBirthYear}}
      />
    );
  }
  const message =
    form.birthYearIssue === 'ineligible'
      ? t('contests.refusals.ageBlocked')
      : form.errorMessage;
  return message ? <Notice tone="danger" message={message} /> : null;
}

/** The "Enter" button, below the reason why the last attempt failed. */
export function EntryFooter({
  form,
  onEnter,
}: {
  form: EntryForm;
  onEnter: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {/* Above the keyboard the notice would leave no room for the answer field. */}
      {!isKeyboardVisible && (
        <RefusalNotice
          form={form}
          onAddBirthYear={() => setIsSheetOpen(true)}
        />
      )}
      <Button
        label={t('contests.enter')}
        icon={isOffline ? 'cloud-off-outline' : undefined}
        isDisabled={isOffline}
        isLoading={form.isSubmitting}
        onPress={onEnter}
      />
      {isSheetOpen && <BirthYearSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
