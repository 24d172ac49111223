import {defineMessages} from '../../shared/i18n/defineMessages';

export const drawMessages = defineMessages({
  de: {
    draws: {
      title: 'Teilnahmen',
      eligible: 'Im Lostopf',
      excluded: 'Ausgeschlossen',
      winner: 'Gewonnen',
      verified: 'Bestätigt',
      unverified: 'Nicht bestätigt',
      deletedAccount: 'Gelöschtes Konto',
      emptyTitle: 'Noch keine Teilnahmen',
      emptyDescription: 'Wer in der App mitmacht, erscheint hier.',
      columns: {
        contact: 'Kontakt',
        phone: 'Handynummer',
        address: 'Adresse',
        answer: 'Antwort',
        enteredAt: 'Teilgenommen',
        status: 'Status',
      },
      answers: {
        title: 'Antworten',
        hint: 'Hak die falschen Antworten an. Oder hak die richtigen an und kehr die Auswahl um.',
        loading: '%{loadedCount} von %{totalCount} Teilnahmen geladen',
        missing: 'Keine Antwort',
        excludedCount: '%{count} ausgeschlossen',
      },
      selection: {
        page: 'Alle auf dieser Seite auswählen',
        count: '%{count} ausgewählt',
        clear: 'Auswahl aufheben',
        invert: 'Auswahl umkehren',
        exclude: 'Ausschließen',
        include: 'Wieder zulassen',
        excluded:
          'Eine Teilnahme ausgeschlossen. |||| %{count} Teilnahmen ausgeschlossen.',
        included:
          'Eine Teilnahme wieder zugelassen. |||| %{count} Teilnahmen wieder zugelassen.',
      },
      draw: {
        readyTitle: 'Bereit für die Ziehung',
        readyDescription:
          'Angekündigt für %{date}. Schließ vorher ungültige Teilnahmen aus.',
        waitingTitle: 'Ziehung am %{date}',
        waitingDescription:
          'Du kannst ziehen, sobald der Teilnahmeschluss vorbei ist: %{deadline}.',
        start: 'Gewinner:innen ziehen',
        confirmTitle: 'Jetzt ziehen?',
        confirmDescription:
          'Eine Teilnahme ist im Lostopf. |||| %{count} Teilnahmen sind im Lostopf.',
        warning:
          'Wer gewinnt, bekommt sofort eine E-Mail. Die Ziehung lässt sich nicht rückgängig machen.',
        winnerCount: 'Anzahl der Gewinner:innen',
        confirm: 'Jetzt ziehen',
      },
      winners: {
        title: 'Gewinner:innen',
        export: 'CSV exportieren',
        fileName: 'gewinner.csv',
        mailed: 'E-Mail gesendet',
        notMailed: 'E-Mail ausständig',
        phoneOnly: 'Bitte anrufen',
        mailsMissing:
          'Eine Gewinn-Mail konnte nicht gesendet werden. |||| %{smart_count} Gewinn-Mails konnten nicht gesendet werden.',
        resend: 'Noch einmal senden',
      },
      redraw: {
        start: 'Neu ziehen',
        title: 'Ersatz ziehen?',
        description:
          '%{contact} verliert den Gewinn. Die Nachziehung wird mit ihrem Grund protokolliert.',
        reason: 'Grund',
        reasons: {
          ineligible: 'Nicht teilnahmeberechtigt',
          no_reply: 'Keine Rückmeldung',
        },
        confirm: 'Ersatz ziehen',
        noEntries: 'Im Lostopf ist niemand mehr, der nachrücken könnte.',
      },
      log: {
        title: 'Protokoll',
        draw: 'Ziehung',
        redraw: 'Nachziehung: %{reason}',
        details:
          '%{time} · aus einer Teilnahme · %{editor} |||| %{time} · aus %{count} Teilnahmen · %{editor}',
      },
    },
  },
  en: {
    draws: {
      title: 'Entries',
      eligible: 'Eligible',
      excluded: 'Excluded',
      winner: 'Winner',
      verified: 'Verified',
      unverified: 'Not verified',
      deletedAccount: 'Deleted account',
      emptyTitle: 'No entries yet',
      emptyDescription: 'Everyone who enters in the app appears here.',
      columns: {
        contact: 'Contact',
        phone: 'Mobile number',
        address: 'Address',
        answer: 'Answer',
        enteredAt: 'Entered',
        status: 'Status',
      },
      answers: {
        title: 'Answers',
        hint: 'Tick the wrong answers. Or tick the right ones and invert the selection.',
        loading: '%{loadedCount} of %{totalCount} entries loaded',
        missing: 'No answer',
        excludedCount: '%{count} excluded',
      },
      selection: {
        page: 'Select all on this page',
        count: '%{count} selected',
        clear: 'Clear selection',
        invert: 'Invert selection',
        exclude: 'Exclude',
        include: 'Readmit',
        excluded: 'One entry excluded. |||| %{count} entries excluded.',
        included: 'One entry readmitted. |||| %{count} entries readmitted.',
      },
      draw: {
        readyTitle: 'Ready for the draw',
        readyDescription:
          'Announced for %{date}. Exclude invalid entries first.',
        waitingTitle: 'Draw on %{date}',
        waitingDescription:
          'You can draw once the deadline has passed: %{deadline}.',
        start: 'Draw winners',
        confirmTitle: 'Draw now?',
        confirmDescription:
          'One entry is eligible. |||| %{count} entries are eligible.',
        warning: 'Winners get an email right away. The draw cannot be undone.',
        winnerCount: 'Number of winners',
        confirm: 'Draw now',
      },
      winners: {
        title: 'Winners',
        export: 'Export CSV',
        fileName: 'winners.csv',
        mailed: 'Email sent',
        notMailed: 'Email not sent',
        phoneOnly: 'Please call',
        mailsMissing:
          'One winner’s email could not be sent. |||| %{smart_count} winners’ emails could not be sent.',
        resend: 'Send again',
      },
      redraw: {
        start: 'Redraw',
        title: 'Draw a replacement?',
        description:
          '%{contact} loses the prize. The redraw is recorded with its reason.',
        reason: 'Reason',
        reasons: {ineligible: 'Not eligible', no_reply: 'No reply'},
        confirm: 'Draw replacement',
        noEntries: 'No eligible entry is left to replace this winner.',
      },
      log: {
        title: 'Record',
        draw: 'Draw',
        redraw: 'Redraw: %{reason}',
        details:
          '%{time} · from one entry · %{editor} |||| %{time} · from %{count} entries · %{editor}',
      },
    },
  },
});
