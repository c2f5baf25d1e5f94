import { addDays } from '../../src/domain/dateKey';
import { systemClock } from '../../src/services/systemClock';
import { BILLING_MODES, type BillingMode } from '../billing.fake';
import { createSampleEntries, SAMPLE_SETTINGS } from '../sampleData';

function loadSampleYear() {
  const entries = createSampleEntries(250, addDays(systemClock.getToday(), -1));
  localStorage.setItem('settings', JSON.stringify(SAMPLE_SETTINGS));
  localStorage.setItem('entries', JSON.stringify(entries));
  location.reload();
}

function resetPreview() {
  localStorage.clear();
  location.assign(location.pathname);
}

function reloadWithParameter(name: string, value: string) {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  location.assign(url);
}

interface ControlPanelProps {
  billingMode: BillingMode | undefined;
  uses24HourClock: boolean;
}

export function ControlPanel({ billingMode, uses24HourClock }: ControlPanelProps) {
  return (
    <>
      <h2>Preview</h2>
      <button onClick={loadSampleYear}>Load a sample year</button>
      <button onClick={resetPreview}>Reset</button>
      <label>
        Billing
        <select
          value={billingMode ?? ''}
          onChange={event => reloadWithParameter('billing', event.target.value)}
        >
          <option value="">normal</option>
          {BILLING_MODES.map(mode => (
            <option key={mode}>{mode}</option>
          ))}
        </select>
      </label>
      <label>
        Clock
        <select
          value={uses24HourClock ? '24' : '12'}
          onChange={event => reloadWithParameter('clock', event.target.value)}
        >
          <option value="24">24-hour</option>
          <option value="12">12-hour</option>
        </select>
      </label>
    </>
  );
}
