import * as v from 'valibot';
import { ALL_WEEKDAYS } from './defaults';
import {
  booleanSchema,
  colorSchema,
  commandUrlSchema,
  createIntegerSchema,
  createNumberSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './fieldSchemas';
import {
  MAX_ADDRESS_LENGTH,
  MAX_ICON_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_PRIORITY,
  MAX_RADIUS_M,
  MAX_TITLE_LENGTH,
  MIN_RADIUS_M,
  MINUTES_PER_DAY,
} from './limits';
import type { Command, CommandDraft, Place, PlaceDraft, Scene, SceneDraft } from './types';

// A draft schema validates a form. A record schema validates a backup with the same field rules.

type Schema<Output> = v.GenericSchema<unknown, Output>;

const MISSING_FIELD_MESSAGE = 'This is required.';

const commandEntries = {
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title.'),
  url: commandUrlSchema,
  icon: v.nullish(createTextSchema(MAX_ICON_LENGTH), ''),
  color: colorSchema,
  pinned: booleanSchema,
};

export const commandDraftSchema: Schema<CommandDraft> = v.object(
  commandEntries,
  MISSING_FIELD_MESSAGE,
);

export const commandSchema: Schema<Command> = v.object(
  {
    id: idSchema,
    ...commandEntries,
    homeOrder: v.pipe(v.number('Use a whole number.'), v.safeInteger('Use a whole number.')),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  },
  MISSING_FIELD_MESSAGE,
);

const placeEntries = {
  name: createRequiredTextSchema(MAX_PLACE_NAME_LENGTH, 'Enter a name.'),
  address: v.nullish(
    v.pipe(
      createTextSchema(MAX_ADDRESS_LENGTH),
      v.transform((address) => address || null),
    ),
    null,
  ),
  lat: createNumberSchema(-90, 90, 'Use a latitude from -90 to 90.'),
  lon: createNumberSchema(-180, 180, 'Use a longitude from -180 to 180.'),
};

export const placeDraftSchema: Schema<PlaceDraft> = v.object(placeEntries, MISSING_FIELD_MESSAGE);

/** Reads null as an absent field. */
function createOptionalSchema<Output>(schema: Schema<Output>) {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );
}

export const placeSchema: Schema<Place> = v.object(
  {
    id: idSchema,
    ...placeEntries,
    createdAt: timestampSchema,
    updatedAt: createOptionalSchema(timestampSchema),
  },
  MISSING_FIELD_MESSAGE,
);

const minuteSchema = v.nullish(createIntegerSchema(0, MINUTES_PER_DAY - 1), null);

const sceneEntries = {
  name: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a name.'),
  commandId: v.nullish(idSchema, null),
  weekdays: v.pipe(
    v.array(createIntegerSchema(1, 7), 'Use a list of days from 1 to 7.'),
    v.transform((weekdays) => ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday))),
  ),
  startMinute: minuteSchema,
  endMinute: minuteSchema,
  placeId: v.nullish(idSchema, null),
  radiusM: createIntegerSchema(
    MIN_RADIUS_M,
    MAX_RADIUS_M,
    `Use a radius from ${MIN_RADIUS_M} to ${MAX_RADIUS_M} m.`,
  ),
  priority: createIntegerSchema(0, MAX_PRIORITY),
  enabled: booleanSchema,
};

type TimeWindow = Pick<Scene, 'startMinute' | 'endMinute'>;

/** Adds the rules that relate `startMinute` to `endMinute`. Their issues belong to `endMinute`. */
function addTimeWindowRules<Output extends TimeWindow>(schema: Schema<Output>): Schema<Output> {
  return v.pipe(
    schema,
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) {
        return;
      }
      const input: TimeWindow = dataset.value;
      const { startMinute, endMinute } = input;
      const path: [v.UnknownPathItem] = [
        { type: 'unknown', origin: 'value', input, key: 'endMinute', value: endMinute },
      ];
      if ((startMinute === null) !== (endMinute === null)) {
        addIssue({ message: 'Set both the start and the end, or neither.', path });
      } else if (startMinute !== null && startMinute === endMinute) {
        addIssue({ message: 'Choose an end that differs from the start.', path });
      }
    }),
  );
}

export const sceneDraftSchema: Schema<SceneDraft> = addTimeWindowRules(
  v.object(
    {
      ...sceneEntries,
      commandId: v.pipe(
        sceneEntries.commandId,
        v.check((commandId) => commandId !== null, 'Choose what this scene opens.'),
      ),
    },
    MISSING_FIELD_MESSAGE,
  ),
);

const DANGLING_REFERENCES_MESSAGE = 'Use a list of "command" and "place".';

export const sceneSchema: Schema<Scene> = addTimeWindowRules(
  v.object(
    {
      id: idSchema,
      ...sceneEntries,
      danglingReferences: createOptionalSchema(
        v.array(
          v.picklist(['command', 'place'], DANGLING_REFERENCES_MESSAGE),
          DANGLING_REFERENCES_MESSAGE,
        ),
      ),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    },
    MISSING_FIELD_MESSAGE,
  ),
);
