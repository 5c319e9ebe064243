import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { useTheme } from '../../themes/theme';
import type { DatePickerProps } from '../date-picker';

const MONDAY = 1;

// Both pickers work in the phone's time zone, so calendar dates are converted in it.
function toPickerDates({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    value: moment(value).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate
      ? moment(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

function toCalendarDate(date: Date): string {
  return moment(date).format(moment.HTML5_FMT.DATE);
}

function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode: 'date',
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => props.onChange(toCalendarDate(date)),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    }),
  );

  useEffect(() => openDialog(), []);

  return null;
}

/**
 * The calendar reports no press on the selected day, and reports a change for each
 * turn of its month wheel, so a button confirms the choice.
 */
function IosDatePicker(props: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState<string>();
  const value = selectedDate ?? props.value;

  return (
    <View>
      <DateTimePicker
        {...toPickerDates({ ...props, value })}
        mode="date"
        display="inline"
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.success}
        accessibilityLabel={props.accessibilityLabel}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        style={styles.calendar}
      />
      <Button
        variant="muted"
        isCompact
        label={t('platform.confirmDate')}
        onPress={() => props.onChange(value)}
      />
    </View>
  );
}

export const NativeDatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
