import { useState, type PropsWithChildren } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../../ui/AppText';
import { ButtonPair } from '../../ui/ButtonPair';
import { FieldError } from '../../ui/FieldError';
import { Sheet } from '../../ui/Sheet';

/** Resolves false if the value could not be stored. A draft returns nothing. */
export type SaveSetting<Value> = (value: Value) => Promise<boolean> | void;

interface SettingSheetProps extends PropsWithChildren {
  title: string;
  explanation: string;
  /** Null while the form is invalid. */
  valueMin: number | null;
  onSave: SaveSetting<number>;
  onClose: () => void;
}

/** Stays open after a failed write, so the typed value is not lost. */
export function SettingSheet({
  title,
  explanation,
  valueMin,
  onSave,
  onClose,
  children,
}: SettingSheetProps) {
  const [hasFailed, setHasFailed] = useState(false);
  // On a small phone the explanation would push the fields behind the keyboard.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  async function saveValue(onSaved: () => void) {
    const isSaved = valueMin !== null && (await onSave(valueMin)) !== false;
    setHasFailed(!isSaved);
    if (isSaved) {
      onSaved();
    }
  }

  return (
    <Sheet title={title} onCancel={onClose}>
      {dismiss => (
        <>
          {!isKeyboardVisible && <AppText color="textSecondary">{explanation}</AppText>}
          {children}
          <FieldError message={hasFailed ? 'Not saved. Try again.' : undefined} />
          <ButtonPair
            confirmLabel="Save"
            isConfirmDisabled={valueMin === null}
            onCancel={() => dismiss(onClose)}
            onConfirm={() => saveValue(() => dismiss(onClose))}
          />
        </>
      )}
    </Sheet>
  );
}
