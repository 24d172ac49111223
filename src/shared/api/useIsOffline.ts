import {useSelector} from 'react-redux';
import {selectIsOffline} from './networkSlice';

/** True from a lost network or an unanswered call until the next response. */
export function useIsOffline(): boolean {
  return useSelector(selectIsOffline);
}
