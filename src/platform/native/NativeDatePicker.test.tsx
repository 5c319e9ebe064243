import '../../../test/native/mock-libraries';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  describeOnAndroid,
  describeOnIos,
} from '../../../test/native/platform-tests';
import { renderAdapter } from '../../../test/native/render-adapter';
import { NativeDatePicker } from './NativeDatePicker';

const props = {
  accessibilityLabel: 'Von',
  value: '2027-03-22',
  minimumDate: '2027-03-01',
  maximumDate: '2027-03-31',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};
const expectedDates = {
  value: new Date(2027, 2, 22),
  minimumDate: new Date(2027, 2, 1),
  maximumDate: new Date(2027, 2, 31, 23, 59, 59, 999),
};
const lateEvening = new Date(2027, 2, 25, 23, 30);

beforeEach(() => {
  renderAdapter(<NativeDatePicker {...props} />);
});

describeOnIos('on iOS', () => {
  const getCalendar = () => screen.UNSAFE_getByType('DateTimePicker');
  const confirmDate = () =>
    fireEvent.press(screen.getByRole('button', { name: 'Datum übernehmen' }));

  test("shows the calendar in the app's theme and language", () => {
    expect(getCalendar().props).toMatchObject({
      ...expectedDates,
      themeVariant: 'dark',
      locale: 'de',
    });
  });

  test('reports the chosen day on confirming', () => {
    fireEvent(getCalendar(), 'valueChange', {}, lateEvening);

    confirmDate();

    expect(props.onChange.mock.calls).toEqual([['2027-03-25']]);
  });

  test('lets the user confirm the preselected day', () => {
    confirmDate();

    expect(props.onChange).toHaveBeenCalledWith('2027-03-22');
  });
});

describeOnAndroid('on Android', () => {
  const getDialog = () =>
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  test('opens one dialog, also after a rerender', () => {
    screen.rerender(<NativeDatePicker {...props} onChange={jest.fn()} />);

    expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
      [expectedDates],
    ]);
  });

  test('reports the chosen day', () => {
    getDialog().onValueChange({}, lateEvening);

    expect(props.onChange).toHaveBeenCalledWith('2027-03-25');
  });

  test.each(['onDismiss', 'onError'])('reports a dismissal after %s', name => {
    getDialog()[name]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });
});
