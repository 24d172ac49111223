import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServices} from '../services/appServices';
import {selectStorageFaults, type StorageFault} from './storageFaultSlice';

const FAULTS_BY_PRIORITY: StorageFault[] = ['unsaved', 'unreadable', 'corrupt'];

export function useStorageFaultMessages(): void {
  const {t} = useTranslation();
  const {showSnackbar} = useServices();
  const activeFaults = Object.values(useSelector(selectStorageFaults));
  const fault = FAULTS_BY_PRIORITY.find(candidate =>
    activeFaults.includes(candidate),
  );

  useEffect(() => {
    if (fault) {
      showSnackbar(t(`common.storage.${fault}`));
    }
  }, [fault, showSnackbar, t]);
}
