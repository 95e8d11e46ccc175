import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME, MAX_ADDRESS_LENGTH } from '../../domain/address';
import type { Links } from '../../ports';
import type { RouteParams } from './routes';

const NOT_FOUND_PATH = '/not-found';

const config: LinkingOptions<RouteParams>['config'] = {
  initialRouteName: 'Ranking',
  screens: {
    Ranking: { path: '', alias: ['index.html'] },
    Weights: 'weights',
    Trip: 'trip',
    Filters: 'filters',
    Shortlist: 'shortlist',
    Search: 'search',
    RegionMap: 'map',
    Resort: 'resort/:resortId',
    Lodging: 'resort/:resortId/lodging',
    Media: 'resort/:resortId/media',
    Compare: 'compare',
    Passes: 'passes',
    Settings: 'settings',
    About: 'about',
    NotFound: NOT_FOUND_PATH,
  },
};

function parsePath(path: string): ReturnType<typeof getStateFromPath> {
  // The ranking shows the refusal of a path that is too long.
  if (path.length > MAX_ADDRESS_LENGTH) return getStateFromPath('/', config);
  try {
    return getStateFromPath(path, config);
  } catch {
    // Malformed percent-encoding throws a URIError.
    return undefined;
  }
}

export function createLinking(links: Links): LinkingOptions<RouteParams> {
  return {
    prefixes: [`${APP_SCHEME}://`, links.appUrlPrefix],
    config,
    getInitialURL: () => links.getInitialUrl(),
    subscribe: (listener) => links.subscribeToUrls(listener),
    // Without an action, a link replaces the stack. The default would push a second Ranking.
    getActionFromState: () => undefined,
    getStateFromPath: (path) => parsePath(path) ?? parsePath(NOT_FOUND_PATH),
  };
}
