import uniqBy from 'lodash/uniqBy';
import { LiftType, SourceType, Status } from 'openskidata-format';
import { roundCoordinates, TABLE_DECIMAL_COUNT } from '../../model/roundCoordinates';
import {
  listSourceIds,
  type UpstreamArea,
  type UpstreamLift,
  type UpstreamPoint,
} from './openSkiDataClient';

export type Lift = {
  osmId: string;
  name: string | null;
  type: LiftType;
  bottom: UpstreamPoint;
  top: UpstreamPoint;
  areaIds: string[];
};

const RAIL_TYPES = [LiftType.Funicular, LiftType.Railway];

function roundPoint(point: UpstreamPoint): UpstreamPoint {
  return { ...point, ...roundCoordinates(point, TABLE_DECIMAL_COUNT) };
}

/** `null` if `lift` is not operating, or lacks an OpenStreetMap id or a geometry. */
export function parseOperatingLift(lift: UpstreamLift): Lift | null {
  const [osmId] = listSourceIds(lift, SourceType.OPENSTREETMAP);
  const start = lift.points.at(0);
  const end = lift.points.at(-1);
  if (lift.status !== Status.Operating || !osmId || !start || !end) return null;

  const isDrawnDownhill = (start.elevationM ?? 0) > (end.elevationM ?? 0);
  return {
    osmId,
    name: lift.name,
    type: lift.liftType,
    bottom: roundPoint(isDrawnDownhill ? end : start),
    top: roundPoint(isDrawnDownhill ? start : end),
    areaIds: lift.skiAreas.map(({ properties }) => properties.id),
  };
}

export function listLiftsInAreas(lifts: Lift[], areas: UpstreamArea[]): Lift[] {
  const areaIds = new Set(areas.map(({ id }) => id));
  return lifts.filter((lift) => lift.areaIds.some((id) => areaIds.has(id)));
}

/** A railway is mapped as many segments with the same name, and counts once. */
export function countLifts(lifts: Lift[]): number {
  return uniqBy(lifts, ({ type, name, osmId }) => (RAIL_TYPES.includes(type) ? name : osmId))
    .length;
}
