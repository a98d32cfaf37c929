import { createId } from './createId';

// The library is a C++ implementation of Node's crypto API.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

// Hermes has no global crypto.
delete globalThis.crypto;

test('returns a lower-case version 4 UUID', () => {
  expect(createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test('returns a new id at each call', () => {
  expect(createId()).not.toBe(createId());
});
