import type { ChangeEvent } from 'react';

import type { DatePickerProps } from '../../src/platform/date-picker';
import { useTheme } from '../../src/themes/theme';

export function BrowserDatePicker(props: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const themeStyle = {
    background: colors.surfaceMuted,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
  };

  function reportDate({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.validity.valid) {
      props.onChange(target.value);
    }
  }

  return (
    <input
      className="browser-date-picker"
      type="date"
      required
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={reportDate}
      onKeyDown={event => event.key === 'Escape' && props.onDismiss()}
      style={themeStyle}
    />
  );
}
