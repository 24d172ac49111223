import type {CareerTipDefinition} from './definitions';

export const CAREER_TIPS: CareerTipDefinition[] = [
  {
    id: 'first-cv',
    title: 'Dein erster Lebenslauf auf einer Seite',
    publishDay: -1,
    paragraphs: [
      'Du hast noch nie gearbeitet und sollst trotzdem eine Seite füllen? Keine Sorge: Niemand erwartet mit 16 eine Karriere. Ein Betrieb will schnell sehen, wer du bist, was du kannst und wie er dich erreicht.',
      '# Das gehört hinein',
      '- Name, Adresse, Handynummer und eine seriöse E-Mail-Adresse\n- Deine Schulen, die aktuelle zuerst\n- Schnuppertage, Praktika und Ferialjobs\n- Sprachen und Programme, mit denen du umgehen kannst',
      '# Auch das ist Erfahrung',
      'Du gibst Nachhilfe, bist bei der Feuerwehrjugend oder trainierst die Kleinen im Verein? Schreib es dazu, mit einem Satz über deine Aufgabe. Das sagt mehr über dich als das Wort „teamfähig“.',
      '# Vor dem Abschicken',
      'Lass jemanden gegenlesen, speichere die Seite als PDF und gib der Datei deinen Namen. Öffne sie einmal am Handy: Dort wird sie oft zuerst gelesen.',
    ],
  },
  {
    id: 'job-interview',
    title: 'Gelassen ins Vorstellungsgespräch',
    publishDay: -5,
    paragraphs: [
      'Wenn du eingeladen wirst, hat deine Bewerbung schon überzeugt. Jetzt wollen beide Seiten wissen, ob es auch persönlich passt. Ein bisserl Nervosität gehört dazu.',
      '# Am Tag davor',
      'Lies nach, was der Betrieb macht, und such dir den Weg heraus. Plane so, dass du zehn Minuten früher da bist, auch wenn dir ein Bus davonfährt.',
      '# Diese Fragen kommen fast immer',
      '- Erzähl uns etwas über dich.\n- Warum gerade dieser Beruf, und warum bei uns?\n- Was fällt dir leicht, und woran arbeitest du noch?',
      'Übe die Antworten laut, aber lerne sie nicht auswendig. Ein echtes Beispiel aus Schule oder Freizeit bleibt besser hängen als ein perfekter Satz.',
      '# Frag zurück',
      'Wie schaut ein normaler Arbeitstag aus? Wer schult dich ein? Bis wann bekommst du Bescheid? Eigene Fragen zeigen Interesse und helfen dir bei der Entscheidung.',
    ],
  },
  {
    id: 'holiday-job-rights',
    title: 'Ferialjob: Darauf solltest du achten',
    publishDay: -9,
    paragraphs: [
      'Ein Ferialjob ist ein richtiges Arbeitsverhältnis, auch wenn er nur vier Wochen dauert. Du wirst bei der Sozialversicherung angemeldet und in den meisten Branchen nach Kollektivvertrag bezahlt.',
      '# Vor dem ersten Tag',
      '- Lass dir Tätigkeit, Dauer, Arbeitszeit und Bezahlung schriftlich geben.\n- Frag nach, welcher Kollektivvertrag gilt.\n- Unterschreib nichts, was du nicht verstehst.',
      '# Während du arbeitest',
      'Notiere jeden Tag Beginn, Ende und Pausen. Wenn die Abrechnung später nicht stimmt, sind diese Aufzeichnungen dein wichtigster Beleg. Unter 18 gelten strengere Regeln für Arbeitszeit und Pausen.',
      '# Danach',
      'Prüfe die Lohnabrechnung und bitte um ein Dienstzeugnis. Mach im Jahr darauf die Arbeitnehmerveranlagung, denn oft bekommst du Geld zurück. Bei Fragen berät dich die Arbeiterkammer.',
    ],
  },
  {
    id: 'apprenticeship-with-matura',
    title: 'Lehre oder Matura? Geht auch beides',
    publishDay: -14,
    paragraphs: [
      'Du willst arbeiten und eigenes Geld verdienen, dir ein Studium aber offenhalten? Bei der Lehre mit Matura bereitest du dich neben der Ausbildung auf die Berufsreifeprüfung vor.',
      '# Vier Teilprüfungen',
      '- Deutsch\n- Mathematik\n- Eine lebende Fremdsprache\n- Ein Fachbereich aus deinem Beruf',
      '# Was es dich kostet',
      'Für Lehrlinge sind Kurse und Prüfungen gefördert. Zeit brauchst du trotzdem: Rechne über mehrere Jahre mit ein bis zwei Kursabenden pro Woche und dem Lernen daheim.',
      '# So fängst du an',
      'Sprich früh mit deinem Lehrbetrieb und besuche einen Infoabend. Aufnahme und Kurszeiten sind in jedem Bundesland etwas anders geregelt.',
    ],
  },
  {
    id: 'cover-letter',
    title: 'Ein Anschreiben, das nach dir klingt',
    publishDay: -20,
    paragraphs: [
      '„Hiermit bewerbe ich mich“ steht in fast jedem Brief. Fang lieber mit dem an, was dich an der Stelle wirklich reizt, zum Beispiel mit einem Erlebnis vom Schnuppertag.',
      '# Drei Absätze reichen',
      '- Warum dieser Betrieb? Nenne etwas, das nur auf ihn zutrifft.\n- Warum du? Belege zwei Stärken mit je einem Beispiel.\n- Wie geht es weiter? Schreib, ab wann du Zeit hast.',
      '# Der letzte Check',
      'Lies den Text laut vor und streiche jeden Satz, den du so nie sagen würdest. Kontrolliere dann Firmenname und Ansprechperson, besonders wenn du mehrere Bewerbungen am selben Tag schreibst.',
    ],
  },
  {
    id: 'first-payslip',
    title: 'Brutto, netto und dein erster Lohnzettel',
    publishDay: -27,
    paragraphs: [
      'Im Inserat steht das Bruttogehalt, auf dein Konto kommt das Nettogehalt. Dazwischen liegen die Sozialversicherung und, ab einem bestimmten Einkommen, die Lohnsteuer.',
      '# Das solltest du jeden Monat prüfen',
      '- Stimmt der Bruttobetrag mit deinem Vertrag überein?\n- Sind alle Stunden und Zuschläge angeführt?\n- Ist der Auszahlungsbetrag auf deinem Konto angekommen?',
      '# Urlaubs- und Weihnachtsgeld',
      'Die beiden Sonderzahlungen stehen in deinem Kollektivvertrag oder Arbeitsvertrag. Arbeitest du nur einen Teil des Jahres, bekommst du sie in der Regel anteilig.',
      'Heb alle Abrechnungen auf und frag gleich nach, wenn etwas fehlt. Manche Ansprüche verfallen schon nach wenigen Monaten.',
    ],
  },
  {
    id: 'internship-abroad',
    title: 'Ein Praktikum im Ausland planen',
    publishDay: null,
    paragraphs: [
      'Ein paar Wochen in einem Betrieb im Ausland bringen dir Sprachpraxis und Selbstvertrauen. Frag ein halbes Jahr vorher in deiner Schule oder deinem Lehrbetrieb nach Förderungen.',
    ],
  },
];
