import type { ComponentType } from 'react';

/** All dates are calendar dates in the format `YYYY-MM-DD`. */
export interface DatePickerProps {
  accessibilityLabel: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}

/**
 * Mount it to ask for a date and unmount it on `onChange` or `onDismiss`. It is
 * an inline calendar on iOS and a dialog on Android, and follows the app's theme
 * and language as far as the system allows.
 */
export type DatePickerComponent = ComponentType<DatePickerProps>;
