import max from 'lodash/max';
import min from 'lodash/min';
import range from 'lodash/range';
import sum from 'lodash/sum';
import { DAY_MS, getDateAtOffset, HOUR_MS, SECOND_MS } from '../../src/domain/dates';
import { InvalidQueryError, type ForecastQuery } from './forecastQuery';
import type { HourWeather, SiteWeather, WeatherModel } from './weatherModel';

/** One location's part of a response, as Open-Meteo serialises it. */
export type WireLocation = Record<string, unknown>;

type Variable<Row> = { unit: string; getValue(row: Row): number | null };
type HourRow = { time: string; weather: SiteWeather; timestampMs: number };
type DayRow = { time: string; hours: (HourWeather | null)[] };

const HOURLY_VARIABLES: Record<string, Variable<HourRow>> = {
  snowfall: {
    unit: 'cm',
    getValue: ({ weather, timestampMs }) => weather.getHour(timestampMs)?.snowfallCm ?? null,
  },
  snow_depth: {
    unit: 'm',
    getValue: ({ weather, timestampMs }) => weather.getSnowDepthM(timestampMs),
  },
};

const DAILY_VARIABLES: Record<string, Variable<DayRow>> = {
  snowfall_sum: createDailyVariable('cm', 'snowfallCm', sum),
  precipitation_sum: createDailyVariable('mm', 'precipitationMm', sum),
  temperature_2m_max: createDailyVariable('°C', 'temperatureC', max),
  temperature_2m_min: createDailyVariable('°C', 'temperatureC', min),
  wind_speed_10m_max: createDailyVariable('km/h', 'windKmh', max),
  wind_gusts_10m_max: createDailyVariable('km/h', 'gustKmh', max),
  sunshine_duration: createDailyVariable('s', 'sunshineSeconds', sum),
};

/** Answers `query` with the weather of `model`, one item for each site. */
export function buildWireLocations(
  query: ForecastQuery,
  model: WeatherModel,
  nowMs: number,
): WireLocation[] {
  return query.sites.map((site, index) => {
    const weather = query.isLocalTime ? model(site) : { ...model(site), utcOffsetSeconds: 0 };
    const { hourRows, dayRows } = listRows(query, weather, nowMs);
    return {
      latitude: site.lat,
      longitude: site.lon,
      utc_offset_seconds: weather.utcOffsetSeconds,
      elevation: site.elevationM,
      ...(index > 0 && { location_id: index }),
      ...buildSection('hourly', query.hourlyVariables, HOURLY_VARIABLES, hourRows),
      ...buildSection('daily', query.dailyVariables, DAILY_VARIABLES, dayRows),
    };
  });
}

/** One location is sent as a lone object, and several as an array. */
export function serializeLocations(locations: readonly WireLocation[]): string {
  return JSON.stringify(locations.length === 1 ? locations[0] : locations);
}

function listRows(
  { pastDayCount, forecastDayCount, hourRange }: ForecastQuery,
  weather: SiteWeather,
  nowMs: number,
): { hourRows: HourRow[]; dayRows: DayRow[] } {
  const offsetMs = weather.utcOffsetSeconds * SECOND_MS;
  const todayStartMs = Math.floor((nowMs + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
  const currentHour = Math.floor((nowMs - todayStartMs) / HOUR_MS);
  const hourOffsets = hourRange
    ? range(currentHour - hourRange.pastHourCount, currentHour + hourRange.forecastHourCount)
    : range(-pastDayCount * 24, forecastDayCount * 24);

  const hourRows = hourOffsets.map((hourOffset) => {
    const timestampMs = todayStartMs + hourOffset * HOUR_MS;
    const time = new Date(timestampMs + offsetMs).toISOString().slice(0, 16);
    return { time, weather, timestampMs };
  });
  const dayRows = range(-pastDayCount, forecastDayCount).map((dayOffset) => {
    const startMs = todayStartMs + dayOffset * DAY_MS;
    const hours = range(24).map((hour) => weather.getHour(startMs + hour * HOUR_MS));
    return { time: getDateAtOffset(startMs, weather.utcOffsetSeconds), hours };
  });
  return { hourRows, dayRows };
}

function buildSection<Row extends { time: string }>(
  sectionName: 'hourly' | 'daily',
  variableNames: readonly string[],
  variables: Record<string, Variable<Row>>,
  rows: readonly Row[],
): WireLocation {
  if (variableNames.length === 0) return {};
  const units: Record<string, string> = { time: 'iso8601' };
  const columns: Record<string, unknown[]> = { time: rows.map(({ time }) => time) };
  for (const name of variableNames) {
    const variable = variables[name];
    if (!variable) throw new InvalidQueryError(`unsupported ${sectionName} variable ${name}`);
    units[name] = variable.unit;
    columns[name] = rows.map((row) => {
      const value = variable.getValue(row);
      return value === null ? null : Math.round(value * 100) / 100;
    });
  }
  return { [`${sectionName}_units`]: units, [sectionName]: columns };
}

/** A daily value aggregates the hours stamped 00:00 to 23:00. One missing hour makes it null. */
function createDailyVariable(
  unit: string,
  field: keyof HourWeather,
  aggregate: (values: number[]) => number | undefined,
): Variable<DayRow> {
  return {
    unit,
    getValue({ hours }) {
      if (!hours.every((hour) => hour !== null)) return null;
      return aggregate(hours.map((hour) => hour[field])) ?? null;
    },
  };
}
