import type { MeasuredResort } from './measureResort';
import type { Hazard, WeatherSummary } from './weather';

const POWDER_CM = 20;
const THIN_COVER_CM = 40;
const GOOD_WEATHER_SCORE = 80;

export type Verdict = 'outOfSeason' | 'stormy' | 'wet' | 'powder' | 'thin' | 'good' | 'fair';

function affectsHalfOfDays(weather: WeatherSummary, hazards: readonly Hazard[]): boolean {
  const affectedDayCount = weather.hazards
    .filter(({ hazard }) => hazards.includes(hazard))
    .reduce((sum, { dayCount }) => sum + dayCount, 0);
  return affectedDayCount >= weather.dayCount / 2;
}

/** An absolute judgement, unlike the scores. Returns `null` without conditions for the window. */
export function getVerdict({ isInSeason, outlook }: MeasuredResort): Verdict | null {
  if (!isInSeason) return 'outOfSeason';
  if (!outlook?.freshSnow || !outlook.weather) return null;
  const { freshSnow, weather, snow } = outlook;

  if (affectsHalfOfDays(weather, ['gusts'])) return 'stormy';
  if (affectsHalfOfDays(weather, ['rain', 'midMountainRain'])) return 'wet';
  if (freshSnow.scoredCm >= POWDER_CM) return 'powder';
  if (snow.baseCm === null) return 'fair';
  if (snow.baseCm < THIN_COVER_CM) return 'thin';
  return weather.score >= GOOD_WEATHER_SCORE ? 'good' : 'fair';
}
