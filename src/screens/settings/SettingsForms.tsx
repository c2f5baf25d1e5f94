import { useState, type ReactNode } from 'react';
import { formatWorkHours } from '../../components/entryText';
import { HoursCard } from '../../components/forms/HoursCard';
import type { SaveSetting } from '../../components/settings/SettingSheet';
import { StartingBalanceRow } from '../../components/settings/StartingBalanceRow';
import { useDefaultHoursForm, useSettingsDraft } from '../../components/settings/useSettingsDraft';
import { WorkdaysSection } from '../../components/settings/WorkdaysSection';
import {
  getDefaultHours,
  toggleWorkday,
  type SettingsUpdate,
  type SettingsValues,
} from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore, useStoreState } from '../../hooks/useAppStore';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { updateSettings } from '../../store/settingsActions';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { ExpectedTimeRow } from './ExpectedTimeRow';

interface SettingsSectionsProps {
  settings: SettingsValues;
  onUpdate: SaveSetting<SettingsUpdate>;
  hoursContent: ReactNode;
  submitButton?: ReactNode;
}

function SettingsSections({
  settings,
  onUpdate,
  hoursContent,
  submitButton,
}: SettingsSectionsProps) {
  return (
    <>
      <Section title="Default hours">{hoursContent}</Section>
      <WorkdaysSection
        workdays={settings.workdays}
        onToggle={weekday => onUpdate(current => toggleWorkday(current, weekday))}
      />
      {submitButton}
      <Section title="Balance">
        <ListCard>
          <ExpectedTimeRow
            settings={settings}
            onSave={expectedMinOverride =>
              onUpdate(current => ({ ...current, expectedMinOverride }))
            }
          />
          <StartingBalanceRow
            balanceMin={settings.startingBalanceMin}
            onSave={startingBalanceMin => onUpdate(current => ({ ...current, startingBalanceMin }))}
          />
        </ListCard>
      </Section>
    </>
  );
}

/** Stores nothing until the user confirms. */
export function FirstRunForm() {
  const store = useAppStore();
  const { openTab } = useAppNavigation();
  const draft = useSettingsDraft();
  const [saveDraft, isSaving] = useExclusiveAction(async () => {
    if (await updateSettings(store, () => draft.settings)) {
      openTab('Today');
    }
  });
  return (
    <SettingsSections
      settings={draft.settings}
      onUpdate={draft.updateSettings}
      hoursContent={<HoursCard {...draft.hoursForm.cardProps} />}
      submitButton={
        <Button
          label="Save default hours"
          isDisabled={!draft.hoursForm.isValid}
          isBusy={isSaving}
          onPress={saveDraft}
        />
      }
    />
  );
}

/** Stores each valid change at once. */
export function StoredSettingsForm({ settings }: { settings: SettingsValues }) {
  const store = useAppStore();
  const uses24HourClock = useStoreState(state => state.uses24HourClock);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const { isValid, cardProps } = useDefaultHoursForm(settings, async update =>
    setHasWriteFailed(!(await updateSettings(store, update))),
  );
  const storedHours = formatWorkHours(getDefaultHours(settings), uses24HourClock);
  return (
    <SettingsSections
      settings={settings}
      onUpdate={update => updateSettings(store, update)}
      hoursContent={
        <>
          <HoursCard {...cardProps} />
          {(hasWriteFailed || !isValid) && (
            <Notice message={`Not saved. Your default day is still ${storedHours}.`} />
          )}
          {hasWriteFailed && isValid && (
            <Button
              label="Try again"
              variant="tinted"
              onPress={() => cardProps.onChange(cardProps.hours)}
            />
          )}
        </>
      }
    />
  );
}
