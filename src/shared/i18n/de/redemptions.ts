import type {redemptions as english} from '../en/redemptions';

export const redemptions: typeof english = {
  redeem: 'Einlösen',
  alreadyRedeemed: 'Schon eingelöst',
  showCode: 'Code zeigen',
  hints: {
    lifetime: 'Code gilt 10 Min. Ohne Scan gibt’s einen neuen.',
    replacement: 'Ohne Scan gibt’s nach Ablauf einen neuen Code.',
    offline: 'Für einen Code brauchst du eine Verbindung.',
  },
  errors: {
    alreadyRedeemed: 'Du hast dieses Angebot schon eingelöst.',
    closed: 'Dieses Angebot ist vorbei.',
  },
  status: {active: 'Aktiv', used: 'Eingelöst', expired: 'Abgelaufen'},
  ticket: {
    title: 'Dein Code',
    guest: 'Deine Codes gehören zu deinem Konto.',
    notFoundTitle: 'Code nicht gefunden',
    notFoundDescription:
      'Diesen Code gibt es nicht, oder er gehört zu einem anderen Konto.',
    qrCode: 'QR-Code',
    spelledCode: 'Code {{characters}}',
    instruction: 'Zeig diesen Code an der Kassa',
    validity: 'Er gilt, sobald er gescannt wurde.',
    expiresIn: 'Läuft ab in',
    minutesLeft: 'Läuft in {{minutes}} Minuten ab',
    lastMinute: 'Läuft in weniger als einer Minute ab',
    live: 'Live · {{date}}',
    currentTime: 'Aktuelle Uhrzeit {{time}}',
    offlineNote: 'Der Code bleibt auch offline sichtbar',
    scanned: 'Dein Code wurde gescannt. Viel Spaß!',
    scannedAt: 'Gescannt um',
    date: 'Datum',
    saved: 'Liegt in „Meine Gutscheine“',
    expiredTitle: 'Code abgelaufen',
    expiredDescription: 'Er wurde nicht rechtzeitig gescannt.',
    expiredUnconfirmed:
      'Sobald du online bist, siehst du, ob er gescannt wurde.',
    expiredAt: 'Abgelaufen um',
    notCounted: 'Ungescannte Codes zählen nicht',
    newCode: 'Neuen Code holen',
    showNewCode: 'Neuen Code zeigen',
  },
  banner: {
    title: 'Dein Code ist bereit',
    label: 'Deinen Code für {{partnerName}} zeigen',
  },
  list: {
    title: 'Meine Gutscheine',
    guest: 'Deine Codes und eingelösten Gutscheine liegen in deinem Konto.',
    emptyTitle: 'Noch nichts eingelöst',
    emptyDescription:
      'Such dir ein Angebot aus, tipp auf Einlösen und zeig den Code an der Kassa.',
    browseOffers: 'Angebote ansehen',
  },
};
