import sortBy from 'lodash/sortBy';
import {
  FAR_RADIUS_M,
  NEAR_RADIUS_M,
  needsFarRadius,
  selectLodging,
} from '../../model/lodgingSelection';
import type { ResortRows } from '../../tables/joinResorts';
import type { RefreshOptions } from '../runRefresh';
import { fetchPlaces, type Survey } from './fetchPlaces';

/** Returns the places that packing would select. Requests the far radius only where it applies. */
export async function surveyResort(
  rows: ResortRows,
  allResorts: ResortRows[],
  options: RefreshOptions,
): Promise<Survey> {
  const nearSurvey = await fetchPlaces(rows.baseLifts, NEAR_RADIUS_M, options);
  // The corners of the bounding box lie beyond the radius.
  const nearPlaceCount = selectLodging(nearSurvey.places, rows, allResorts).filter(
    ({ distanceM }) => distanceM <= NEAR_RADIUS_M,
  ).length;

  const { date, places } = needsFarRadius(rows.resort.region, nearPlaceCount)
    ? await fetchPlaces(rows.baseLifts, FAR_RADIUS_M, options)
    : nearSurvey;
  const selectedPlaces = selectLodging(places, rows, allResorts).map(({ place }) => place);
  return { date, places: sortBy(selectedPlaces, 'name', 'source_id') };
}
