import { buildCommand, buildConfiguration, buildScene } from '../../../dev/testing/builders';
import { getFingerprint } from './getFingerprint';

const commands = [buildCommand(), buildCommand()];
const scene = buildScene({ commandId: commands[0].id });

function getFingerprintWith(overrides) {
  return getFingerprint(buildConfiguration({ commands, scenes: [scene], ...overrides }));
}

test.each([
  ['an edited field', { scenes: [{ ...scene, weekdays: [1] }] }],
  ['a deleted record', { commands: [commands[0]] }],
  ['the default command', { settings: { defaultCommandId: commands[0].id } }],
  ['the location card setting', { settings: { showLocationCard: false } }],
])('changes with %s', (_description, overrides) => {
  expect(getFingerprintWith(overrides)).not.toBe(getFingerprintWith({}));
});

test.each([
  ['the order of records', { commands: commands.toReversed() }],
  ['the order of keys', { scenes: [Object.fromEntries(Object.entries(scene).reverse())] }],
  ['lastBackupAt', { settings: { lastBackupAt: scene.createdAt } }],
  ['lastRoute', { settings: { lastRoute: { at: scene.createdAt, reason: 'none' } } }],
])('ignores %s', (_description, overrides) => {
  expect(getFingerprintWith(overrides)).toBe(getFingerprintWith({}));
});
