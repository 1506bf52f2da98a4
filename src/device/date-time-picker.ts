/** The picker is open while it is mounted. It calls one of the two callbacks, once. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}
