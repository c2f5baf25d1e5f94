import { StyleSheet, TextInput, View } from 'react-native';
import { countCharacters, MAX_NOTE_LENGTH } from '../../domain/entryRules';
import { AppText } from '../../ui/AppText';
import { FieldError } from '../../ui/FieldError';
import { layout } from '../../ui/layout';
import { useScheme } from '../../ui/SchemeProvider';
import { spacing, TEXT_PRESETS } from '../../ui/tokens';

interface NoteFieldProps {
  note: string;
  error: string | undefined;
  onChange: (note: string) => void;
}

/** Has no maxLength, which would cut pasted text silently and can split a surrogate pair. */
export function NoteField({ note, error, onChange }: NoteFieldProps) {
  const { name, color } = useScheme();
  const characterCount = countCharacters(note);
  return (
    <View style={styles.field}>
      <View style={layout.spreadRow}>
        <AppText aria-hidden preset="rowTitle">
          Note
        </AppText>
        <AppText preset="secondary" color={error === undefined ? 'textSecondary' : 'deficit'}>
          {`${characterCount}/${MAX_NOTE_LENGTH}`}
        </AppText>
      </View>
      <TextInput
        aria-label="Note"
        value={note}
        onChangeText={onChange}
        placeholder="Add a note"
        placeholderTextColor={color.textSecondary}
        keyboardAppearance={name}
        multiline
        scrollEnabled={false}
        maxFontSizeMultiplier={TEXT_PRESETS.body.maxScale}
        style={[TEXT_PRESETS.body.style, styles.input, { color: color.text }]}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  input: { minHeight: 44, padding: 0, textAlignVertical: 'top' },
});
