import { createRateLimiter } from '../../adapters/openMeteo/standIn/rateLimiter';
import type { LoggedRequest } from '../../support/openMeteoStandIn';

/**
 * Applies the service's limits to the use that the app can know of. It cannot know of its earlier
 * use once the phone's clock is set ahead, which looks like elapsed time, or once a storage fault
 * has kept its quota log from the next process. The 429 handling covers those two cases.
 */
export function createQuotaMonitor(requests: readonly LoggedRequest[]) {
  let rateLimiter = createRateLimiter();
  let chargedCount = 0;
  let wasExceeded = false;

  function chargeNewRequests() {
    for (const { units, atMs } of requests.slice(chargedCount))
      rateLimiter.chargeUnits(units, atMs);
    chargedCount = requests.length;
    wasExceeded ||= rateLimiter.wasExceeded();
  }

  return {
    excludeEarlierUse() {
      chargeNewRequests();
      rateLimiter = createRateLimiter();
    },
    wasExceeded() {
      chargeNewRequests();
      return wasExceeded;
    },
  };
}
