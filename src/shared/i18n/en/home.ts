export const home = {
  changeCity: 'Change city: {{city}}',
  newOffers: 'New in your city',
  openContests: 'Open contests',
  currentPoll: 'Current poll',
  latestTrends: 'Latest trends',
};
