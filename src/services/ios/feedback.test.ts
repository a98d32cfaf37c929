import { Alert } from 'react-native';
import { registerNativeModule } from '../../../dev/testing/ios/nativeModules';

const clipboardModule = registerNativeModule('RNCClipboard', { setString: jest.fn() });
const hapticsModule = registerNativeModule('RNHapticFeedback', { trigger: jest.fn() });
const { clipboard, dialogs, haptics } = require('./feedback');

const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

function getButton(label) {
  return alertSpy.mock.lastCall[2].find(({ text }) => text === label);
}

describe('dialogs', () => {
  test('resolves an alert when the user taps OK', async () => {
    const alert = dialogs.alert({ title: 'Saved' });

    getButton('OK').onPress();

    await expect(alert).resolves.toBeUndefined();
  });

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a tap on %s as %s', async (label, expectedAnswer) => {
    const answer = dialogs.confirm({ title: 'Delete scene?', confirmLabel: 'Delete' });

    getButton(label).onPress();

    expect(await answer).toBe(expectedAnswer);
  });

  test('styles a destructive confirmation and its own cancel label', () => {
    dialogs.confirm({
      title: 'Discard changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });

    expect(getButton('Discard').style).toBe('destructive');
    expect(getButton('Keep editing').style).toBe('cancel');
  });
});

test('copies text to the system clipboard', () => {
  clipboard.setText('cuehop://route');

  expect(clipboardModule.setString).toHaveBeenCalledWith('cuehop://route');
});

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays the %s haptic as %s', (type, expectedType) => {
  haptics.play(type);

  expect(hapticsModule.trigger).toHaveBeenLastCalledWith(expectedType, expect.anything());
});
