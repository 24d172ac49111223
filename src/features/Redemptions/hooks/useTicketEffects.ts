import {useIsFocused} from '@react-navigation/native';
import type {RedemptionStatus} from '@zuckerl/contracts';
import {useEffect, useState} from 'react';
import {useInvalidateQueries} from '@/shared/api/useInvalidateQueries';
import {useServices} from '@/shared/services/appServices';

/** Keeps the screen bright for an active ticket, and reacts once to its scan. */
export function useTicketEffects(status: RedemptionStatus): void {
  const {keepScreenBright, playSuccessHaptics} = useServices();
  const invalidateQueries = useInvalidateQueries();
  const [initialStatus] = useState(status);
  const isScannable = useIsFocused() && status === 'active';
  const wasJustScanned = status === 'used' && initialStatus !== 'used';

  useEffect(
    () => (isScannable ? keepScreenBright() : undefined),
    [isScannable, keepScreenBright],
  );

  useEffect(() => {
    if (wasJustScanned) {
      playSuccessHaptics();
      void invalidateQueries('getOffer', 'listRedemptions');
    }
  }, [invalidateQueries, playSuccessHaptics, wasJustScanned]);
}
