import type { StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { createDifferenceStat, createWorkedStat } from '../../components/Difference';
import { HoursCard } from '../../components/forms/HoursCard';
import { formatLongDate } from '../../domain/dateFormat';
import type { DateKey } from '../../domain/dateKey';
import { getDiffMin, getWorkedMin, type EntryValues } from '../../domain/entry';
import { useStoreState } from '../../hooks/useAppStore';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { FieldError } from '../../ui/FieldError';
import { ListRow } from '../../ui/ListRow';
import { ModalScreen } from '../../ui/ModalScreen';
import { Segments } from '../../ui/Segments';
import { StatPair } from '../../ui/Stat';
import { DateRow } from './DateRow';
import { ExpectedField } from './ExpectedField';
import { NoteField } from './NoteField';
import { useEntryEditor } from './useEntryEditor';

export type EntryEditorParams = {
  date: DateKey;
  /** The user set out to add a day, and may pick its date. */
  isAdding: boolean;
};

const DAY_KINDS = [
  { value: false, text: 'Worked' },
  { value: true, text: 'Flex day off' },
];

function EntryPreview({ values }: { values: EntryValues | null }) {
  if (!values) {
    const placeholder = { value: '–', valueText: 'not available' };
    return (
      <StatPair
        first={{ label: 'Worked', ...placeholder }}
        second={{ label: 'Difference', ...placeholder }}
      />
    );
  }
  return (
    <StatPair
      first={createWorkedStat(getWorkedMin(values))}
      second={createDifferenceStat(getDiffMin(values))}
    />
  );
}

export function EntryEditorScreen({ route }: StaticScreenProps<EntryEditorParams>) {
  const editor = useEntryEditor(route.params.date);
  const { form, discardRequest } = editor;
  const dateText = useStoreState(state => formatLongDate(editor.date, state.today));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <ModalScreen
      title={editor.isExisting ? 'Edit day' : 'Log a day'}
      subtitle={dateText}
      primaryAction={
        <Button
          label="Save"
          isDisabled={!editor.values}
          isBusy={editor.isWriting}
          onPress={editor.saveAndClose}
        />
      }
      secondaryAction={
        editor.isExisting && (
          <Button
            label="Delete"
            variant="plainDanger"
            glyph={Trash}
            isDisabled={editor.isWriting}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
    >
      <EntryPreview values={editor.values} />
      {route.params.isAdding && (
        <DateRow date={editor.date} isLogged={editor.isExisting} onChange={editor.selectDate} />
      )}
      <FieldError message={editor.dateError ?? form.errors.date} />
      <Segments
        label="Kind of day"
        options={DAY_KINDS}
        value={form.values.isDayOff}
        onChange={isDayOff => form.setField('isDayOff', isDayOff)}
      />
      {form.values.isDayOff ? (
        <ListCard>
          <ListRow
            glyph={TreePalm}
            title="Taken from your balance"
            detail="Paid leave and public holidays need no entry: unlogged days do not count."
          />
        </ListCard>
      ) : (
        <HoursCard
          hours={form.values.hours}
          errors={form.errors}
          onChange={hours => form.setField('hours', hours)}
        />
      )}
      <ListCard>
        <ExpectedField
          settings={editor.settings}
          baseExpectedMin={editor.baseExpectedMin}
          customExpected={form.values.customExpected}
          error={form.errors.expectedMin}
          onChange={duration => form.setField('customExpected', duration)}
        />
        <NoteField
          note={form.values.note}
          error={form.errors.note}
          onChange={note => form.setField('note', note)}
        />
      </ListCard>

      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete this day?"
          message={`${dateText} will no longer count in your balance.`}
          confirmLabel="Delete"
          isDestructive
          onClose={() => setIsConfirmingDelete(false)}
          onConfirm={editor.deleteAndClose}
        />
      )}
      {discardRequest && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you entered for this day has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onClose={editor.clearDiscardRequest}
          onConfirm={discardRequest.onDiscard}
        />
      )}
    </ModalScreen>
  );
}
