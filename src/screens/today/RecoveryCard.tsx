import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { formatCount } from '../../domain/countFormat';
import { salvageEntries } from '../../domain/salvage';
import { useAppStore, useStoreState } from '../../hooks/useAppStore';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { RecordKey } from '../../services/records';
import {
  eraseUnreadableRecords,
  recoverRecord,
  shareCorruptRecord,
  type DataRecordKey,
} from '../../store/recoveryActions';
import { selectUnreadableKeys } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';

const RECORD_NAMES: Record<RecordKey, string> = {
  entries: 'logged days',
  settings: 'settings',
  entitlement: 'Pro status',
};

function UnreadableRecordsCard({ recordKeys }: { recordKeys: RecordKey[] }) {
  const store = useAppStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const names = recordKeys.map(key => RECORD_NAMES[key]).join(' and ');
  return (
    <Card>
      <EmptyState
        glyph={LifeBuoy}
        tone="negative"
        title="Reopen Plusminute"
        message={`Your phone could not open your ${names}. Nothing was changed. Close the app fully and open it again. Erase only if that never helps.`}
      >
        <Button
          label="Erase unreadable data"
          variant="plainDanger"
          onPress={() => setIsConfirming(true)}
        />
      </EmptyState>
      {isConfirming && (
        <ConfirmDialog
          title="Erase for good?"
          message={`This removes your ${names} from this phone and cannot be undone. Afterwards you can import a backup and restore your purchase.`}
          confirmLabel="Erase"
          isDestructive
          onClose={() => setIsConfirming(false)}
          onConfirm={() => eraseUnreadableRecords(store)}
        />
      )}
    </Card>
  );
}

function CorruptRecordCard({ recordKey }: { recordKey: DataRecordKey }) {
  const store = useAppStore();
  const entries = useStoreState(state => state.entries);
  const entriesFault = useStoreState(state => state.faults.entries);
  const [isConfirming, setIsConfirming] = useState(false);
  const [saveCopy, isSharing] = useExclusiveAction(() => shareCorruptRecord(store, recordKey));
  const [confirmRecovery, isRecovering] = useExclusiveAction(() => recoverRecord(store, recordKey));
  const readableCount = useMemo(
    () =>
      Object.keys(entriesFault?.kind === 'corrupt' ? salvageEntries(entriesFault.rawText) : entries)
        .length,
    [entries, entriesFault],
  );
  const consequence =
    recordKey === 'entries'
      ? 'Plusminute continues with those, and any others leave your balance.'
      : 'You will need to set your default hours and starting balance again.';

  return (
    <Card>
      <EmptyState
        glyph={LifeBuoy}
        tone="negative"
        title={`Your ${RECORD_NAMES[recordKey]} are damaged`}
        message="Nothing was overwritten. Save a copy first, then recover what can still be read."
      >
        <Button
          label="Save a copy"
          variant="tinted"
          glyph={Share}
          isBusy={isSharing}
          onPress={saveCopy}
        />
        <Button label="Recover" isBusy={isRecovering} onPress={() => setIsConfirming(true)} />
      </EmptyState>
      {isConfirming && (
        <ConfirmDialog
          title={`${formatCount(readableCount, 'day')} can still be read`}
          message={`${consequence} The damaged data is kept on this phone.`}
          confirmLabel="Recover"
          onClose={() => setIsConfirming(false)}
          onConfirm={confirmRecovery}
        />
      )}
    </Card>
  );
}

export function RecoveryCard() {
  const unreadableKeys = useStoreState(useShallow(selectUnreadableKeys));
  const corruptKey = useStoreState(state => (state.faults.entries ? 'entries' : 'settings'));
  return unreadableKeys.length > 0 ? (
    <UnreadableRecordsCard recordKeys={unreadableKeys} />
  ) : (
    <CorruptRecordCard recordKey={corruptKey} />
  );
}
