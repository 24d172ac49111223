import {defineMessages} from './defineMessages';

export const fieldRuleMessages = defineMessages({
  de: {
    fieldRules: {
      austria: 'Dieser Punkt liegt außerhalb Österreichs.',
      date: 'Gib ein gültiges Datum ein.',
      drawn: 'Die Ziehung war schon. Das Ende darf nicht danach liegen.',
      email: 'Gib eine gültige E-Mail-Adresse ein.',
      future: 'Wähl einen Zeitpunkt in der Zukunft.',
      instant: 'Gib ein gültiges Datum mit Uhrzeit ein.',
      integer: 'Gib eine ganze Zahl ein.',
      locked: 'Es gibt schon Stimmen, daher bleiben die Antworten fix.',
      max: 'Höchstens %{limit}.',
      maxItems:
        'Höchstens ein Eintrag. |||| Höchstens %{smart_count} Einträge.',
      maxLength: 'Höchstens %{limit} Zeichen.',
      min: 'Mindestens %{limit}.',
      minItems:
        'Füge mindestens einen Eintrag hinzu. |||| Füge mindestens %{smart_count} Einträge hinzu.',
      minLength: 'Mindestens %{limit} Zeichen.',
      oneOf: 'Dieser Wert steht nicht zur Auswahl.',
      order: 'Darf nicht vor dem vorherigen Wert liegen.',
      postcode: 'Eine Postleitzahl hat 4 Ziffern.',
      required: 'Diese Angabe fehlt noch.',
      size: 'Das sind zu viele Daten für ein Angebot. Teil die Filialen auf.',
      typeError: 'Dieser Wert ist ungültig.',
      url: 'Gib einen Link ein, der mit https:// oder http:// beginnt.',
      voted:
        'Es gibt schon Stimmen. Der Beginn darf nicht in der Zukunft liegen.',
    },
  },
  en: {
    fieldRules: {
      austria: 'This point is outside Austria.',
      date: 'Enter a valid date.',
      drawn: 'The draw has taken place. The end cannot be after it.',
      email: 'Enter a valid email address.',
      future: 'Choose a time in the future.',
      instant: 'Enter a valid date and time.',
      integer: 'Enter a whole number.',
      locked: 'People have already voted, so the options are fixed.',
      max: 'At most %{limit}.',
      maxItems: 'At most one entry. |||| At most %{smart_count} entries.',
      maxLength: 'At most %{limit} characters.',
      min: 'At least %{limit}.',
      minItems:
        'Add at least one entry. |||| Add at least %{smart_count} entries.',
      minLength: 'At least %{limit} characters.',
      oneOf: 'This value is not one of the choices.',
      order: 'Must not come before the previous value.',
      postcode: 'A postcode has 4 digits.',
      required: 'This is required.',
      size: 'That is too much data for one offer. Split up the branches.',
      typeError: 'This value is not valid.',
      url: 'Enter a link that starts with https:// or http://.',
      voted: 'People have already voted. The start cannot be in the future.',
    },
  },
});
