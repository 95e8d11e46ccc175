import mapValues from 'lodash/mapValues';
import type { Content } from 'tinybase/store';
import { z } from 'zod/v3';
import { LANGUAGES } from '../../domain/languages';
import { BUILT_IN_PRESET_ID } from '../../domain/presets';
import { REGION_IDS } from '../../domain/regions';
import { SKILL_LEVELS } from '../../domain/terrain';
import { DISTANCE_UNITS, SNOW_UNITS, TEMPERATURE_UNITS } from '../../domain/units';
import { DEFAULT_USER_DATA, type UserData } from '../../domain/userData';
import { MAX_WEIGHT } from '../../domain/weights';

/** A change to `tablesSchema` needs a new version, a migration and new fixtures. */
const USER_FORMAT_VERSION = 1;

const weightSchema = z.number().int().min(0).max(MAX_WEIGHT);
const weightsSchema = z.object({
  snow: weightSchema,
  weather: weightSchema,
  price: weightSchema,
  lodging: weightSchema,
  distance: weightSchema,
});

// TinyBase drops a string cell that starts with U+FFFD, so user text is stored inside an object.
const userTextSchema = z.object({ text: z.string() });
const idTableSchema = z.record(z.string(), z.object({ addedAt: z.string() })).optional();

const tablesSchema = z.object({
  preferences: z.object({
    settings: z.object({
      regionId: z.enum(REGION_IDS),
      activePresetId: z.string(),
      isLocationEnabled: z.boolean(),
      language: z.enum(['auto', ...LANGUAGES]),
      currency: z.string(),
      distanceUnit: z.enum(['auto', ...DISTANCE_UNITS]),
      snowUnit: z.enum(['auto', ...SNOW_UNITS]),
      temperatureUnit: z.enum(['auto', ...TEMPERATURE_UNITS]),
    }),
    weights: weightsSchema,
    filters: z.object({
      passesOnly: z.boolean(),
      favouritesOnly: z.boolean(),
      areaIds: z.array(z.string()),
      minPisteKm: z.number().nullable(),
      minSummitElevM: z.number().nullable(),
      skillLevel: z.enum(SKILL_LEVELS).nullable(),
      travelLimitKm: z.number().nullable(),
      includesSmallHills: z.boolean(),
    }),
    party: z.object({ skierCount: z.number().int().min(1), roomCount: z.number().int().min(1) }),
    trip: z
      .object({
        from: z.string().date(),
        to: z.string().date(),
        nightCount: z.number().int().min(0),
      })
      .optional(),
    startTown: z.object({ name: z.string(), lat: z.number(), lon: z.number() }).optional(),
  }),
  presets: z.record(
    z.string(),
    z.object({ name: userTextSchema.optional(), weights: weightsSchema }),
  ),
  heldPasses: idTableSchema,
  favourites: idTableSchema,
  shortlist: idTableSchema,
  notes: z.record(z.string(), z.object({ body: userTextSchema, updatedAt: z.string() })).optional(),
});

const contentSchema = z.tuple([z.unknown(), z.object({ formatVersion: z.number().int() })]);

export type UserDataResult =
  { kind: 'read'; user: UserData } | { kind: 'malformed' } | { kind: 'unknownVersion' };

export function createInitialContent(): Content {
  const { settings, weights, filters, party } = DEFAULT_USER_DATA;
  const tables = {
    preferences: { settings, weights, filters, party },
    presets: { [BUILT_IN_PRESET_ID]: { weights } },
  } satisfies z.infer<typeof tablesSchema>;
  return [tables, { formatVersion: USER_FORMAT_VERSION }];
}

/** `content` is the `[tables, values]` pair of the TinyBase user store. */
export function readUserData(content: unknown): UserDataResult {
  const envelope = contentSchema.safeParse(content);
  if (!envelope.success) return { kind: 'malformed' };
  const [rawTables, { formatVersion }] = envelope.data;
  if (formatVersion !== USER_FORMAT_VERSION) return { kind: 'unknownVersion' };
  const tables = tablesSchema.safeParse(rawTables);
  if (!tables.success) return { kind: 'malformed' };

  const { preferences, presets, heldPasses, favourites, shortlist, notes } = tables.data;
  const user: UserData = {
    ...preferences,
    trip: preferences.trip ?? null,
    startTown: preferences.startTown ?? null,
    presets: Object.entries(presets).map(([id, { name, weights }]) => ({
      id,
      name: name?.text ?? null,
      weights,
    })),
    heldPassIds: Object.keys(heldPasses ?? {}),
    favouriteIds: Object.keys(favourites ?? {}),
    shortlistIds: Object.keys(shortlist ?? {}),
    notes: mapValues(notes ?? {}, (note) => note.body.text),
  };
  return { kind: 'read', user };
}
