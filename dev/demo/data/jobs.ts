import type {JobDefinition} from './definitions';

export const JOBS: JobDefinition[] = [
  {
    id: 'lifeguard',
    title: 'Badeaufsicht im Sommer',
    type: 'holiday',
    salaryText: 'Ab € 1.950 brutto im Monat',
    description:
      'Du behältst mit einem erfahrenen Team die Becken im Blick, hilfst Gästen weiter und hältst die Anlage in Schuss.\n\nDu bist mindestens 18, schwimmst sicher und hast im Juli oder August vier Wochen Zeit. Den Rettungsschwimmkurs zahlen wir.',
    publishDay: -1,
    endDay: 50,
    employerByRegion: {
      Steiermark: 'Freibad Murwiese',
      Kärnten: 'Bad Seeblau',
      Burgenland: 'Seebad Schilfbucht',
      Wien: 'Wellenreich',
    },
  },
  {
    id: 'barista',
    title: 'Barista am Wochenende',
    type: 'part_time',
    salaryText: 'Ab € 620 brutto im Monat für 12 Wochenstunden',
    description:
      'Du machst Kaffee, richtest Frühstück her und kassierst, jeden Samstag und jeden zweiten Sonntag.\n\nErfahrung brauchst du keine: In den ersten zwei Wochen lernst du alles an der Siebträgermaschine. In Prüfungszeiten tauschen wir Dienste unkompliziert.',
    publishDay: -2,
    endDay: 16,
    employerByRegion: {
      Steiermark: 'Bäckerei Süßeck',
      Wien: 'Café Häferlgucker',
      Burgenland: 'Rösterei Storchennest',
    },
  },
  {
    id: 'mechatronics',
    title: 'Lehre Mechatronik',
    type: 'apprenticeship',
    salaryText: '€ 1.050 brutto im Monat im 1. Lehrjahr',
    description:
      'In dreieinhalb Jahren lernst du, Anlagen zu bauen, zu verkabeln und zu programmieren. Das erste Jahr verbringst du in unserer Lehrwerkstatt.\n\nDu hast die Pflichtschule abgeschlossen und tüftelst gern. Kurse für die Lehre mit Matura zählen bei uns als Arbeitszeit.',
    publishDay: -3,
    endDay: 61,
    employerByRegion: {
      Steiermark: 'Grünwerk Technik',
      Oberösterreich: 'Traunstahl Anlagenbau',
      Vorarlberg: 'Rheintakt Automation',
    },
  },
  {
    id: 'web-developer',
    title: 'Junior Webentwickler:in',
    type: 'full_time',
    salaryText: 'Ab € 2.900 brutto im Monat',
    description:
      'Du baust mit uns Websites und Webshops für Betriebe aus der Region. Im ersten Jahr begleitet dich eine Mentorin.\n\nDu kennst HTML, CSS und TypeScript aus HTL, Lehre, Studium oder eigenen Projekten. Zwei Tage pro Woche kannst du daheim arbeiten.',
    publishDay: -4,
    endDay: 36,
    employerByRegion: {
      Steiermark: 'Pixelalm Studio',
      Wien: 'Grätzlcode',
      Kärnten: 'Karawanken Digital',
    },
  },
  {
    id: 'bike-courier',
    title: 'Fahrradbot:in',
    type: 'part_time',
    salaryText: 'Ab € 12,50 brutto pro Stunde',
    description:
      'Du bringst Pakete und Dokumente mit dem Lastenrad durch die Innenstadt, 10 bis 20 Stunden pro Woche.\n\nDu wirst fix angestellt und wählst deine Schichten selbst. Rad, Helm und Regengewand bekommst du von uns.',
    publishDay: -6,
    endDay: 28,
    employerByRegion: {
      Steiermark: 'Murflitzer',
      Salzburg: 'Salzachflitzer',
      Tirol: 'Innflitzer',
    },
  },
  {
    id: 'mountain-hut',
    title: 'Ferialjob auf der Hütte',
    type: 'holiday',
    salaryText: 'Ab € 2.030 brutto im Monat, Kost und Quartier frei',
    description:
      'Du hilfst in der Küche, servierst auf der Terrasse und richtest die Lager her.\n\nDu bist mindestens 16, trittsicher und bleibst vier bis acht Wochen. Du hast zwei freie Tage pro Woche und ein eigenes Zimmer.',
    publishDay: -8,
    endDay: 70,
    employerByRegion: {
      Tirol: 'Gamsblickhütte',
      Salzburg: 'Almgasthof Zirbenruh',
      Vorarlberg: 'Berghaus Silberkamm',
    },
  },
  {
    id: 'cook',
    title: 'Lehre Koch/Köchin',
    type: 'apprenticeship',
    salaryText: '€ 1.050 brutto im Monat im 1. Lehrjahr',
    description:
      'Vom Fond bis zur Mehlspeise: In drei Jahren lernst du jeden Posten unserer Küche kennen.\n\nDu arbeitest gern im Team und bleibst auch zu Mittag ruhig. Komm zuerst zwei Tage schnuppern. Messerset und Arbeitskleidung stellen wir.',
    publishDay: -10,
    endDay: 45,
    employerByRegion: {
      Tirol: 'Hotel Firnblick',
      Salzburg: 'Wirtshaus Nockerlhof',
      Kärnten: 'Seehotel Reindling',
    },
  },
  {
    id: 'solar-technician',
    title: 'Photovoltaik-Monteur:in',
    type: 'full_time',
    salaryText: 'Ab € 2.850 brutto im Monat',
    description:
      'Du montierst im Dreierteam Solaranlagen und nimmst Speicher in Betrieb. Jeder zweite Freitag ist frei.\n\nDu hast eine Lehre in Elektro-, Dach- oder Metalltechnik abgeschlossen, bist schwindelfrei und hast den Führerschein B.',
    publishDay: -12,
    endDay: 40,
    employerByRegion: {
      Burgenland: 'Sonnenacker Energie',
      Niederösterreich: 'Dachstrom Traisental',
      Oberösterreich: 'Mühlviertler Lichternte',
    },
  },
  {
    id: 'holiday-camp',
    title: 'Betreuer:in im Feriencamp',
    type: 'holiday',
    salaryText: 'Ab € 520 brutto pro Woche',
    description:
      'Du betreust zu zweit eine Gruppe von zwölf Kindern und planst Spiele, Ausflüge und den Abend am Lagerfeuer.\n\nDu bist mindestens 18 und hast einen Erste-Hilfe-Kurs. Vor dem Start gibt es ein bezahltes Schulungswochenende.',
    publishDay: -14,
    endDay: 55,
    employerByRegion: {
      Niederösterreich: 'Camp Wackelstein',
      Oberösterreich: 'Seecamp Libelle',
      Steiermark: 'Abenteuerhof Apfelland',
    },
  },
  {
    id: 'cinema-staff',
    title: 'Mitarbeit an Kinokassa und Buffet',
    type: 'part_time',
    salaryText: 'Ab € 760 brutto im Monat für 15 Wochenstunden',
    description:
      'Du verkaufst Karten und Popcorn, machst den Einlass und schaust nach der Vorstellung im Saal nach dem Rechten.\n\nDu bist mindestens 18 und hast an drei Abenden pro Woche Zeit. Alle Filme siehst du gratis.',
    publishDay: -16,
    endDay: 6,
    employerByRegion: {
      Oberösterreich: 'Donaublende Kino',
      Niederösterreich: 'Lichtspielhof',
      Vorarlberg: 'Molo Kino',
      Kärnten: 'Lendkanal Lichtspiele',
    },
  },
  {
    id: 'retail',
    title: 'Lehre Einzelhandel',
    type: 'apprenticeship',
    salaryText: '€ 1.000 brutto im Monat im 1. Lehrjahr',
    description:
      'Du berätst Kundschaft, gestaltest die Auslage und lernst, wie Einkauf und Webshop funktionieren.\n\nDu hast die Pflichtschule abgeschlossen und redest gern mit Menschen. Für gute Zeugnisse in der Berufsschule gibt es eine Prämie.',
    publishDay: -19,
    endDay: 80,
    employerByRegion: {
      Wien: 'Sohlenfest',
      Niederösterreich: 'Stanglpass Sport',
      Burgenland: 'Displaydoktorin',
    },
  },
  {
    id: 'receptionist',
    title: 'Rezeptionist:in',
    type: 'full_time',
    salaryText: 'Ab € 2.300 brutto im Monat',
    description:
      'Du empfängst unsere Gäste, bearbeitest Reservierungen und gibst Tipps für Ausflüge.\n\nDu sprichst Deutsch und Englisch und hast eine Tourismusschule oder Lehre abgeschlossen. Den Dienstplan kennst du vier Wochen im Voraus.',
    publishDay: -22,
    endDay: 24,
    employerByRegion: {
      Tirol: 'Hotel Firnblick',
      Salzburg: 'Stadthotel Schnürlregen',
      Vorarlberg: 'Hotel Seewind',
    },
  },
  {
    id: 'stocktaking',
    title: 'Aushilfe bei der Inventur',
    type: 'part_time',
    salaryText: '€ 13 brutto pro Stunde',
    description:
      'Du zählst an zwei Samstagen mit uns das Lager. Vorkenntnisse brauchst du keine.',
    publishDay: -40,
    endDay: -5,
    employerByRegion: {Steiermark: 'Buchhandlung Randnotiz'},
  },
  {
    id: 'festival-crew',
    title: 'Festival-Crew für Auf- und Abbau',
    type: 'holiday',
    salaryText: '€ 14 brutto pro Stunde',
    description:
      'Du baust mit uns Bühnen, Zäune und den Campingplatz auf. Du bist mindestens 18 und packst gern an.',
    publishDay: null,
    endDay: 90,
    employerByRegion: {Niederösterreich: 'Wiesenklang Festival'},
  },
];
