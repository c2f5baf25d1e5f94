import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { describeDifference, formatBalance } from '../../domain/duration';
import { useLiveForm } from '../../hooks/useLiveForm';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { Segments } from '../../ui/Segments';
import { getDifferenceColor } from '../Difference';
import { DurationFields } from '../forms/DurationFields';
import { createDurationInput, startingBalanceSchema } from '../forms/schemas';
import { SettingSheet, type SaveSetting } from './SettingSheet';

const TITLE = 'Starting balance';

const DIRECTIONS = [
  { value: false, text: 'Ahead' },
  { value: true, text: 'Behind' },
];

interface StartingBalanceProps {
  balanceMin: number;
  onSave: SaveSetting<number>;
}

function StartingBalanceSheet({
  balanceMin,
  onSave,
  onClose,
}: StartingBalanceProps & { onClose: () => void }) {
  const form = useLiveForm(startingBalanceSchema, {
    duration: createDurationInput(balanceMin),
    isBehind: balanceMin < 0,
  });
  return (
    <SettingSheet
      title={TITLE}
      explanation="The flex time you already had before your first logged day."
      valueMin={form.output}
      onSave={onSave}
      onClose={onClose}
    >
      <Segments
        label="Ahead or behind"
        options={DIRECTIONS}
        value={form.values.isBehind}
        onChange={isBehind => form.setField('isBehind', isBehind)}
      />
      <DurationFields
        label={TITLE}
        duration={form.values.duration}
        error={form.errors.duration}
        onChange={duration => form.setField('duration', duration)}
      />
    </SettingSheet>
  );
}

export function StartingBalanceRow({ balanceMin, onSave }: StartingBalanceProps) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        glyph={Scale}
        title={TITLE}
        detail="Carried over"
        description={balanceMin === 0 ? 'none' : describeDifference(balanceMin)}
        accessory={
          <AppText preset="bodyStrong" color={getDifferenceColor(balanceMin)}>
            {formatBalance(balanceMin)}
          </AppText>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <StartingBalanceSheet
          balanceMin={balanceMin}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
