export {NewOfferCarousel} from './components/NewOfferCarousel';
export {useNewOffers} from './hooks/useOfferList';
export {useSavedOfferCount} from './hooks/useSavedOffers';
export {
  savedOffersSlice,
  savedOffersStorageFormat,
} from './reducers/savedOffersSlice';
export {OfferBranchesScreen} from './screens/OfferBranchesScreen';
export {OfferDetailScreen} from './screens/OfferDetailScreen';
export {OffersScreen} from './screens/OffersScreen';
export {SavedOffersScreen} from './screens/SavedOffersScreen';
