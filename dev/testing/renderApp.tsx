import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { startApp } from '../../src/store/startApp';
import { fakeNativeViews } from '../fakes/fakeNativeViews';
import { advanceTimers } from './startTestApp';

const IPHONE_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, left: 0, right: 0, bottom: 34 },
};

/** Longer than the double-tap interval and than a screen transition. */
const INTERACTION_DURATION_MS = 450;

/** Runs `action`, then pending promises, timers and renders for `durationMs`. */
export async function runAndAdvance(action, durationMs = 0) {
  await act(async () => {
    action();
  });
  await act(() => advanceTimers(durationMs));
}

export function advanceTime(durationMs = 0) {
  return runAndAdvance(() => undefined, durationMs);
}

/** Launches the whole app on `services`, as index.ts does, and returns its store. */
export async function renderApp(services, nativeViews = fakeNativeViews) {
  const store = startApp(services);
  render(
    <SafeAreaProvider initialMetrics={IPHONE_METRICS}>
      <App store={store} services={services} nativeViews={nativeViews} />
    </SafeAreaProvider>,
  );
  await advanceTime();
  await advanceTime(INTERACTION_DURATION_MS);
  return store;
}

export function sendEvent(element, eventName, ...eventArguments) {
  return runAndAdvance(
    () => fireEvent(element, eventName, ...eventArguments),
    INTERACTION_DURATION_MS,
  );
}

/** Finds a control by its label or its text. An exact label wins over text inside another control. */
function getControl(role, name) {
  const controls = screen.getAllByRole(role, { name });
  const labelledControls = controls.filter(({ props }) => props.accessibilityLabel === name);
  return labelledControls.length === 1 ? labelledControls[0] : screen.getByRole(role, { name });
}

export function pressRole(role, name) {
  return sendEvent(getControl(role, name), 'press');
}

export function pressButton(name) {
  return pressRole('button', name);
}

export function openTab(name) {
  return pressRole('tab', name);
}

export function setSwitch(name, value) {
  return sendEvent(screen.getByRole('switch', { name }), 'valueChange', value);
}

export function typeText(label, text) {
  return sendEvent(screen.getByLabelText(label), 'changeText', text);
}

export function performAccessibilityAction(element, actionName) {
  return sendEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export function answerDialog(services, isConfirmed) {
  return runAndAdvance(() => services.dialogs.answer(isConfirmed), INTERACTION_DURATION_MS);
}

/** Sends the app to the background and back, running `whileInBackground` in between. */
export async function reactivateApp(services, whileInBackground = () => undefined) {
  await runAndAdvance(() => services.appLifecycle.setState('background'));
  whileInBackground();
  await runAndAdvance(() => services.appLifecycle.setState('active'), INTERACTION_DURATION_MS);
}
