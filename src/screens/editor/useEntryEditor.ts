import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { ACCESS_MESSAGES, getEditorAccess } from '../../domain/access';
import type { DateKey } from '../../domain/dateKey';
import { getExpectedMin, INITIAL_SETTINGS } from '../../domain/settings';
import { useAccessContext } from '../../hooks/useAccessContext';
import { useAppStore, useStoreState } from '../../hooks/useAppStore';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLiveForm } from '../../hooks/useLiveForm';
import { deleteEntry, saveEntry } from '../../store/entryActions';
import { createEntryInput, createEntrySchema } from './entrySchema';

export function useEntryEditor(initialDate: DateKey) {
  const store = useAppStore();
  const navigation = useNavigation();
  const accessContext = useAccessContext();
  const settings = useStoreState(state => state.settings) ?? INITIAL_SETTINGS;
  const [openedOn] = useState(accessContext.today);
  // A snapshot, so the screen does not change mode while it closes after Save or Delete.
  const [{ date, entry }, setTarget] = useState({
    date: initialDate,
    entry: accessContext.entries[initialDate],
  });
  const [isFinished, setIsFinished] = useState(false);
  const [discardRequest, setDiscardRequest] = useState<{ onDiscard: () => void } | null>(null);

  const baseExpectedMin = entry?.expectedMin ?? getExpectedMin(settings, date);
  const form = useLiveForm(
    createEntrySchema(date, baseExpectedMin),
    createEntryInput(entry, settings),
  );
  const access = getEditorAccess(date, openedOn, accessContext);
  const dateError = access === 'allowed' || isFinished ? undefined : ACCESS_MESSAGES[access];
  const values = dateError === undefined ? form.output : null;

  // usePreventRemove also intercepts the app's own goBack, so closing waits for isFinished.
  usePreventRemove(form.isDirty && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    setDiscardRequest({ onDiscard: () => navigation.dispatch(data.action) });
  });

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const [saveAndClose, isSaving] = useExclusiveAction(async () => {
    Keyboard.dismiss();
    if (values && (await saveEntry(store, values, openedOn))) {
      setIsFinished(true);
    }
  });

  const [deleteAndClose, isDeleting] = useExclusiveAction(async () => {
    if (await deleteEntry(store, date, openedOn)) {
      setIsFinished(true);
    }
  });

  /** A new entry keeps its input on another unlogged date. A logged date opens its entry. */
  function selectDate(nextDate: DateKey) {
    if (nextDate === date) {
      return;
    }
    const isAllowed = getEditorAccess(nextDate, openedOn, accessContext) === 'allowed';
    const nextEntry = isAllowed ? accessContext.entries[nextDate] : undefined;
    function switchEntry() {
      setTarget({ date: nextDate, entry: nextEntry });
      form.reset(createEntryInput(nextEntry, settings));
    }
    if (!entry && !nextEntry) {
      setTarget({ date: nextDate, entry: undefined });
    } else if (form.isDirty) {
      setDiscardRequest({ onDiscard: switchEntry });
    } else {
      switchEntry();
    }
  }

  return {
    date,
    dateError,
    selectDate,
    isExisting: entry !== undefined,
    settings,
    baseExpectedMin,
    form,
    /** Null while the entry cannot be saved. */
    values,
    saveAndClose,
    deleteAndClose,
    isWriting: isSaving || isDeleting || isFinished,
    discardRequest,
    clearDiscardRequest: () => setDiscardRequest(null),
  };
}
