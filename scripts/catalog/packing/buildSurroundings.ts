import sortBy from 'lodash/sortBy';
import type { Money } from '../../../src/domain/money';
import type { Base, LiftLine, Lodging, Surroundings } from '../../../src/domain/surroundings';
import { estimateNightlyPrice } from '../model/lodgingPrices';
import type { SelectedPlace } from '../model/lodgingSelection';
import { roundCoordinates } from '../model/roundCoordinates';
import type { ResortRows } from '../tables/joinResorts';
import type { Row } from '../tables/schema';

function buildLodging(place: Row<'lodging'>, areaLevel: Money): Lodging {
  return {
    name: place.name,
    type: place.type,
    position: roundCoordinates(place),
    stars: place.stars,
    nightly: estimateNightlyPrice(place, areaLevel),
    website: place.website,
  };
}

function buildLiftLine(lift: Row<'lifts'>): LiftLine {
  return [
    roundCoordinates({ lat: lift.bottom_lat, lon: lift.bottom_lon }),
    roundCoordinates({ lat: lift.top_lat, lon: lift.top_lon }),
  ];
}

export function buildSurroundings(
  { baseLifts, lifts, media }: ResortRows,
  places: SelectedPlace<Row<'lodging'>>[],
  areaLevel: Money,
): Surroundings {
  const buildBase = (lift: Row<'baseLifts'>): Base => ({
    position: roundCoordinates(lift),
    liftName: lift.lift_name,
    villageName: lift.village,
    lodgings: places
      .filter(({ baseIndex }) => baseLifts[baseIndex] === lift)
      .map(({ place }) => buildLodging(place, areaLevel)),
  });

  const [firstLift, ...otherBaseLifts] = baseLifts;
  return {
    bases: [buildBase(firstLift), ...otherBaseLifts.map(buildBase)],
    lifts: sortBy(lifts, 'osm_id').map(buildLiftLine),
    media: sortBy(media, 'rank').map(({ kind, title, url }) => ({ kind, title, url })),
  };
}
