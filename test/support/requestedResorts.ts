import { parseForecastQuery } from '../../dev/weather/forecastQuery';
import type { Site } from '../../dev/weather/weatherModel';
import { ALL_RESORTS } from './catalogData';
import type { OpenMeteoStandIn } from './openMeteoStandIn';

function getSiteKey({ lat, lon, elevationM }: Site) {
  return `${lat.toFixed(4)},${lon.toFixed(4)},${elevationM}`;
}

const resortIdsBySite = new Map(
  ALL_RESORTS.map(({ id, summit, summitElevM }) => [
    getSiteKey({ ...summit, elevationM: summitElevM }),
    id,
  ]),
);

/** Returns a function that lists the IDs of the resorts requested since this call, in order. */
export function trackRequestedIds({ requests }: OpenMeteoStandIn) {
  const startIndex = requests.length;
  return () =>
    requests
      .slice(startIndex)
      .flatMap(({ url }) => parseForecastQuery(url).sites.map(getSiteKey))
      .map((siteKey) => resortIdsBySite.get(siteKey) ?? siteKey);
}
