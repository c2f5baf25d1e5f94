import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DurationFields } from '../../components/forms/DurationFields';
import {
  createDurationInput,
  expectedTimeSchema,
  type DurationInput,
} from '../../components/forms/schemas';
import { describeDuration, formatDuration } from '../../domain/duration';
import { getFullDayMin, getHalfDayMin, type SettingsValues } from '../../domain/settings';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { PressableRow } from '../../ui/PressableRow';
import { RowContent } from '../../ui/RowContent';
import { spacing } from '../../ui/tokens';

const TITLE = 'Expected this day';

interface ExpectedFieldProps {
  settings: SettingsValues;
  baseExpectedMin: number;
  customExpected: DurationInput | null;
  error: string | undefined;
  onChange: (duration: DurationInput) => void;
}

export function ExpectedField({
  settings,
  baseExpectedMin,
  customExpected,
  error,
  onChange,
}: ExpectedFieldProps) {
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || error !== undefined;
  const duration = customExpected ?? createDurationInput(baseExpectedMin);
  const expectedMin = expectedTimeSchema.safeParse({ duration }).data;
  const presets = [
    { text: 'Full day', presetMin: getFullDayMin(settings) },
    { text: 'Half day', presetMin: getHalfDayMin(settings) },
    { text: 'None', presetMin: 0 },
  ];

  function changeDuration(nextDuration: DurationInput) {
    // A field that an error opened must stay open once typing has cleared the error.
    setIsOpened(true);
    onChange(nextDuration);
  }

  return (
    <View>
      <PressableRow
        label={expectedMin === undefined ? TITLE : `${TITLE}, ${describeDuration(expectedMin)}`}
        isExpanded={isExpanded}
        onPress={() => setIsOpened(!isExpanded)}
      >
        <RowContent
          title={TITLE}
          accessory={
            <AppText color="textSecondary">
              {expectedMin === undefined ? '–' : formatDuration(expectedMin)}
            </AppText>
          }
        />
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
      </PressableRow>
      {isExpanded && (
        <View style={[layout.stack, styles.details]}>
          <View role="radiogroup" aria-label="Expected time presets" style={layout.row}>
            {presets.map(({ text, presetMin }) => (
              <Chip
                key={text}
                text={text}
                isChecked={expectedMin === presetMin}
                onPress={() => changeDuration(createDurationInput(presetMin))}
                style={layout.fill}
              />
            ))}
          </View>
          <DurationFields
            label="Expected"
            duration={duration}
            error={error}
            onChange={changeDuration}
          />
          <AppText preset="secondary" color="textSecondary">
            For half-day leave, a short Friday or a holiday you worked.
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
