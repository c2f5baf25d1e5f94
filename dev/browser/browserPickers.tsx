import type { InputHTMLAttributes } from 'react';
import { View } from 'react-native';
import { parseClockTime, serializeClockTime } from '../../src/domain/clockTime';
import { isDateKey } from '../../src/domain/dateKey';
import { MINUTES_PER_DAY } from '../../src/domain/duration';
import type {
  DatePickerProps,
  PickerProps,
  Pickers,
  TimePickerProps,
} from '../../src/services/pickers';

interface InputOverlayProps extends Pick<PickerProps<unknown>, 'label' | 'style' | 'children'> {
  input: InputHTMLAttributes<HTMLInputElement>;
}

function InputOverlay({ label, style, children, input }: InputOverlayProps) {
  return (
    <View style={style}>
      {children}
      <input
        {...input}
        aria-label={label}
        className="picker-input"
        onClick={event => event.currentTarget.showPicker()}
      />
    </View>
  );
}

function TimePicker({ value, onChange, ...props }: TimePickerProps) {
  return (
    <InputOverlay
      {...props}
      input={{
        type: 'time',
        value: serializeClockTime(value % MINUTES_PER_DAY),
        onChange: ({ target }) => target.value !== '' && onChange(parseClockTime(target.value)),
      }}
    />
  );
}

function DatePicker({ value, onChange, minDate, maxDate, ...props }: DatePickerProps) {
  return (
    <InputOverlay
      {...props}
      input={{
        type: 'date',
        value,
        min: minDate,
        max: maxDate,
        onChange: ({ target }) => isDateKey(target.value) && onChange(target.value),
      }}
    />
  );
}

export const browserPickers: Pickers = { TimePicker, DatePicker };
