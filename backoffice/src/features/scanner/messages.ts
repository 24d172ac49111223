import {defineMessages} from '../../shared/i18n/defineMessages';

export const scannerMessages = defineMessages({
  de: {
    scanner: {
      title: 'Scanner',
      codeLabel: 'Code eintippen',
      check: 'Prüfen',
      checking: 'Code wird geprüft',
      next: 'Nächster Code',
      camera: {
        label: 'Kamerabild',
        starting:
          'Die Kamera startet. Erlaub den Zugriff, wenn dein Browser fragt.',
        active: 'Halte den QR-Code in den Rahmen',
        denied:
          'Die Kamera ist gesperrt. Erlaub sie in den Einstellungen deines Browsers oder tipp den Code ein.',
        unavailable:
          'Es ist keine Kamera verfügbar. Du kannst den Code unten eintippen.',
        failed:
          'Die Kamera kann gerade keine Codes lesen. Starte sie neu oder tipp den Code ein.',
        restart: 'Kamera starten',
      },
      answers: {
        accepted: {title: 'Angenommen', description: 'Eingelöst: %{time}'},
        repeated: {
          title: 'Schon gescannt',
          description:
            'Dieses Gerät hat den Code bereits angenommen: %{time}. Gib den Rabatt nur einmal.',
        },
        used: {
          title: 'Schon verwendet',
          description: 'Dieser Code wurde bereits eingelöst: %{time}.',
        },
        expired: {
          title: 'Abgelaufen',
          description:
            'Ein Code gilt 10 Minuten. In der App lässt sich ein neuer holen.',
        },
        unknown: {
          title: 'Unbekannter Code',
          description:
            'Dieser Code gehört zu keinem eurer Angebote. Prüf, ob er richtig eingetippt ist.',
        },
        offline: {
          title: 'Keine Verbindung',
          description:
            'Der Code ist noch nicht bestätigt. Prüf die Verbindung und versuch es noch einmal. Er zählt nicht doppelt.',
        },
        failed: {
          title: 'Prüfung fehlgeschlagen',
          description:
            'Bei uns ist etwas schiefgegangen. Versuch es noch einmal. Der Code zählt nicht doppelt.',
        },
      },
      today: {
        title: 'Heute gescannt',
        empty: 'Noch keine Scans. Angenommene Codes erscheinen hier.',
        loadMore: 'Frühere Scans anzeigen',
      },
    },
  },
  en: {
    scanner: {
      title: 'Scanner',
      codeLabel: 'Type the code',
      check: 'Check',
      checking: 'Checking the code',
      next: 'Next code',
      camera: {
        label: 'Camera view',
        starting: 'The camera is starting. Allow access if your browser asks.',
        active: 'Hold the QR code inside the frame',
        denied:
          'The camera is blocked. Allow it in your browser’s settings, or type the code.',
        unavailable: 'No camera is available. You can type the code below.',
        failed:
          'The camera cannot read codes right now. Start it again, or type the code.',
        restart: 'Start camera',
      },
      answers: {
        accepted: {title: 'Accepted', description: 'Redeemed on %{time}'},
        repeated: {
          title: 'Already scanned',
          description:
            'This device accepted the code on %{time}. Give the discount only once.',
        },
        used: {
          title: 'Already used',
          description: 'This code was redeemed on %{time}.',
        },
        expired: {
          title: 'Expired',
          description:
            'A code is valid for 10 minutes. The customer can get a new one in the app.',
        },
        unknown: {
          title: 'Unknown code',
          description:
            'This code belongs to none of your offers. Check that it is typed correctly.',
        },
        offline: {
          title: 'No connection',
          description:
            'The code is not confirmed yet. Check the connection and try again. It will not count twice.',
        },
        failed: {
          title: 'Check failed',
          description:
            'Something went wrong on our side. Try again. The code will not count twice.',
        },
      },
      today: {
        title: 'Today’s scans',
        empty: 'No scans yet. Accepted codes appear here.',
        loadMore: 'Show earlier scans',
      },
    },
  },
});
