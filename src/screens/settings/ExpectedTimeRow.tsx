import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { DurationFields } from '../../components/forms/DurationFields';
import { createDurationInput, expectedTimeSchema } from '../../components/forms/schemas';
import { SettingSheet, type SaveSetting } from '../../components/settings/SettingSheet';
import { describeDuration, formatDuration } from '../../domain/duration';
import { getWorkedMin } from '../../domain/entry';
import { getDefaultHours, getFullDayMin, type SettingsValues } from '../../domain/settings';
import { useLiveForm } from '../../hooks/useLiveForm';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';

const TITLE = 'Expected per day';

interface ExpectedTimeProps {
  settings: SettingsValues;
  /** Receives the override, or null to follow the default hours. */
  onSave: SaveSetting<number | null>;
}

function ExpectedTimeSheet({
  settings,
  onSave,
  onClose,
}: ExpectedTimeProps & { onClose: () => void }) {
  const form = useLiveForm(expectedTimeSchema, {
    duration: createDurationInput(getFullDayMin(settings)),
  });
  const derivedMin = getWorkedMin(getDefaultHours(settings));

  /** Saving the untouched form keeps the setting as it is, derived or overridden. */
  const saveOverride = (expectedMin: number) =>
    onSave(form.isDirty ? expectedMin : settings.expectedMinOverride);

  async function resetOverride() {
    if ((await onSave(null)) !== false) {
      onClose();
    }
  }

  return (
    <SettingSheet
      title={TITLE}
      explanation="What your contract asks for on a workday. Days you have logged keep their hours."
      valueMin={form.output}
      onSave={saveOverride}
      onClose={onClose}
    >
      <DurationFields
        label={TITLE}
        duration={form.values.duration}
        error={form.errors.expectedMin}
        onChange={duration => form.setField('duration', duration)}
      />
      {settings.expectedMinOverride !== null && (
        <Button
          label={`Reset to ${formatDuration(derivedMin)}`}
          variant="plain"
          glyph={RotateCcw}
          onPress={resetOverride}
        />
      )}
    </SettingSheet>
  );
}

export function ExpectedTimeRow({ settings, onSave }: ExpectedTimeProps) {
  const [isEditing, setIsEditing] = useState(false);
  const expectedMin = getFullDayMin(settings);
  return (
    <>
      <ListRow
        glyph={Target}
        title={TITLE}
        detail={settings.expectedMinOverride === null ? 'From your default hours' : 'Set by you'}
        description={describeDuration(expectedMin)}
        accessory={<AppText preset="bodyStrong">{formatDuration(expectedMin)}</AppText>}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ExpectedTimeSheet
          settings={settings}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
