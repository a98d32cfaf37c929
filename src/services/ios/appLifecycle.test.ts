import { emitAppState } from '../../../dev/testing/ios/systemEvents';
import { appLifecycle } from './appLifecycle';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('reads the system state %s as %s', (systemState, expectedState) => {
  emitAppState(systemState);

  expect(appLifecycle.getState()).toBe(expectedState);
});

test('reports changes until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribe(listener);

  emitAppState('background');
  unsubscribe();
  emitAppState('active');

  expect(listener.mock.calls).toEqual([['background']]);
});
