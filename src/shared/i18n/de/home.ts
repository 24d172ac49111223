import type {home as english} from '../en/home';

export const home: typeof english = {
  changeCity: 'Stadt ändern: {{city}}',
  newOffers: 'Neu in deiner Stadt',
  openContests: 'Jetzt gewinnen',
  currentPoll: 'Aktuelle Umfrage',
  latestTrends: 'Neueste Trends',
};
