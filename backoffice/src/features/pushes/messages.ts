import {defineMessages} from '../../shared/i18n/defineMessages';

export const pushMessages = defineMessages({
  de: {
    pushes: {
      title: 'Push-Nachrichten',
      description: 'Bring Angebote und Gewinnspiele direkt aufs Handy.',
      create: 'Neue Push-Nachricht',
      emptyTitle: 'Noch nichts gesendet',
      emptyDescription:
        'Wähl ein Angebot oder Gewinnspiel und schreib ein paar Worte dazu.',
      loadMore: 'Ältere anzeigen',
      collections: {offers: 'Angebot', contests: 'Gewinnspiel'},
      statuses: {
        sending: 'Wird gesendet',
        completed: 'Gesendet',
        failed: 'Abgebrochen',
      },
      earlyAccess: 'Vorab-Zugang',
      sentOfAudience: '%{sentCount} von %{audienceSize}',
      form: {
        target: 'Worum geht es?',
        text: 'Was soll drinstehen?',
        title: 'Titel',
        message: 'Nachricht',
        test: 'Test an mein Handy',
        testSent: 'Der Test ist unterwegs zu deinem Handy.',
        noPhone:
          'Melde dich zuerst mit diesem Konto in der App an und erlaub Mitteilungen.',
        send: 'Senden',
      },
      audience: {
        size: 'Erreicht eine Person |||| Erreicht %{count} Personen',
        offers:
          'Alle in den Städten des Angebots, die Mitteilungen zu Angeboten eingeschaltet haben.',
        contests:
          'Alle, die Mitteilungen zu Gewinnspielen eingeschaltet haben.',
        earlyAccess: 'Bis zur Veröffentlichung sehen nur sie diesen Inhalt.',
        closed:
          'Dieser Inhalt ist ein Entwurf, archiviert oder gerade nicht gültig. Eine Push-Nachricht würde ins Leere führen.',
      },
      confirmation: {
        title: 'An eine Person senden? |||| An %{count} Personen senden?',
        description: 'Eine Push-Nachricht lässt sich nicht zurückholen.',
        send: 'Jetzt senden',
        offline:
          'Es kam keine Antwort vom Server. Versuch es noch einmal, die Nachricht geht trotzdem nur einmal hinaus.',
      },
      preview: {label: 'So sieht es am Handy aus', now: 'jetzt'},
      campaign: {
        progress: 'Versand',
        audience: 'Zielgruppe',
        sent: 'Erreicht',
        failed: 'Nicht zustellbar',
        interrupted:
          'Der Versand wurde abgebrochen. Du kannst ihn an derselben Stelle fortsetzen.',
        resume: 'Versand fortsetzen',
        open: {offers: 'Zum Angebot', contests: 'Zum Gewinnspiel'},
      },
    },
  },
  en: {
    pushes: {
      title: 'Pushes',
      description: 'Bring offers and contests straight to people’s phones.',
      create: 'New push',
      emptyTitle: 'Nothing sent yet',
      emptyDescription:
        'Choose an offer or a contest and write a few words about it.',
      loadMore: 'Show older',
      collections: {offers: 'Offer', contests: 'Contest'},
      statuses: {sending: 'Sending', completed: 'Sent', failed: 'Failed'},
      earlyAccess: 'Early access',
      sentOfAudience: '%{sentCount} of %{audienceSize}',
      form: {
        target: 'What is it about?',
        text: 'What should it say?',
        title: 'Title',
        message: 'Message',
        test: 'Test on my phone',
        testSent: 'The test is on its way to your phone.',
        noPhone:
          'First sign in to the app with this account and allow notifications.',
        send: 'Send',
      },
      audience: {
        size: 'Reaches one person |||| Reaches %{count} people',
        offers:
          'Everyone in the offer’s cities who has turned on offer alerts.',
        contests: 'Everyone who has turned on contest alerts.',
        earlyAccess: 'Until it is published, only they can see it.',
        closed:
          'This is a draft, archived or not valid right now, so a push would lead nowhere.',
      },
      confirmation: {
        title: 'Send to one person? |||| Send to %{count} people?',
        description: 'A push cannot be taken back.',
        send: 'Send now',
        offline:
          'The server did not answer. Try again; the push will still go out only once.',
      },
      preview: {label: 'How it looks on a phone', now: 'now'},
      campaign: {
        progress: 'Delivery',
        audience: 'Audience',
        sent: 'Reached',
        failed: 'Undeliverable',
        interrupted:
          'Delivery stopped early. You can resume it from where it stopped.',
        resume: 'Resume delivery',
        open: {offers: 'Go to the offer', contests: 'Go to the contest'},
      },
    },
  },
});
