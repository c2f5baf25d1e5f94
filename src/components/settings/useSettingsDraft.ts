import { useState } from 'react';
import {
  applyDefaultHours,
  getDefaultHours,
  INITIAL_SETTINGS,
  type SettingsUpdate,
  type SettingsValues,
} from '../../domain/settings';
import { useLiveForm } from '../../hooks/useLiveForm';
import { createHoursInput, hoursSchema, type HoursInput } from '../forms/schemas';

/** The state of a HoursCard that edits the default hours. `onUpdate` gets valid changes only. */
export function useDefaultHoursForm(
  settings: SettingsValues,
  onUpdate: (update: SettingsUpdate) => void,
) {
  const form = useLiveForm(hoursSchema, { hours: createHoursInput(getDefaultHours(settings)) });

  function changeHours(input: HoursInput) {
    const hours = form.setField('hours', input);
    if (hours) {
      onUpdate(current => applyDefaultHours(current, hours));
    }
  }

  return {
    isValid: form.output !== null,
    cardProps: { hours: form.values.hours, errors: form.errors, onChange: changeHours },
  };
}

/** Settings that are not stored yet: on the first run, and before a CSV import. */
export function useSettingsDraft() {
  const [settings, updateSettings] = useState(INITIAL_SETTINGS);
  return { settings, updateSettings, hoursForm: useDefaultHoursForm(settings, updateSettings) };
}
