export type DateTimePickerMode = 'date' | 'time';

/** The picker is open for as long as it is rendered: inline on iOS, as dialogs on Android. */
export interface DateTimePickerProps {
  /** On Android, `date` asks for the date and then for the time. */
  mode: DateTimePickerMode;
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  /** The last dialog has closed. An inline picker calls neither this nor `onCancel`. */
  onDone: () => void;
  /** The first dialog was dismissed without a choice. */
  onCancel: () => void;
}
