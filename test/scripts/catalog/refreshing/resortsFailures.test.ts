import { sendHtml, sendJson, sendTruncatedJson, startServer } from './loopbackServer';
import { createDirectories, readDataFiles, runCommand } from './refreshRunner';
import { createArea, createCollection, createLift } from './syntheticResponses';

const LIFTS = createCollection([createLift(1, [1]), createLift(2, [1])]);

function sendFeatures(...features) {
  return sendJson(createCollection(features));
}

const sendAreas = sendFeatures(createArea(1));

/** The HTTP response is complete, so only the JSON parser can detect the missing brace. */
function sendUnterminatedLifts(response) {
  response.end(JSON.stringify(LIFTS).slice(0, -1));
}

describe('a failing resorts refresh on synthetic tables', () => {
  test.each([
    ['a 429', [sendHtml(429)], /ski_areas.geojson returned HTTP 429/],
    ['an HTML error', [sendAreas, sendHtml(502)], /lifts.geojson returned HTTP 502/],
    ['a 200 with an HTML body', [sendHtml(200)], /invalid or truncated body: Parser/],
    ['a 200 with only a remark', [sendJson({ remark: 'timeout' })], /0 of 1 ski areas/],
    ['a truncated download', [sendAreas, sendTruncatedJson(LIFTS)], /truncated body: terminated/],
    ['a truncated file', [sendAreas, sendUnterminatedLifts], /truncated body: Parser/],
    ['a changed format', [sendFeatures(createArea(1, { places: undefined }))], /properties.places/],
    ['an export without areas', [sendFeatures()], /0 of 1 ski areas/],
    [
      'an export with half of the lifts',
      [sendAreas, sendFeatures(createLift(1, [1]))],
      /1 of 2 lifts/,
    ],
  ])(
    'exits with 1 and leaves the tables unchanged after %s',
    async (_, handlers, expectedCause) => {
      const directories = createDirectories({
        skiAreas: [{ osm_ids: 'relation/1', lift_count: 2 }],
        lifts: [{}, { osm_id: 'way/2' }],
      });
      const expectedFiles = readDataFiles(directories);

      const result = await runCommand(['resorts'], await startServer(...handlers), directories);
      expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(expectedCause) });
      expect(readDataFiles(directories)).toEqual(expectedFiles);
    },
  );
});
