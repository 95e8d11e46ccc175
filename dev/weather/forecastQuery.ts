import type { Site } from './weatherModel';

/** The parameters of an Open-Meteo forecast request that the generated responses honour. */
export type ForecastQuery = {
  sites: Site[];
  hourlyVariables: string[];
  dailyVariables: string[];
  pastDayCount: number;
  forecastDayCount: number;
  /** With `null`, the hourly columns span the same days as the daily ones. */
  hourRange: { pastHourCount: number; forecastHourCount: number } | null;
  /** `true` for `timezone=auto`. Otherwise times are in GMT. */
  isLocalTime: boolean;
};

const MAX_FORECAST_DAY_COUNT = 16;
const MAX_PAST_DAY_COUNT = 92;
const MAX_FORECAST_HOUR_COUNT = MAX_FORECAST_DAY_COUNT * 24;

/** A request that Open-Meteo would answer with status 400. */
export class InvalidQueryError extends Error {}

export function parseForecastQuery(url: string): ForecastQuery {
  const parameters = new URL(url).searchParams;

  function readList(name: string): string[] {
    return parameters.get(name)?.split(',') ?? [];
  }

  function readCount(name: string, defaultCount: number, maxCount: number): number {
    const count = Number(parameters.get(name) ?? defaultCount);
    if (Number.isInteger(count) && count >= 0 && count <= maxCount) return count;
    throw new InvalidQueryError(`${name} must be an integer from 0 to ${maxCount}, not ${count}`);
  }

  const hourRange = {
    pastHourCount: readCount('past_hours', 0, MAX_PAST_DAY_COUNT * 24),
    forecastHourCount: readCount(
      'forecast_hours',
      MAX_FORECAST_HOUR_COUNT,
      MAX_FORECAST_HOUR_COUNT,
    ),
  };
  return {
    sites: parseSites(readList('latitude'), readList('longitude'), readList('elevation')),
    hourlyVariables: readList('hourly'),
    dailyVariables: readList('daily'),
    pastDayCount: readCount('past_days', 0, MAX_PAST_DAY_COUNT),
    forecastDayCount: readCount('forecast_days', 7, MAX_FORECAST_DAY_COUNT),
    hourRange: parameters.has('past_hours') || parameters.has('forecast_hours') ? hourRange : null,
    isLocalTime: parameters.get('timezone') === 'auto',
  };
}

function parseSites(latitudes: string[], longitudes: string[], elevations: string[]): Site[] {
  const siteCount = latitudes.length;
  if (siteCount === 0 || longitudes.length !== siteCount || elevations.length !== siteCount) {
    throw new InvalidQueryError('latitude, longitude and elevation must be lists of equal length');
  }
  return latitudes.map((latitude, index) => {
    const lat = Number(latitude);
    const lon = Number(longitudes[index]);
    const elevationM = Number(elevations[index]);
    const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Number.isFinite(elevationM);
    if (!isValid) throw new InvalidQueryError(`invalid location ${lat}, ${lon}, ${elevationM} m`);
    return { lat, lon, elevationM };
  });
}
