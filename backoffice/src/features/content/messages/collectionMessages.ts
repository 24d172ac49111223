import {defineMessages} from '../../../shared/i18n/defineMessages';

export const collectionMessages = defineMessages({
  de: {
    collections: {
      offers: {
        create: 'Neues Angebot',
        description: 'Gutscheine für Geschäfte, Lokale und Onlineshops.',
      },
      contests: {
        create: 'Neues Gewinnspiel',
        description: 'Verlosungen für ganz Österreich oder eine Stadt.',
      },
      polls: {
        create: 'Neue Umfrage',
        description: 'Kurze Fragen an die Community und ihre Ergebnisse.',
      },
      trendItems: {
        create: 'Neuer Trend',
        description: 'Tipps und Links zu Musik, Sport, Mode und mehr.',
      },
      careerTips: {
        create: 'Neuer Karrieretipp',
        description: 'Artikel rund um Bewerbung und Berufseinstieg.',
      },
      jobs: {
        create: 'Neuer Job',
        description: 'Ferialjobs, Lehrstellen, Teilzeit und Vollzeit.',
      },
      programmes: {
        create: 'Neue Ausbildung',
        description: 'Studien, Masterprogramme und andere Bildungswege.',
      },
      partners: {
        create: 'Neuer Partner',
        description: 'Die Betriebe hinter den Angeboten.',
      },
      cities: {
        create: 'Neue Stadt',
        description: 'Die Städte, die in der App zur Auswahl stehen.',
      },
    },
    sections: {
      application: 'Bewerbung',
      basics: 'Das Wichtigste',
      eligibility: 'Wer darf mitmachen?',
      image: 'Bild',
      period: 'Zeitraum',
      redemption: 'Einlösen',
      visibility: 'Wo erscheint das Angebot?',
    },
    preview: {
      title: 'Vorschau in der App',
      untitled: 'Noch ohne Titel',
      until: 'Bis %{date}',
      readMore: 'Weiterlesen',
      semesters: '1 Semester |||| %{smart_count} Semester',
    },
  },
  en: {
    collections: {
      offers: {
        create: 'New offer',
        description: 'Coupons for shops, venues and web shops.',
      },
      contests: {
        create: 'New contest',
        description: 'Prize draws for all of Austria or one city.',
      },
      polls: {
        create: 'New poll',
        description: 'Quick questions for the community, and their results.',
      },
      trendItems: {
        create: 'New trend',
        description: 'Tips and links on music, sport, fashion and more.',
      },
      careerTips: {
        create: 'New career tip',
        description: 'Articles on applying and starting work.',
      },
      jobs: {
        create: 'New job',
        description:
          'Holiday jobs, apprenticeships, part-time and full-time roles.',
      },
      programmes: {
        create: 'New programme',
        description: 'Degrees, master’s programmes and other training paths.',
      },
      partners: {
        create: 'New partner',
        description: 'The businesses behind the offers.',
      },
      cities: {
        create: 'New city',
        description: 'The cities that people can choose in the app.',
      },
    },
    sections: {
      application: 'Application',
      basics: 'Essentials',
      eligibility: 'Who can enter?',
      image: 'Image',
      period: 'Period',
      redemption: 'Redemption',
      visibility: 'Where is the offer shown?',
    },
    preview: {
      title: 'Preview in the app',
      untitled: 'No title yet',
      until: 'Until %{date}',
      readMore: 'Read more',
      semesters: '1 semester |||| %{smart_count} semesters',
    },
  },
});
