export const KM_PER_MILE = 1.609344;
export const M_PER_FOOT = 0.3048;
export const CM_PER_INCH = 2.54;

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const SNOW_UNITS = ['cm', 'in'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;

export type Units = {
  /** Miles also select feet and mph. */
  distance: (typeof DISTANCE_UNITS)[number];
  snow: (typeof SNOW_UNITS)[number];
  temperature: (typeof TEMPERATURE_UNITS)[number];
};

export type UnitSettings = {
  distanceUnit: Units['distance'] | 'auto';
  snowUnit: Units['snow'] | 'auto';
  temperatureUnit: Units['temperature'] | 'auto';
};

export function resolveUnits(settings: UnitSettings, regionCode: string | null): Units {
  const { distanceUnit, snowUnit, temperatureUnit } = settings;
  const autoDistance = regionCode === 'US' || regionCode === 'GB' ? 'mi' : 'km';
  const distance = distanceUnit === 'auto' ? autoDistance : distanceUnit;
  const autoSnow = distance === 'mi' ? 'in' : 'cm';
  const autoTemperature = distance === 'mi' && regionCode === 'US' ? 'fahrenheit' : 'celsius';
  return {
    distance,
    snow: snowUnit === 'auto' ? autoSnow : snowUnit,
    temperature: temperatureUnit === 'auto' ? autoTemperature : temperatureUnit,
  };
}
