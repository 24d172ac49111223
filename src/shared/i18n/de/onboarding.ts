import type {onboarding as english} from '../en/onboarding';

export const onboarding: typeof english = {
  skip: 'Überspringen',
  next: 'Weiter',
  start: 'Los geht’s',
  continue: 'Weiter',
  step: 'Schritt {{stepNumber}} von {{stepCount}}',
  slides: {
    offers: {
      title: 'Kleine Zuckerl\nin deiner Stadt',
      description:
        'Rabatte auf Essen, Mode, Kino und Fortgehen. Für alle von 15 bis 25, und immer gratis.',
    },
    contests: {
      title: 'Gewinnen\nund mitreden',
      description:
        'Mach bei Gewinnspielen in ganz Österreich mit, stimm ab und sieh, was angesagt ist.',
    },
    future: {
      title: 'Plan deinen\nnächsten Schritt',
      description:
        'Find Jobs, Ferialjobs und Ausbildungen und verpass keine Frist mehr.',
    },
  },
  city: {
    title: 'Servus! Wo bist du daheim?',
    description: 'Wir zeigen dir, was in deiner Nähe los ist.',
    choose: 'Wähl deine Stadt',
    continueWith: 'Weiter mit {{cityName}}',
  },
  notifications: {
    title: 'Erfahr es zuerst',
    description:
      'Hol dir neue Angebote und Gewinnspiele, bevor alle anderen sie sehen.',
    offers: 'Neue Angebote in {{cityName}}',
    contests: 'Gewinnspiele gleich zum Start',
    reminders: 'Erinnerungen an deine To-dos',
    guestHint:
      'Die Mitteilungen starten, sobald du angemeldet bist. Ändern kannst du sie im Profil.',
    enable: 'Mitteilungen einschalten',
    later: 'Jetzt nicht',
  },
};
