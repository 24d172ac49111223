import {isValid} from 'date-fns/isValid';
import {lightFormat} from 'date-fns/lightFormat';
import {de} from 'date-fns/locale/de';
import {deAT} from 'date-fns/locale/de-AT';
import {enGB} from 'date-fns/locale/en-GB';
import {parse} from 'date-fns/parse';

/** Makes date-fns read a two-digit year as 2000 to 2099. */
const REFERENCE_DATE = new Date(2050, 0, 1);
/** A time without a zone does not change the day. */
const LOCAL_TIME_PATTERN = /(T|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?$/i;

/** The date-fns formats that a notation can mean, with its separators replaced by spaces. */
const NOTATIONS = [
  {pattern: /^\d{4}[-/.]\d\d?[-/.]\d\d?$/, formats: ['yyyy M d']},
  {pattern: /^\d\d?\. ?\d\d?\. ?\d{4}$/, formats: ['d M yyyy']},
  {pattern: /^\d\d?\. ?\d\d?\. ?\d\d$/, formats: ['d M yy']},
  {pattern: /^\d\d?[-/]\d\d?[-/]\d{4}$/, formats: ['d M yyyy', 'M d yyyy']},
  {pattern: /^\d\d?\/\d\d?\/\d\d$/, formats: ['d M yy', 'M d yy']},
  {pattern: /^\d\d?[-. ]+\p{L}{3,}[-., ]+\d{4}$/u, formats: ['d MMMM yyyy']},
  {pattern: /^\p{L}{3,}\.? \d\d?,? \d{4}$/u, formats: ['MMMM d yyyy']},
];

/** Returns each calendar date that `text` can mean: none if it is no date, two if it is ambiguous. */
export function parseDateCandidates(text: string): string[] {
  const dateText = text.replace(LOCAL_TIME_PATTERN, '');
  const formats =
    NOTATIONS.find(({pattern}) => pattern.test(dateText))?.formats ?? [];
  const spacedText = dateText.replace(/[-/., ]+/g, ' ');
  const dates = formats
    .flatMap(format =>
      [deAT, de, enGB].map(locale =>
        parse(spacedText, format, REFERENCE_DATE, {locale}),
      ),
    )
    .filter(date => isValid(date));
  return [...new Set(dates.map(date => lightFormat(date, 'yyyy-MM-dd')))];
}
