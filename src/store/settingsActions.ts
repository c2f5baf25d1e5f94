import { createSettings, INITIAL_SETTINGS, type SettingsUpdate } from '../domain/settings';
import type { AppStore } from './appStore';
import { getTimestamp } from './deviceActions';
import { runWriteTask, writeSettings } from './persistence';

/** `update` receives the settings that are stored when its turn comes, so no change is lost. */
export function updateSettings(store: AppStore, update: SettingsUpdate): Promise<boolean> {
  return runWriteTask(store, () => {
    const { settings } = store.getState();
    const values = update(settings ?? INITIAL_SETTINGS);
    return writeSettings(store, createSettings(values, settings?.createdAt ?? getTimestamp(store)));
  });
}
