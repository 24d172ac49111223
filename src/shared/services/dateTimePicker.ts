export interface DateTimePickerProps {
  value: Date;
  onChange: (value: Date) => void;
}
