import { resolveCurrency } from '../../src/domain/currency';
import { resolveLanguage } from '../../src/domain/languages';
import { resolveUnits } from '../../src/domain/units';
import { DEFAULT_USER_DATA } from '../../src/domain/userData';
import { createLocalization } from '../../src/i18n/localization';
import { englishTranslator } from '../../src/i18n/translator';
import { buildResort, RATES } from '../support/builders';

function createDeviceLocalization(regionCode: string, { language = 'en', ...settings } = {}) {
  const units = resolveUnits({ ...DEFAULT_USER_DATA.settings, ...settings }, regionCode);
  const currency = resolveCurrency('auto', regionCode, RATES);
  return createLocalization({
    t: englishTranslator.t,
    language,
    regionCode,
    units,
    currency,
    rates: RATES,
  });
}

it.each([
  ['IE', {}, ['161 km', '25 cm', '3,048 m', '−10°']],
  ['GB', {}, ['100 mi', '10 in', '10,000 ft', '−10°']],
  ['US', {}, ['100 mi', '10 in', '10,000 ft', '14°']],
  ['US', { distanceUnit: 'km' }, ['161 km', '25 cm', '3,048 m', '−10°']],
  ['GB', { snowUnit: 'cm' }, ['100 mi', '25 cm', '10,000 ft', '−10°']],
])('uses the units of a device in %s with %j', (regionCode, settings, expected) => {
  const { formatDistance, formatSnow, formatElevation, formatTemperature } =
    createDeviceLocalization(regionCode, settings);
  expect([
    formatDistance(161),
    formatSnow(25.4),
    formatElevation(3048),
    formatTemperature(-10),
  ]).toEqual(expected);
});

it('shows no negative zero', () => {
  expect(createDeviceLocalization('IE').formatTemperature(-0.3)).toBe('0°');
});

it("converts a foreign price to a rounded estimate in the device's currency", () => {
  expect(createDeviceLocalization('US').formatConversion({ amount: 83, currency: 'EUR' })).toBe(
    '≈\u00a0$170',
  );
});

it('uses euros where the local currency has no rate', () => {
  expect(resolveCurrency('auto', 'TH', RATES)).toBe('EUR');
});

it('follows the first supported language of the device', () => {
  expect(resolveLanguage('auto', ['sv-SE', 'zh-Hans-CN', 'en-US'])).toBe('zh');
});

it('shows Chinese names only in Chinese', () => {
  const resort = buildResort({ name: 'Test', chineseName: '测试' });
  const names = ['en', 'zh'].map((language) =>
    createDeviceLocalization('CN', { language }).formatResortName(resort),
  );
  expect(names).toEqual(['Test', '测试']);
});
