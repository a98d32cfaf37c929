import { EMPTY_CONFIGURATION, NEW_SCENE_DRAFT } from '../../src/domain/model/defaults';

const CREATED_AT = '2027-01-04T18:00:00.000Z';
let idCount = 0;

/** Returns a valid UUID that sorts after every earlier one. */
export function buildId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildCommand(overrides = {}) {
  return {
    id: buildId(),
    title: 'Mail',
    url: 'mailto:',
    icon: '✉️',
    color: '#2f7cf6',
    pinned: true,
    homeOrder: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPlace(overrides = {}) {
  return {
    id: buildId(),
    name: 'Home',
    address: '14 Alder Square, Islington, London',
    lat: 51.54392,
    lon: -0.10071,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Matches every day, at any time, anywhere. Pass the `commandId` of a command that exists. */
export function buildScene(overrides = {}) {
  return {
    id: buildId(),
    ...NEW_SCENE_DRAFT,
    name: 'Scene',
    commandId: buildId(),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildConfiguration({ settings = {}, ...collections } = {}) {
  return {
    ...EMPTY_CONFIGURATION,
    ...collections,
    settings: { ...EMPTY_CONFIGURATION.settings, ...settings },
  };
}

/** A fix at the position of `buildPlace()`. */
export function buildFix(overrides = {}) {
  return { lat: 51.54392, lon: -0.10071, accuracyM: 12, timestamp: 0, ...overrides };
}
