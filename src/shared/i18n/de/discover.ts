import type {discover as english} from '../en/discover';

export const discover: typeof english = {
  contests: 'Reisen, Tickets und mehr. Immer gratis.',
  openCount_one: '{{count}} läuft jetzt',
  openCount_other: '{{count}} laufen jetzt',
  showContests: 'Anschauen',
  polls: 'So denken andere',
  trends: 'Gerade angesagt',
  nextStep: 'Dein nächster Schritt',
  career: 'Jobs, Ferialjobs und Tipps',
  education: 'Unis, FHs und andere Wege',
  master: 'Studien in ganz Österreich',
};
