import * as v from 'valibot';
import { HOME_PLACE } from '../data/fixedPlaces';
import { DEFAULT_TIME } from '../fakes/fakeClock';

/** The values of each enumerated option. The first is the default. */
export const OPTION_VALUES = {
  clockFormat: ['24h', '12h'],
  locationPermission: ['granted', 'undetermined', 'denied', 'servicesOff'],
  locationPrecision: ['precise', 'approximate'],
  fixState: ['fresh', 'stale', 'none'],
  networkState: ['online', 'offline'],
  icloudState: [
    'available',
    'unavailable',
    'slow',
    'lateListing',
    'slowDownload',
    'downloadFailure',
    'uploadPending',
    'uploadFailure',
    'storageFull',
    'listFailure',
    'readFailure',
    'writeFailure',
    'deleteFailure',
  ],
  icloudBackups: ['none', 'otherDevice', 'corrupt'],
  storageState: ['available', 'writeFailure', 'readFailure'],
  openState: ['success', 'failure', 'pending'],
  appState: ['active', 'inactive', 'background'],
} as const;

export const DATASET_NAMES = [
  'commuter',
  'empty',
  'large',
  'longNames',
  'corrupt',
  'newerVersion',
] as const;

export type DatasetName = (typeof DATASET_NAMES)[number];

function createEnumSchema<const Values extends readonly [string, ...string[]]>(values: Values) {
  return v.optional(v.picklist(values), values[0]);
}

function createNumberSchema(defaultValue: number) {
  return v.optional(v.pipe(v.string(), v.toNumber()), String(defaultValue));
}

const optionsSchema = v.object({
  currentTime: v.optional(
    v.pipe(
      v.string(),
      // An unescaped "+" in a query string decodes to a space.
      v.transform((text) => text.replace(' ', '+')),
    ),
    DEFAULT_TIME,
  ),
  clockFormat: createEnumSchema(OPTION_VALUES.clockFormat),
  lat: createNumberSchema(HOME_PLACE.lat),
  lon: createNumberSchema(HOME_PLACE.lon),
  accuracyM: createNumberSchema(12),
  locationPermission: createEnumSchema(OPTION_VALUES.locationPermission),
  locationPrecision: createEnumSchema(OPTION_VALUES.locationPrecision),
  fixState: createEnumSchema(OPTION_VALUES.fixState),
  fixDelayMs: createNumberSchema(0),
  networkState: createEnumSchema(OPTION_VALUES.networkState),
  geocoderDelayMs: createNumberSchema(0),
  icloudState: createEnumSchema(OPTION_VALUES.icloudState),
  icloudBackups: createEnumSchema(OPTION_VALUES.icloudBackups),
  storageState: createEnumSchema(OPTION_VALUES.storageState),
  /** Comma-separated URL schemes. */
  missingApps: v.optional(v.string(), ''),
  openState: createEnumSchema(OPTION_VALUES.openState),
  appState: createEnumSchema(OPTION_VALUES.appState),
});

const parametersSchema = v.object({
  ...optionsSchema.entries,
  dataset: v.optional(v.picklist(DATASET_NAMES)),
  initialUrl: v.optional(v.string()),
});

/** The state of the simulated device. It can change while the app runs. */
export type PreviewOptions = v.InferOutput<typeof optionsSchema>;

/** Applied to one launch, then removed from the address. */
export type LaunchParameters = Omit<v.InferOutput<typeof parametersSchema>, keyof PreviewOptions>;

const DEFAULT_OPTIONS: PreviewOptions = v.parse(optionsSchema, {});

export function parseQuery(query: string): PreviewOptions & LaunchParameters {
  const result = v.safeParse(parametersSchema, Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) {
    throw new Error(`Invalid query parameter:\n${v.summarize(result.issues)}`);
  }
  return result.output;
}

/** Omits the options that have their default value. */
export function formatQuery(parameters: Partial<PreviewOptions & LaunchParameters>): string {
  const defaults: Record<string, unknown> = DEFAULT_OPTIONS;
  const entries = Object.entries(parameters)
    .filter(([name, value]) => value !== defaults[name])
    .map(([name, value]) => [name, String(value)]);
  return entries.length === 0 ? '' : `?${new URLSearchParams(entries).toString()}`;
}
