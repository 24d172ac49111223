import {defineMessages} from '../../../shared/i18n/defineMessages';

export const hintMessages = defineMessages({
  de: {
    fieldHints: {
      articleBody:
        'Eine Leerzeile trennt Absätze. „# “ beginnt eine Überschrift, „- “ einen Listenpunkt.',
      contestQuestion: 'Wer mitmacht, muss sie beantworten.',
      coordinates:
        'Füge Breiten- und Längengrad aus einer Karte ein, z. B. 47.07, 15.44',
      discountText: 'Kurz wirkt am besten, z. B. „−20 %“ oder „1+1 gratis“.',
      drawAt:
        'Dieses Datum steht in der App. Die Ziehung startest du selbst unter „Teilnahmen“.',
      imageUrl:
        'Wird beim Hochladen ausgefüllt. Du kannst auch den Link zu einem Bild einfügen.',
      lastDay: 'Bis 23:59 Uhr, Wiener Zeit',
      optional: '%{label} (optional)',
      partnerName: 'So steht der Name auf allen Angeboten dieses Partners.',
      salaryText:
        'Stelleninserate müssen in Österreich das Mindestentgelt nennen.',
      viennaTime: 'Wiener Zeit',
    },
    fieldErrors: {
      belowMinAge: 'Darf nicht unter dem Mindestalter liegen.',
      drawBeforeEnd: 'Darf nicht vor dem Teilnahmeschluss liegen.',
      endBeforeStart: 'Darf nicht vor dem Beginn liegen.',
      noBranch:
        'Zum Veröffentlichen braucht das Angebot mindestens eine Filiale.',
      noImage: 'Lade ein Foto hoch oder füge den Link zu einem Bild ein.',
      noCity: 'Wähl mindestens eine Stadt oder „Österreichweit“.',
    },
    image: {
      choose: 'Foto auswählen',
      confirm: 'Foto verwenden',
      cropArea: 'Bildausschnitt',
      cropDescription:
        'Verschieb und zoom das Foto. Das Wichtigste gehört in die Mitte.',
      cropTitle: 'Foto zuschneiden',
      dropDescription:
        'JPEG, PNG oder WebP. Große Fotos verkleinern wir für dich.',
      dropTitle: 'Zieh ein Foto hierher',
      unreadable:
        'Diese Datei lässt sich nicht als Bild öffnen. Speichere sie als JPEG, PNG oder WebP.',
      zoom: 'Zoom',
    },
  },
  en: {
    fieldHints: {
      articleBody:
        'A blank line separates paragraphs. “# ” starts a heading and “- ” a list item.',
      contestQuestion: 'Everyone who enters has to answer it.',
      coordinates: 'Paste latitude and longitude from a map, e.g. 47.07, 15.44',
      discountText: 'Short works best, e.g. “−20%” or “2 for 1”.',
      drawAt:
        'The app announces this date. You start the draw yourself under “Entries”.',
      imageUrl:
        'Filled in by an upload. You can also paste the link to an image.',
      lastDay: 'Until 23:59, Vienna time',
      optional: '%{label} (optional)',
      partnerName: 'This name appears on all of the partner’s offers.',
      salaryText: 'Job advertisements in Austria must state the minimum pay.',
      viennaTime: 'Vienna time',
    },
    fieldErrors: {
      belowMinAge: 'Must not be below the minimum age.',
      drawBeforeEnd: 'Must not be before the deadline.',
      endBeforeStart: 'Must not be before the start.',
      noBranch: 'The offer needs at least one branch to be published.',
      noImage: 'Upload a photo or paste the link to an image.',
      noCity: 'Choose at least one city, or “Nationwide”.',
    },
    image: {
      choose: 'Choose photo',
      confirm: 'Use photo',
      cropArea: 'Crop area',
      cropDescription:
        'Drag and zoom the photo. Keep the subject in the centre.',
      cropTitle: 'Crop photo',
      dropDescription: 'JPEG, PNG or WebP. Large photos are shrunk for you.',
      dropTitle: 'Drop a photo here',
      unreadable:
        'This file cannot be opened as an image. Save it as JPEG, PNG or WebP.',
      zoom: 'Zoom',
    },
  },
});
