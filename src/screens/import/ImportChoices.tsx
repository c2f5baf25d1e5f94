import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { formatWorkHours } from '../../components/entryText';
import { StartingBalanceRow } from '../../components/settings/StartingBalanceRow';
import { FREE_WINDOW_DAY_COUNT } from '../../domain/access';
import { formatCount } from '../../domain/countFormat';
import { abbreviateName, formatShortDate, WEEKDAY_NAMES } from '../../domain/dateFormat';
import { formatBalance, formatDuration } from '../../domain/duration';
import { getDefaultHours, getFullDayMin, type SettingsValues } from '../../domain/settings';
import { useStoreState } from '../../hooks/useAppStore';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RadioCards } from '../../ui/RadioCards';
import { Section } from '../../ui/Section';
import type { ImportPreview } from './useImportPreview';

const LISTED_DATE_COUNT = 3;

function formatSchedule(settings: SettingsValues, uses24HourClock: boolean): string {
  const workdays = WEEKDAY_NAMES.filter((_, index) => settings.workdays.includes(index + 1)).map(
    abbreviateName,
  );
  const expectation =
    workdays.length > 0
      ? `${formatDuration(getFullDayMin(settings))} on ${workdays.join(', ')}`
      : 'No workdays';
  return `${formatWorkHours(getDefaultHours(settings), uses24HourClock)}\n${expectation}`;
}

export function SettingsChoice({
  preview,
  hasFileSettings,
}: {
  preview: ImportPreview;
  hasFileSettings: boolean;
}) {
  const uses24HourClock = useStoreState(state => state.uses24HourClock);
  const { settings, settingsConflict } = preview;
  const describeSettings = (prefix: string, values: SettingsValues) => ({
    title: `${prefix} ${formatBalance(values.startingBalanceMin)}`,
    detail: formatSchedule(values, uses24HourClock),
  });

  if (settingsConflict) {
    return (
      <RadioCards
        title="Which starting balance and settings?"
        options={[
          {
            value: 'phone',
            glyph: Smartphone,
            ...describeSettings('This phone:', settingsConflict.phone),
          },
          {
            value: 'file',
            glyph: FileText,
            ...describeSettings('The file:', settingsConflict.file),
          },
        ]}
        value={preview.settingsSource}
        onChange={preview.setSettingsSource}
      />
    );
  }
  if (!settings) {
    return null;
  }
  return (
    <Section title={hasFileSettings ? 'Settings in this file' : 'Not in this file'}>
      <ListCard>
        {hasFileSettings ? (
          <ListRow glyph={FileText} {...describeSettings('Starting balance', settings)} />
        ) : (
          <StartingBalanceRow
            balanceMin={settings.startingBalanceMin}
            onSave={preview.setStartingBalanceMin}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function ConflictChoice({ preview }: { preview: ImportPreview }) {
  const { differingDays, lockedCount } = preview.plan;
  if (differingDays.length === 0) {
    return null;
  }
  const listedDates = differingDays
    .slice(0, LISTED_DATE_COUNT)
    .map(day => formatShortDate(day.values.date));
  const otherCount = differingDays.length - listedDates.length;
  const dateList =
    listedDates.join(', ') + (otherCount > 0 ? ` and ${formatCount(otherCount, 'other day')}` : '');
  return (
    <>
      <RadioCards
        title="For days that differ"
        options={[
          {
            value: 'phone',
            glyph: Smartphone,
            title: 'Keep this phone’s',
            detail: 'Only new days are added',
          },
          {
            value: 'file',
            glyph: FileText,
            title: 'Take the file’s',
            detail: `Replaces ${dateList}`,
          },
        ]}
        value={preview.conflictSource}
        onChange={preview.setConflictSource}
      />
      {preview.needsPro && (
        <Notice
          message={`Replacing ${formatCount(lockedCount, 'day')} from before the last ${FREE_WINDOW_DAY_COUNT} needs Pro. Keeping this phone’s is free.`}
        />
      )}
    </>
  );
}
