import mean from 'lodash/mean';
import type { DayWeather } from '../conditions';
import type { IsoDate } from '../dates';
import type { Resort } from '../resort';
import type { ScoringMode } from '../trip';

const WINDY_KMH = 40;
const LIFT_CLOSING_GUST_KMH = 80;
const WET_DAY_MM = 1;
const RAIN_ABOVE_C = 2;
const SEVERE_COLD_C = -15;
const SUNNY_DAY_HOURS = 5;
const LAPSE_RATE_C_PER_M = 0.0065;

/** In descending order of severity. */
const HAZARDS = ['gusts', 'rain', 'midMountainRain', 'wind', 'cold', 'firstLiftRain'] as const;
export type Hazard = (typeof HAZARDS)[number];

const NOW_PENALTIES: Record<Hazard, number> = {
  wind: 30,
  rain: 40,
  cold: 20,
  gusts: 0,
  midMountainRain: 0,
  firstLiftRain: 0,
};
const TRIP_PENALTIES: Record<Hazard, number> = { ...NOW_PENALTIES, gusts: 50, midMountainRain: 25 };

export type WeatherWarning = { kind: 'gusts' | 'rain' | 'rainLowerDown'; date: IsoDate };

export type WeatherSummary = {
  /** 0 to 100, independent of other resorts. */
  score: number;
  dayCount: number;
  /** The hazards that occur, most severe first. */
  hazards: { hazard: Hazard; firstDate: IsoDate; dayCount: number }[];
  isSunny: boolean;
};

export type Sky = 'snow' | 'rain' | 'sun' | 'partlyCloudy' | 'cloud';

export function hasLiftClosingGusts(day: DayWeather): boolean {
  return day.gustMaxKmh !== null && day.gustMaxKmh >= LIFT_CLOSING_GUST_KMH;
}

/** The highest part of the mountain that gets rain. `verticalM` is summit minus first lift. */
function findRainHazard(
  { precipitationMm, tMinC, tMaxC }: DayWeather,
  verticalM: number,
): Hazard | null {
  if (precipitationMm === null || tMaxC === null || precipitationMm < WET_DAY_MM) return null;
  if (tMaxC > RAIN_ABOVE_C) return 'rain';
  if (tMaxC + (LAPSE_RATE_C_PER_M * verticalM) / 2 > RAIN_ABOVE_C) return 'midMountainRain';
  // Valleys briefly exceed the threshold on most snow days, so the first lift uses the daily mean.
  const meanC = ((tMinC ?? tMaxC) + tMaxC) / 2;
  return meanC + LAPSE_RATE_C_PER_M * verticalM > RAIN_ABOVE_C ? 'firstLiftRain' : null;
}

/** Returns `null` if `day` lacks a value that the specified penalties need. */
function listHazards(day: DayWeather, resort: Resort): Hazard[] | null {
  if (day.windMaxKmh === null || day.tMaxC === null || day.precipitationMm === null) return null;
  const hazards: Hazard[] = [];
  const rainHazard = findRainHazard(day, resort.summitElevM - resort.firstLiftElevM);
  if (rainHazard !== null) hazards.push(rainHazard);
  if (hasLiftClosingGusts(day)) hazards.push('gusts');
  if (day.windMaxKmh > WINDY_KMH) hazards.push('wind');
  if (day.tMaxC < SEVERE_COLD_C) hazards.push('cold');
  return hazards;
}

function scoreDay(hazards: readonly Hazard[], penalties: Record<Hazard, number>): number {
  const penalty = hazards.reduce((sum, hazard) => sum + penalties[hazard], 0);
  return Math.max(0, 100 - penalty);
}

/** Incomplete days are left out. Returns `null` if no day remains. */
export function summarizeWeather(
  days: readonly DayWeather[],
  resort: Resort,
  mode: ScoringMode,
): WeatherSummary | null {
  const completeDays = days.flatMap((day) => {
    const hazards = listHazards(day, resort);
    return hazards === null ? [] : [{ day, hazards }];
  });
  if (completeDays.length === 0) return null;

  const penalties = mode === 'trip' ? TRIP_PENALTIES : NOW_PENALTIES;
  return {
    score: mean(completeDays.map(({ hazards }) => scoreDay(hazards, penalties))),
    dayCount: completeDays.length,
    hazards: HAZARDS.flatMap((hazard) => {
      const affected = completeDays.filter(({ hazards }) => hazards.includes(hazard));
      const firstDate = affected[0]?.day.date;
      return firstDate === undefined ? [] : [{ hazard, firstDate, dayCount: affected.length }];
    }),
    isSunny: mean(completeDays.map(({ day }) => day.sunshineHours ?? 0)) >= SUNNY_DAY_HOURS,
  };
}

/** At most one warning for gusts and one for rain. */
export function listWarnings(weather: WeatherSummary | null | undefined): WeatherWarning[] {
  const findFirstDate = (hazard: Hazard): IsoDate | undefined =>
    weather?.hazards.find((entry) => entry.hazard === hazard)?.firstDate;
  const gustDate = findFirstDate('gusts');
  const rainDate = findFirstDate('rain');
  const lowerRainDate = findFirstDate('midMountainRain') ?? findFirstDate('firstLiftRain');

  const warnings: WeatherWarning[] = [];
  if (gustDate) warnings.push({ kind: 'gusts', date: gustDate });
  if (rainDate) warnings.push({ kind: 'rain', date: rainDate });
  else if (lowerRainDate) warnings.push({ kind: 'rainLowerDown', date: lowerRainDate });
  return warnings;
}

/** The dominant weather at the summit, or `null` where the values are missing. */
export function classifySky(day: DayWeather): Sky | null {
  if (findRainHazard(day, 0) === 'rain') return 'rain';
  if (day.snowfallCm !== null && day.snowfallCm >= 0.5) return 'snow';
  if (day.sunshineHours === null) return null;
  if (day.sunshineHours >= SUNNY_DAY_HOURS) return 'sun';
  return day.sunshineHours >= SUNNY_DAY_HOURS / 2 ? 'partlyCloudy' : 'cloud';
}
