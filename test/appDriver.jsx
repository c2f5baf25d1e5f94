import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Platform, TextInput, View } from 'react-native';
import { App } from '../src/App';
import { parseClockTime } from '../src/domain/clockTime';
import { createTestDevice } from './testDevice';

function createPicker(parseText) {
  return function Picker({ label, children, onChange }) {
    return (
      <View>
        {children}
        <TextInput aria-label={label} onChangeText={text => onChange(parseText(text))} />
      </View>
    );
  };
}

const pickers = { TimePicker: createPicker(parseClockTime), DatePicker: createPicker(String) };

export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchOnDevice(device) {
  render(<App services={{ ...device.services, pickers }} />);
  await advanceTime();
  return device;
}

/** Renders the whole app on a new test device, and returns that device. */
export function renderApp(deviceOptions) {
  return launchOnDevice(createTestDevice(deviceOptions));
}

export async function resumeApp(device) {
  act(() => device.setActive(true));
  await advanceTime();
}

/** Searches the open dialog or sheet if there is one, since it blocks everything else. */
export function getControl(name, role = 'button') {
  const modal = screen.queryByTestId('modal');
  return (modal ? within(modal) : screen).getByRole(role, { name });
}

export async function pressControl(name, role) {
  fireEvent.press(getControl(name, role));
  await advanceTime();
}

export function openTab(name) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

/** Like renderApp, then opens the tab `name`. */
export async function renderTab(name, deviceOptions) {
  const device = await renderApp(deviceOptions);
  await openTab(name);
  return device;
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function fillHours(start, end, breakText) {
  await fillField('Start', start);
  await fillField('End', end);
  await fillField('Break in minutes', breakText);
}

/** Also readable while another screen covers Today. */
export function getBalance() {
  return screen.getByTestId('flex-balance', { includeHiddenElements: true });
}

export async function openExport() {
  await openTab('Settings');
  await pressControl(/^Export data/);
}

export async function importText(device, text) {
  device.files.pickTextFile.mockResolvedValue({ status: 'picked', name: 'backup', text });
  await openTab('Settings');
  await pressControl(/^Import backup/);
  await pressControl('Choose file');
}
