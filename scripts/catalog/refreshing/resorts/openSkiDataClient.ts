import { Readable } from 'node:stream';
import { LiftType, RunDifficulty, SkiAreaActivity, SourceType, Status } from 'openskidata-format';
import { chain } from 'stream-chain';
import { parser } from 'stream-json';
import { pick } from 'stream-json/filters/pick.js';
import { type StreamArrayItem, streamArray } from 'stream-json/streamers/stream-array.js';
import { z } from 'zod';
import { readResponse, sendRequest } from '../http';

// The schemas cover only the fields that a refresh reads, and drop the rest to save memory.
const commonProperties = {
  name: z.string().nullable(),
  status: z.enum(Status).nullable(),
  sources: z.array(z.object({ type: z.enum(SourceType), id: z.coerce.string() })),
};

const elevationRange = { minElevation: z.number().nullish(), maxElevation: z.number().nullish() };

const runsByDifficultySchema = z.partialRecord(
  z.enum([...Object.values(RunDifficulty), 'other']),
  z.object({ lengthInKm: z.number() }),
);

const statisticsSchema = z.object({
  lifts: z.object(elevationRange),
  runs: z.object({
    ...elevationRange,
    byActivity: z.object({
      downhill: z.object({ byDifficulty: runsByDifficultySchema }).optional(),
    }),
  }),
});

const areaSchema = z
  .object({
    properties: z.object({
      ...commonProperties,
      /** Changes between exports, so it only joins the lifts of the same export. */
      id: z.string(),
      activities: z.array(z.enum(SkiAreaActivity)),
      statistics: statisticsSchema.nullish(),
      websites: z.array(z.string()),
      wikidataID: z.string().nullable(),
      places: z.array(z.object({ iso3166_1Alpha2: z.string() })),
    }),
  })
  .transform(({ properties }) => properties);

const pointSchema = z
  .tuple([z.number(), z.number(), z.number().optional()])
  .transform(([lon, lat, elevationM]) => ({ lat, lon, elevationM }));

const liftSchema = z
  .object({
    geometry: z.discriminatedUnion('type', [
      z.object({ type: z.literal('LineString'), coordinates: z.array(pointSchema) }),
      z.object({ type: z.literal('MultiLineString'), coordinates: z.array(z.array(pointSchema)) }),
    ]),
    properties: z.object({
      ...commonProperties,
      liftType: z.enum(LiftType),
      skiAreas: z.array(z.object({ properties: z.object({ id: z.string() }) })),
    }),
  })
  .transform(({ geometry, properties }) => ({
    ...properties,
    points: geometry.coordinates.flat(),
  }));

export type UpstreamArea = z.output<typeof areaSchema>;
export type UpstreamLift = z.output<typeof liftSchema>;
export type UpstreamPoint = z.output<typeof pointSchema>;

/** Parses one feature at a time, since the files have tens of megabytes. */
async function fetchFeatures<Feature>(url: string, schema: z.ZodType<Feature>): Promise<Feature[]> {
  const response = await sendRequest(url);
  return readResponse(response, async () => {
    const items: AsyncIterable<StreamArrayItem> = chain([
      Readable.from(response.body ?? []),
      parser(),
      pick({ filter: 'features' }),
      streamArray(),
    ]);
    const features: Feature[] = [];
    for await (const { value } of items) features.push(schema.parse(value));
    return features;
  });
}

export function fetchAreas(baseUrl: string): Promise<UpstreamArea[]> {
  return fetchFeatures(`${baseUrl}/ski_areas.geojson`, areaSchema);
}

export function fetchLifts(baseUrl: string): Promise<UpstreamLift[]> {
  return fetchFeatures(`${baseUrl}/lifts.geojson`, liftSchema);
}

export function listSourceIds(
  { sources }: UpstreamArea | UpstreamLift,
  type: SourceType,
): string[] {
  return sources.filter((source) => source.type === type).map(({ id }) => id);
}
