import round from 'lodash/round';
import { CM_PER_INCH, KM_PER_MILE, M_PER_FOOT, type Units } from '../domain/units';

/** Each function takes a metric value and returns it in the user's units. */
export type UnitFormatter = {
  formatSnow: (cm: number) => string;
  /** Without the unit symbol, for chart labels. */
  formatSnowNumber: (cm: number) => string;
  formatDistance: (km: number) => string;
  /** Keeps one decimal below 10, so that a short piste does not read as 0. */
  formatLength: (km: number) => string;
  formatShortDistance: (metres: number) => string;
  formatElevation: (metres: number) => string;
  formatSpeed: (kmh: number) => string;
  formatTemperature: (celsius: number) => string;
};

export function createUnitFormatter(locale: string, units: Units): UnitFormatter {
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const isMetric = units.distance === 'km';
  const convertKm = (km: number): number => (isMetric ? km : km / KM_PER_MILE);

  function formatSnowNumber(cm: number): string {
    const amount = units.snow === 'cm' ? cm : cm / CM_PER_INCH;
    return (amount < 1 ? decimalFormat : integerFormat).format(amount);
  }

  function formatLength(km: number): string {
    const length = convertKm(km);
    return `${(length < 10 ? decimalFormat : integerFormat).format(length)} ${units.distance}`;
  }

  return {
    formatSnow: (cm) => `${formatSnowNumber(cm)} ${units.snow}`,
    formatSnowNumber,
    formatDistance: (km) => `${integerFormat.format(convertKm(km))} ${units.distance}`,
    formatLength,
    formatShortDistance(metres) {
      if (metres >= 1000) return formatLength(metres / 1000);
      if (isMetric) return `${integerFormat.format(metres)} m`;
      return `${integerFormat.format(round(metres / M_PER_FOOT, -1))} ft`;
    },
    formatElevation: (metres) =>
      isMetric
        ? `${integerFormat.format(metres)} m`
        : `${integerFormat.format(metres / M_PER_FOOT)} ft`,
    formatSpeed: (kmh) => `${integerFormat.format(convertKm(kmh))} ${isMetric ? 'km/h' : 'mph'}`,
    formatTemperature(celsius) {
      const degrees = Math.round(units.temperature === 'celsius' ? celsius : celsius * 1.8 + 32);
      return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
    },
  };
}
