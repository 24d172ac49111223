import {LIMITS, type OfferSummary} from '@zuckerl/contracts';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {useServices} from '@/shared/services/appServices';
import {
  removeSavedOffer,
  saveOffer,
  selectSavedOffer,
  type StateWithSavedOffers,
} from '../reducers/savedOffersSlice';

export function useSaveToggle(offer: OfferSummary): {
  isSaved: boolean;
  toggleSaved: () => void;
} {
  const {t} = useTranslation();
  const {showSnackbar} = useServices();
  const store = useStore<StateWithSavedOffers>();
  const selectIsSaved = (state: StateWithSavedOffers): boolean =>
    selectSavedOffer(state, offer.id) !== undefined;
  const isSaved = useSelector(selectIsSaved);

  function toggleSaved(): void {
    if (isSaved) {
      store.dispatch(removeSavedOffer(offer.id));
      return;
    }
    store.dispatch(saveOffer({offer, currentTime: Date.now()}));
    if (!selectIsSaved(store.getState())) {
      showSnackbar(
        t('offers.saved.limitReached', {limit: LIMITS.savedOfferCount}),
      );
    }
  }

  return {isSaved, toggleSaved};
}
