import { COMMAND_COLORS } from '../../src/constants/theme';
import { ALL_WEEKDAYS, EMPTY_CONFIGURATION } from '../../src/domain/model/defaults';
import { MAX_PRIORITY, MAX_RECORD_COUNT, MINUTES_PER_DAY } from '../../src/domain/model/limits';
import type { Command, Configuration, Place, Scene } from '../../src/domain/model/types';
import { createRandom } from './createRandom';

type Random = () => number;

const PINNED_COUNT = 36;
const FIRST_CREATED_AT_MS = Date.parse('2027-01-04T18:00:00.000Z');
const LONDON = { lat: 51.5246, lon: -0.1003 };

// With the 4-digit suffix, the longest title and the longest scene name have 40 characters.
const APPS = [
  { title: 'Citymapper', url: 'citymapper://', icon: '🚇' },
  { title: 'Mail', url: 'mailto:', icon: '✉️' },
  { title: 'Slack', url: 'slack://open', icon: '💬' },
  { title: 'Spotify', url: 'spotify://', icon: '🎧' },
  { title: 'Notion', url: 'notion://', icon: '' },
  { title: '上班打卡', url: 'shortcuts://run-shortcut?name=上班 打卡', icon: '' },
  { title: 'Departures from Highbury, Islington', url: 'https://example.com/rail', icon: '🚆' },
];
const PLACE_NAMES = [
  'Station',
  'Café',
  'Library',
  '公司',
  'The covered market behind the town hall',
];
const STREETS = ['Alder Square', 'Foundry Avenue', 'Mill Road', 'Kiln Lane'];
const SCENE_NAMES = [
  'Commute',
  'Lunch',
  'Workout',
  '早高峰通勤',
  'Walk to the station by the old park',
];
const WEEKDAY_SETS = [[], [1, 2, 3, 4, 5], [6, 7], [1, 3, 5], ...ALL_WEEKDAYS.map((day) => [day])];
const RADII_M = [50, 150, 200, 300, 1000, 5000];

function pickInteger(random: Random, count: number): number {
  return Math.floor(random() * count);
}

function pickItem<Item>(random: Random, items: Item[]): Item {
  return items[pickInteger(random, items.length)] as Item;
}

function formatName(baseName: string, index: number): string {
  return `${baseName} ${String(index + 1).padStart(4, '0')}`;
}

function createGeneratedFields(idPrefix: string, index: number) {
  const createdAt = new Date(FIRST_CREATED_AT_MS + index * 1000).toISOString();
  const id = `${idPrefix}1000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
  return { id, createdAt, updatedAt: createdAt };
}

function createCommand(random: Random, index: number): Command {
  const app = pickItem(random, APPS);
  return {
    ...createGeneratedFields('c', index),
    ...app,
    title: formatName(app.title, index),
    color: pickItem(random, Object.values(COMMAND_COLORS)),
    pinned: index < PINNED_COUNT,
    homeOrder: index,
  };
}

function createPlace(random: Random, index: number): Place {
  return {
    ...createGeneratedFields('a', index),
    name: formatName(pickItem(random, PLACE_NAMES), index),
    address: random() < 0.1 ? null : `${index + 1} ${pickItem(random, STREETS)}, London`,
    lat: Number((LONDON.lat + (random() - 0.5) * 0.16).toFixed(5)),
    lon: Number((LONDON.lon + (random() - 0.5) * 0.26).toFixed(5)),
  };
}

function createScene(random: Random, index: number, commands: Command[], places: Place[]): Scene {
  const isAnyTime = random() < 0.1;
  const startMinute = pickInteger(random, 96) * 15;
  const durationMinutes = (1 + pickInteger(random, 12)) * 30;
  return {
    ...createGeneratedFields('5', index),
    name: formatName(pickItem(random, SCENE_NAMES), index),
    commandId: pickItem(random, commands).id,
    weekdays: [...pickItem(random, WEEKDAY_SETS)],
    startMinute: isAnyTime ? null : startMinute,
    endMinute: isAnyTime ? null : (startMinute + durationMinutes) % MINUTES_PER_DAY,
    placeId: random() < 0.5 ? pickItem(random, places).id : null,
    radiusM: pickItem(random, RADII_M),
    priority: pickInteger(random, MAX_PRIORITY + 1),
    enabled: random() < 0.9,
  };
}

/** Returns `recordCount` records per collection. Ids depend on the index only, not on `seed`. */
export function createLargeConfiguration(recordCount = MAX_RECORD_COUNT, seed = 1): Configuration {
  const random = createRandom(seed);
  const indexes = Array.from({ length: recordCount }, (_, index) => index);
  const commands = indexes.map((index) => createCommand(random, index));
  const places = indexes.map((index) => createPlace(random, index));
  const scenes = indexes.map((index) => createScene(random, index, commands, places));
  const settings = { ...EMPTY_CONFIGURATION.settings, defaultCommandId: commands[0]?.id ?? null };
  return { commands, places, scenes, settings };
}
