import { bundledCatalog } from '../../src/catalog/bundledCatalog';
import { REGION_IDS } from '../../src/domain/regions';
import { MAX_QUERY_LENGTH } from '../../src/domain/search/nameSearch';
import { createResortSearch } from '../../src/domain/search/resortSearch';
import { createTownSearch } from '../../src/domain/search/townSearch';

/** Model-labelled queries, as a skier would type them. */
const QUERIES_BY_RESORT = {
  'les-trois-vallees': ['courchevel', 'meribel', '3 vallees', 'three valleys', 'val thorens'],
  solden: ['solden', 'soelden', '  SÖLDEN! ', 'solden austria'],
  wanlong: ['万龙', 'wanlong', '万龙滑雪场'],
  'tignes-val-disere': ["val d'isere", 'val disere', 'valdisere', 'tignes'],
  'st-anton': ['st anton', 'sankt anton', 'saint anton'],
  'st-moritz': ['st.moritz'],
  'lech-zurs': ['lech', 'zuers'],
  kitzbuhel: ['kitzbuehel', 'kitsbuhel'],
  ischgl: ['ishgl'],
  zermatt: ['zermat', 'zermtat', 'cervinia', 'zermatt, switzerland'],
  verbier: ['verbier'],
  chamonix: ['chamonix'],
  'davos-parsenn': ['davos'],
  laax: ['flims'],
  engelberg: ['engelberg'],
  andermatt: ['andermatt'],
  'saas-fee': ['saas fee', 'saasfee'],
  'grindelwald-wengen': ['wengen'],
  'crans-montana': ['crans montana'],
  cortina: ['cortina'],
  'val-gardena': ['selva', 'groeden'],
  'madonna-di-campiglio': ['madonna'],
  livigno: ['livigno'],
  courmayeur: ['cormayeur'],
  'alpe-dhuez': ['alpe d’huez'],
  'les-deux-alpes': ['les 2 alpes', 'deux alpes'],
  'la-plagne': ['plagne'],
  'les-arcs': ['les arcs'],
  avoriaz: ['avoriaz'],
  megeve: ['megeve'],
  'serre-chevalier': ['serre che'],
  mayrhofen: ['mayerhofen'],
  saalbach: ['salbach'],
  'whistler-blackcomb': ['wistler'],
  vail: ['vail', 'vail ski resort', 'vail colorado'],
  breckenridge: ['breck'],
  'arapahoe-basin': ['a-basin'],
  'jackson-hole': ['jackson hole'],
  'park-city': ['park city'],
  snowbird: ['snow bird'],
  alta: ['alta'],
  'palisades-tahoe': ['squaw valley'],
  'mammoth-mountain': ['mammoth'],
  'mt-baker': ['mount baker'],
  killington: ['killington'],
  tremblant: ['mont tremblant'],
  'lake-louise': ['lake louise'],
  thredbo: ['threadbo'],
  'the-remarkables': ['remarkables'],
  cardrona: ['cardrona new zealand'],
  portillo: ['portillo'],
  'las-lenas': ['las lenas'],
  'cerro-catedral': ['bariloche'],
  beidahu: ['北大湖'],
};

describe('resort search', () => {
  let search;
  beforeAll(async () => {
    const regions = await Promise.all(REGION_IDS.map(bundledCatalog.loadResorts));
    search = await createResortSearch(regions.flat(), await bundledCatalog.loadSearchNames());
  });

  const cases = Object.entries(QUERIES_BY_RESORT).flatMap(([resortId, queries]) =>
    queries.map((query) => [resortId, query]),
  );

  it.each(cases)('finds %s first for "%s"', (resortId, query) => {
    expect(search(query, 1).entries[0].item.id).toBe(resortId);
  });

  it('says which name matched', () => {
    expect(search('meribel', 1).entries[0]).toMatchObject({ kind: 'village', name: 'Méribel' });
  });

  it.each(['', '.*', 'qqqxxzzy', '<b>qqqzzz</b>'])('finds nothing for "%s"', (query) => {
    expect(search(query, 1).entries).toEqual([]);
  });

  it('refuses a query over the limit', () => {
    expect(search('a'.repeat(MAX_QUERY_LENGTH + 1), 1)).toEqual({ kind: 'queryTooLong' });
  });
});

describe('town search', () => {
  let search;
  beforeAll(async () => {
    search = await createTownSearch(await bundledCatalog.loadTowns());
  });

  it.each([
    ['mun', { name: 'Munich' }],
    ['muenchen', { name: 'Munich' }],
    ['geneva', { countryCode: 'CH' }],
    ['denver, colorado', { name: 'Denver' }],
    ['portland me', { name: 'Portland', state: 'ME' }],
    ['北京市', { name: 'Beijing' }],
  ])('finds "%s"', (query, expectedTown) => {
    expect(search(query, 1).entries[0].item).toMatchObject(expectedTown);
  });
});
