import type {push as english} from '../en/push';

export const push: typeof english = {
  channels: {offers: 'Angebote in deiner Stadt', contests: 'Gewinnspiele'},
  open: {offers: 'Angebot ansehen', contests: 'Gewinnspiel ansehen'},
  dismiss: 'Mitteilung schließen',
};
