import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createEnvironment } from './environment';

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs pending promises and the next few frames. */
export async function flushUpdates() {
  await advanceTime(0);
  await advanceTime(50);
}

export async function renderApp(services) {
  render(<App services={services} />);
  await flushUpdates();
}

export async function launchApp(options?) {
  const environment = await createEnvironment(options);
  await renderApp(environment.services);
  return environment;
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Launches the app and presses the button `name` on Today. */
export async function openScreen(name, options?) {
  const environment = await launchApp(options);
  await pressControl(name);
  return environment;
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function emitEvent(emitter, payload?) {
  await act(async () => emitter.emit(payload));
  await flushUpdates();
}

export async function emitLayout(element, width, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  await flushUpdates();
}

export async function goToDate(date) {
  await pressControl('Go to date');
  await enterText('Picker', date);
}

export async function openProfileList() {
  await pressControl(/^Switch profile/);
  await pressControl('Manage profiles');
}

export async function fillProfile(name, birthDate) {
  const [year, month, day] = birthDate.split('-');
  await enterText('Name', name);
  await enterText('Day', day);
  await enterText('Month', month);
  await enterText('Year', year);
}

export async function addProfile(name, birthDate) {
  await pressControl('Add profile');
  await fillProfile(name, birthDate);
  await pressControl('Save');
}

/** Starts on the profile list. */
export async function deleteProfile(name) {
  await pressControl(`Edit ${name}`);
  await pressControl('Delete profile');
  await pressControl('Delete');
}

/** Starts on the location screen. */
export async function saveCoordinates(latitude, longitude) {
  await pressControl('Coordinates', 'tab');
  await enterText('Latitude', latitude);
  await enterText('Longitude', longitude);
  await pressControl('Save');
}

function listSpokenParts(node) {
  if (typeof node === 'string') return [node];
  if (node.props['aria-hidden']) return [];
  return node.props['aria-label']
    ? [node.props['aria-label']]
    : node.children.flatMap(listSpokenParts);
}

/** What a screen reader announces for each button: its label, or else its content. */
export function listButtonNames() {
  return screen.getAllByRole('button').map((button) => listSpokenParts(button).join(', '));
}
