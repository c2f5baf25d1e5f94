import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { ButtonPair } from '../../ui/ButtonPair';
import { useScheme } from '../../ui/SchemeProvider';
import { Sheet } from '../../ui/Sheet';

export interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
  /** Android only. The iOS spinner follows the device setting itself. */
  is24Hour?: boolean;
}

interface PickerPopupProps {
  title: string;
  options: PickerOptions;
  onPick: (date: Date) => void;
  onCancel: () => void;
}

/** The spinner reports every movement and cannot cancel, so the sheet commits on Done only. */
function IosPickerSheet({ title, options, onPick, onCancel }: PickerPopupProps) {
  const { name } = useScheme();
  const [value, setValue] = useState(options.value);
  return (
    <Sheet title={title} onCancel={onCancel}>
      {dismiss => (
        <>
          <DateTimePicker
            mode={options.mode}
            value={value}
            minimumDate={options.minimumDate}
            maximumDate={options.maximumDate}
            timeZoneName={options.timeZoneName}
            display="spinner"
            themeVariant={name}
            onValueChange={(_event, date) => setValue(date)}
            style={styles.spinner}
          />
          <ButtonPair
            confirmLabel="Done"
            onCancel={() => dismiss(onCancel)}
            onConfirm={() => dismiss(() => onPick(value))}
          />
        </>
      )}
    </Sheet>
  );
}

/** Shows the system dialog while it is mounted. */
function AndroidPickerDialog({ options, onPick, onCancel }: PickerPopupProps) {
  const [initialOptions] = useState(options);
  const pickDate = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialOptions,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => pickDate(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => {
      // Rejects if the activity is already gone, and the dialog with it.
      DateTimePickerAndroid.dismiss(initialOptions.mode).catch(() => undefined);
    };
  }, [initialOptions]);

  return null;
}

export const PickerPopup = Platform.OS === 'ios' ? IosPickerSheet : AndroidPickerDialog;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
