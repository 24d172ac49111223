import {defineMessages} from '../../shared/i18n/defineMessages';

export const problemMessages = defineMessages({
  de: {
    fileErrors: {
      duplicateColumn:
        'Diese Spalten bedeuten dasselbe: %{names}. Lösch eine davon oder benenn sie um.',
      invalidQuotes:
        'In Zeile %{rowNumber} ist ein Anführungszeichen nicht richtig geschlossen. Korrigier es oder speichere die Tabelle als .xlsx.',
      invalidWorkbook:
        'Diese Excel-Datei ist beschädigt oder mit einem Passwort geschützt. Speichere sie noch einmal als .xlsx ohne Passwort.',
      missingColumns:
        'Diese Spalten fehlen: %{fields}. Vergleich die Überschriften mit der Vorlage.',
      multipleSheets:
        'Mehrere Tabellenblätter passen: %{names}. Speichere jedes als eigene Datei.',
      noHeader:
        'Wir finden keine Zeile mit Spaltenüberschriften. Übernimm sie aus der Vorlage und speichere als „CSV UTF-8“ oder .xlsx.',
      noRows: 'Unter den Überschriften stehen keine Zeilen.',
      notUtf8:
        'Die Datei ist nicht als UTF-8 gespeichert, die Umlaute wären kaputt. Wähl in Excel „Speichern unter“ und dann „CSV UTF-8“ oder .xlsx.',
      tooLarge:
        'Die Datei ist größer als 5 MB. Teil sie in mehrere Dateien auf.',
      tooManyRows:
        'Die Datei hat mehr als 10.000 Zeilen. Teil sie in mehrere Dateien auf.',
      unreadable: 'Die Datei lässt sich nicht lesen. Wähl sie noch einmal aus.',
      unsupportedType:
        'Dieses Dateiformat geht nicht. Speichere die Tabelle als .xlsx oder „CSV UTF-8“.',
    },
    rules: {
      ambiguousDate:
        'Tag und Monat sind nicht eindeutig. Schreib das Datum wie 31.3.2027 oder 2027-03-31.',
      date: 'Das ist kein gültiges Datum. Schreib es wie 31.3.2027 oder 2027-03-31.',
      degrees: 'Gib Dezimalgrad an, zum Beispiel 47,07.',
      extraCells:
        'Sie hat mehr Zellen als Überschriften. Setz Werte mit Beistrich oder Strichpunkt in Anführungszeichen.',
      formulaError: 'In dieser Zelle steht ein Formelfehler.',
      oneOf: 'Erlaubt sind: %{choices}.',
    },
  },
  en: {
    fileErrors: {
      duplicateColumn:
        'These columns mean the same: %{names}. Delete or rename one of them.',
      invalidQuotes:
        'A quotation mark in row %{rowNumber} is not closed properly. Correct it, or save the spreadsheet as .xlsx.',
      invalidWorkbook:
        'This Excel file is damaged or protected by a password. Save it again as .xlsx without a password.',
      missingColumns:
        'These columns are missing: %{fields}. Compare your headers with the template.',
      multipleSheets:
        'Several sheets match: %{names}. Save each as a file of its own.',
      noHeader:
        'We cannot find a row of column headers. Copy it from the template, and save as “CSV UTF-8” or .xlsx.',
      noRows: 'There are no rows below the headers.',
      notUtf8:
        'The file is not saved as UTF-8, so its umlauts would break. In Excel choose “Save As”, then “CSV UTF-8” or .xlsx.',
      tooLarge: 'The file is larger than 5 MB. Split it into several files.',
      tooManyRows:
        'The file has more than 10,000 rows. Split it into several files.',
      unreadable: 'The file cannot be read. Choose it again.',
      unsupportedType:
        'This file format is not supported. Save the spreadsheet as .xlsx or “CSV UTF-8”.',
    },
    rules: {
      ambiguousDate:
        'Day and month are ambiguous. Write the date like 31.3.2027 or 2027-03-31.',
      date: 'This is not a valid date. Write it like 31.3.2027 or 2027-03-31.',
      degrees: 'Use decimal degrees, for example 47.07.',
      extraCells:
        'It has more cells than headers. Put values that contain a comma or semicolon in quotation marks.',
      formulaError: 'This cell holds a formula error.',
      oneOf: 'Use one of: %{choices}.',
    },
  },
});
