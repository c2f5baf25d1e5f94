import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { devicePickers } from './devicePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const { TimePicker, DatePicker } = devicePickers;
const isIos = Platform.OS === 'ios';
const onChange = jest.fn();

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));
const getPickerProps = () => (isIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
const selectValue = date => act(() => getPickerProps().onValueChange({}, date));

function confirmValue(date) {
  selectValue(date);
  if (isIos) {
    pressButton('Done');
  }
}

function openTimePicker() {
  render(
    <TimePicker label="End" value={150} valueText="02:30" uses24HourClock onChange={onChange} />,
  );
  pressButton('End');
}

function openDatePicker() {
  render(
    <DatePicker
      label="Date"
      value="2025-03-30"
      minDate="2025-03-17"
      maxDate="2025-03-30"
      onChange={onChange}
    />,
  );
  pressButton('Date');
}

beforeEach(() => jest.clearAllMocks());

test('the time picker opens in UTC at the current value', () => {
  openTimePicker();
  expect(getPickerProps()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2001-01-15T02:30:00Z'),
  });
});

test('a confirmed time is reported once, in minutes', () => {
  openTimePicker();
  confirmValue(new Date('2001-01-15T18:15:00Z'));
  expect(onChange.mock.calls).toEqual([[1095]]);
});

test('the date picker is limited to the allowed range', () => {
  openDatePicker();
  expect(getPickerProps()).toMatchObject({
    minimumDate: new Date(2025, 2, 17, 12),
    maximumDate: new Date(2025, 2, 30, 12),
  });
});

test('a confirmed date is reported as a key', () => {
  openDatePicker();
  confirmValue(new Date(2025, 2, 18, 12));
  expect(onChange.mock.calls).toEqual([['2025-03-18']]);
});

if (isIos) {
  test('Cancel discards the movement of the spinner', () => {
    openTimePicker();
    selectValue(new Date('2001-01-15T18:15:00Z'));
    pressButton('Cancel');
    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  test.each(['onDismiss', 'onError'])('after %s the dialog can be opened again', callbackName => {
    openTimePicker();
    act(() => getPickerProps()[callbackName]());
    pressButton('End');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });

  test('the dialog follows the 24-hour setting', () => {
    openTimePicker();
    expect(getPickerProps().is24Hour).toBe(true);
  });

  test('unmounting dismisses the dialog', () => {
    openTimePicker();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
