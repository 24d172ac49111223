import {textField} from '@zuckerl/contracts';
import {boolean, object} from 'yup';

export const MAX_TITLE_LENGTH = 120;
const MAX_NOTE_LENGTH = 1_000;

export const taskSchema = object({
  title: textField.max(MAX_TITLE_LENGTH).required(),
  note: textField.max(MAX_NOTE_LENGTH),
  dueAt: textField,
  remind: boolean().required(),
});
