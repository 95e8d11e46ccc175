import type { Coordinates } from './geo';
import type { ExchangeRates } from './money';
import type { RegionId } from './regions';
import type { Pass, Resort, ResortId } from './resort';
import type { Surroundings } from './surroundings';

/** Names other than `Resort.name` and `Resort.chineseName` that search matches. */
export type SearchNames = {
  /** Map, brochure, former and transliterated names of the resort itself. */
  aliases: string[];
  /** Villages and sectors inside the ski area. */
  villages: string[];
  nearbyTowns: string[];
};

export type Town = {
  name: string;
  /** Local and other-language spellings, such as `München` for `Munich`. */
  otherNames: string[];
  countryCode: string;
  /** State or province abbreviation, in countries where addresses use one. */
  state: string | null;
  position: Coordinates;
};

/** Read-only bundled data. On the web a `load` call rejects if its chunk cannot be downloaded. */
export type Catalog = {
  passes: readonly Pass[];
  rates: ExchangeRates;
  /** Catalog order: main resorts first, then by descending size. */
  loadResorts(regionId: RegionId): Promise<readonly Resort[]>;
  loadSurroundings(resortId: ResortId): Promise<Surroundings>;
  loadSearchNames(): Promise<Readonly<Record<ResortId, SearchNames>>>;
  /** In descending order of population. */
  loadTowns(): Promise<readonly Town[]>;
};
