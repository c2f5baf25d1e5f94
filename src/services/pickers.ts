import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { DateKey } from '../domain/dateKey';

export interface PickerProps<Value> {
  /** The accessible name, and the title of the picker. */
  label: string;
  value: Value;
  /** `value` as a screen reader speaks it. */
  valueText: string;
  onChange: (value: Value) => void;
  style: StyleProp<ViewStyle>;
  /** The content of the control that opens the picker. */
  children: ReactNode;
}

/** `value` is in minutes since midnight. `onChange` receives 0 to 1439. */
export interface TimePickerProps extends PickerProps<number> {
  uses24HourClock: boolean;
}

export interface DatePickerProps extends PickerProps<DateKey> {
  minDate: DateKey;
  maxDate: DateKey;
}

export interface Pickers {
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
