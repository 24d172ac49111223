import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBirthYearForm} from '../preferences/useBirthYearForm';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {TextField} from './TextField';

export function BirthYearSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const {fieldProps, isSaving, submitForm} = useBirthYearForm(onClose);

  return (
    <Sheet
      title={t('common.birthYear.title')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
      onClose={onClose}>
      <AppText color="textSecondary">
        {t('common.birthYear.explanation')}
      </AppText>
      <TextField {...fieldProps} />
    </Sheet>
  );
}
