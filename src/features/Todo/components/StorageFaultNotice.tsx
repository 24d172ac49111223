import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Notice} from '@/shared/components/Notice';
import type {StorageFault} from '@/shared/storage/storageFaultSlice';
import {retryTaskStorage} from '../reducers/tasksSlice';

export function StorageFaultNotice({
  fault,
}: {
  fault: StorageFault;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const retryAction = {
    label: t('todo.storage.retry'),
    onPress: () => dispatch(retryTaskStorage()),
  };

  return (
    <Notice
      tone="danger"
      title={t(`todo.storage.${fault}.title`)}
      message={t(`todo.storage.${fault}.message`)}
      action={fault === 'unsaved' ? retryAction : undefined}
    />
  );
}
