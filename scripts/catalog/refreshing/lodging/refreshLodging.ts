import type { TableUpdates } from '../../dataDirectory';
import { joinResorts } from '../../tables/joinResorts';
import type { RowValues, Tables } from '../../tables/schema';
import { replaceResortRows } from '../replaceResortRows';
import type { RefreshOptions, RefreshResult } from '../runRefresh';
import { deleteCheckpoints, readCheckpoint, writeCheckpoint } from './checkpoints';
import type { Survey } from './fetchPlaces';
import { surveyResort } from './surveyResort';

type ResortSurvey = Survey & { resortId: string };

const SOURCE_ID = 'overpass';
/** A survey with fewer places than this share of the resort's current rows counts as partial. */
const MIN_PLACE_SHARE = 0.5;

/** A server without the region's data would otherwise mark resorts as having no lodging. */
function assertRegionCoverage(url: string, surveys: Survey[], partialCount: number): void {
  const nonEmptyCount = surveys.filter(({ places }) => places.length > 0).length;
  if (nonEmptyCount === 0 || nonEmptyCount < partialCount) {
    const resortCount = surveys.length + partialCount;
    throw new Error(
      `${url} returned empty or partial lodging for ${resortCount - nonEmptyCount} of ${resortCount} resorts`,
    );
  }
}

function buildUpdates(tables: Tables, surveys: ResortSurvey[]): TableUpdates {
  const resortIds = surveys.map(({ resortId }) => resortId);
  const surveyRows: RowValues<'lodgingSurveys'>[] = surveys.map(({ resortId, date }) => ({
    resort_id: resortId,
    source: SOURCE_ID,
    date,
  }));
  const lodgingRows: RowValues<'lodging'>[] = surveys.flatMap(({ resortId, date, places }) =>
    places.map((place) => ({ resort_id: resortId, ...place, source: SOURCE_ID, date })),
  );
  return {
    lodging: replaceResortRows(tables.lodging, resortIds, lodgingRows),
    lodgingSurveys: replaceResortRows(tables.lodgingSurveys, resortIds, surveyRows),
  };
}

export async function refreshLodging(
  tables: Tables,
  options: RefreshOptions,
): Promise<RefreshResult> {
  const { url, regionIds, checkpointDirectory, log } = options;
  const allResorts = joinResorts(tables);
  const resorts = allResorts.filter(({ resort }) => regionIds.includes(resort.region));

  const surveys: ResortSurvey[] = [];
  const partialNotices: string[] = [];
  for (const [index, rows] of resorts.entries()) {
    const resortId = rows.resort.id;
    const checkpoint = readCheckpoint(checkpointDirectory, resortId);
    log(`[${index + 1}/${resorts.length}] ${resortId}${checkpoint ? ' (from checkpoint)' : ''}`);
    const survey = checkpoint ?? (await surveyResort(rows, allResorts, options));

    const placeCount = survey.places.length;
    const rowCount = rows.lodging.length;
    if (placeCount < rowCount * MIN_PLACE_SHARE) {
      partialNotices.push(`Partial: ${resortId} would go from ${rowCount} to ${placeCount} places`);
      continue;
    }
    surveys.push({ resortId, ...survey });
    // An empty survey may come from a faulty server, so a resumed run requests it again.
    if (placeCount > 0) writeCheckpoint(checkpointDirectory, resortId, survey);
  }
  assertRegionCoverage(url, surveys, partialNotices.length);

  const emptyNotices = surveys
    .filter(({ places }) => places.length === 0)
    .map(({ resortId }) => `Empty: ${resortId} is marked as having no lodging`);
  const resortIds = resorts.map(({ resort }) => resort.id);
  return {
    updates: buildUpdates(tables, surveys),
    notices: [...partialNotices, ...emptyNotices],
    onWritten: () => deleteCheckpoints(checkpointDirectory, resortIds),
  };
}
