import {defineMessages} from '../shared/i18n/defineMessages';

export const layoutMessages = defineMessages({
  de: {
    layout: {
      mainMenu: 'Hauptmenü',
      openMenu: 'Menü öffnen',
      skipToContent: 'Zum Inhalt springen',
      notFound: {
        description:
          'Diese Seite gibt es nicht. Vielleicht ist der Link veraltet.',
        action: 'Zur Übersicht',
      },
      crash: {
        title: 'Da ist etwas schiefgegangen',
        description: 'Lade die Seite neu, um weiterzumachen.',
        action: 'Neu laden',
      },
      groups: {
        content: 'Inhalte',
        orientation: 'Beruf & Bildung',
        administration: 'Verwaltung',
      },
    },
    pages: {
      dashboard: 'Übersicht',
      pushes: 'Push-Nachrichten',
      offers: 'Angebote',
      contests: 'Gewinnspiele',
      polls: 'Umfragen',
      trendItems: 'Trends',
      jobs: 'Jobs',
      careerTips: 'Karrieretipps',
      programmes: 'Ausbildungen',
      partners: 'Partner',
      cities: 'Städte',
      import: 'Import',
      staff: 'Team',
    },
  },
  en: {
    layout: {
      mainMenu: 'Main menu',
      openMenu: 'Open menu',
      skipToContent: 'Skip to content',
      notFound: {
        description: 'This page does not exist. The link may be out of date.',
        action: 'Go to the dashboard',
      },
      crash: {
        title: 'Something went wrong',
        description: 'Reload the page to carry on.',
        action: 'Reload',
      },
      groups: {
        content: 'Content',
        orientation: 'Career & education',
        administration: 'Administration',
      },
    },
    pages: {
      dashboard: 'Dashboard',
      pushes: 'Pushes',
      offers: 'Offers',
      contests: 'Contests',
      polls: 'Polls',
      trendItems: 'Trends',
      jobs: 'Jobs',
      careerTips: 'Career tips',
      programmes: 'Programmes',
      partners: 'Partners',
      cities: 'Cities',
      import: 'Import',
      staff: 'Staff',
    },
  },
});
