import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { getDateAccess, suggestMissedDate } from '../domain/access';
import type { DateKey } from '../domain/dateKey';
import { INITIAL_SETTINGS } from '../domain/settings';
import { refreshDeviceState } from '../store/deviceActions';
import { selectAccessContext, selectIsPro, selectNeedsRecovery } from '../store/selectors';
import { dismissToast } from '../store/toastActions';
import { useAppStore } from './useAppStore';

/** Every way into a modal goes through these functions, which apply the gates. */
export function useAppNavigation() {
  const navigation = useNavigation();
  const store = useAppStore();

  return useMemo(() => {
    function openTab(screen: 'Today' | 'Settings') {
      navigation.navigate('Tabs', { screen }, { pop: true });
    }

    function openModal(name: 'Upgrade' | 'Export' | 'Import') {
      dismissToast(store);
      navigation.navigate(name);
    }

    /** `requestedDate` defaults to today. */
    function openEditor(requestedDate?: DateKey, isAdding = false) {
      refreshDeviceState(store);
      const state = store.getState();
      const date = requestedDate ?? state.today;
      const access = getDateAccess(date, selectAccessContext(state));
      if (selectNeedsRecovery(state)) {
        openTab('Today');
      } else if (!state.settings) {
        openTab('Settings');
      } else if (access === 'pro-required') {
        openModal('Upgrade');
      } else if (access === 'allowed') {
        // Also withdraws Undo, which would change the day under the open editor.
        dismissToast(store);
        navigation.navigate('EntryEditor', { date, isAdding: isAdding || !state.entries[date] });
      }
    }

    function openEditorForMissedDate() {
      refreshDeviceState(store);
      const { entries, settings, today } = store.getState();
      openEditor(suggestMissedDate(entries, settings ?? INITIAL_SETTINGS, today), true);
    }

    return {
      openTab,
      openEditor,
      openEditorForMissedDate,
      openUpgrade: () => openModal('Upgrade'),
      openImport: () => openModal('Import'),
      openExport: () => openModal(selectIsPro(store.getState()) ? 'Export' : 'Upgrade'),
    };
  }, [navigation, store]);
}
