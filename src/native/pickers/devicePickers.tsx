import { useState } from 'react';
import { Keyboard } from 'react-native';
import type {
  DatePickerProps,
  PickerProps,
  Pickers,
  TimePickerProps,
} from '../../services/pickers';
import { PressableScale } from '../../ui/PressableScale';
import {
  convertDateToKey,
  convertDateToTime,
  convertKeyToDate,
  convertTimeToDate,
  TIME_PICKER_ZONE,
} from './pickerDates';
import { PickerPopup, type PickerOptions } from './PickerPopup';

interface PickerButtonProps extends Pick<
  PickerProps<unknown>,
  'label' | 'valueText' | 'style' | 'children'
> {
  options: PickerOptions;
  onPick: (date: Date) => void;
}

function PickerButton({ label, valueText, style, children, options, onPick }: PickerButtonProps) {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function pickDate(date: Date) {
    setIsOpen(false);
    onPick(date);
  }

  return (
    <>
      <PressableScale label={label} aria-valuetext={valueText} onPress={openPicker} style={style}>
        {children}
      </PressableScale>
      {isOpen && (
        <PickerPopup
          title={label}
          options={options}
          onPick={pickDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function TimePicker({ value, onChange, uses24HourClock, ...buttonProps }: TimePickerProps) {
  return (
    <PickerButton
      {...buttonProps}
      options={{
        mode: 'time',
        value: convertTimeToDate(value),
        timeZoneName: TIME_PICKER_ZONE,
        is24Hour: uses24HourClock,
      }}
      onPick={date => onChange(convertDateToTime(date))}
    />
  );
}

function DatePicker({ value, onChange, minDate, maxDate, ...buttonProps }: DatePickerProps) {
  return (
    <PickerButton
      {...buttonProps}
      options={{
        mode: 'date',
        value: convertKeyToDate(value),
        minimumDate: convertKeyToDate(minDate),
        maximumDate: convertKeyToDate(maxDate),
      }}
      onPick={date => onChange(convertDateToKey(date))}
    />
  );
}

export const devicePickers: Pickers = { TimePicker, DatePicker };
