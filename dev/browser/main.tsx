import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import type { AppServices } from '../../src/services/AppServices';
import { systemClock } from '../../src/services/systemClock';
import { systemLifecycle } from '../../src/services/systemLifecycle';
import { BILLING_MODES, createFakeBilling } from '../billing.fake';
import { browserFiles } from './browserFiles';
import { browserPickers } from './browserPickers';
import { browserStorage } from './browserStorage';
import { ControlPanel } from './ControlPanel';

const parameters = new URLSearchParams(location.search);
const billingMode = BILLING_MODES.find(mode => mode === parameters.get('billing'));
const uses24HourClock = parameters.get('clock') !== '12';

const billing = createFakeBilling(browserStorage);
if (billingMode) {
  await billing.setMode(billingMode);
}

const services: AppServices = {
  storage: browserStorage,
  billing,
  files: browserFiles,
  pickers: browserPickers,
  clock: systemClock,
  lifecycle: systemLifecycle,
  uses24HourClock: () => uses24HourClock,
  // A browser has neither haptics nor a splash screen.
  playSaveHaptic: () => undefined,
  hideSplash: () => Promise.resolve(),
};

createRoot(document.getElementById('app') as HTMLElement).render(<App services={services} />);
createRoot(document.getElementById('panel') as HTMLElement).render(
  <ControlPanel billingMode={billingMode} uses24HourClock={uses24HourClock} />,
);
