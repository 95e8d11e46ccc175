import type { Coordinates } from './geo';
import type { Money } from './money';

/** The part of a resort's catalog entry that loads on demand. */
export type Surroundings = {
  /** Same order as `Resort.baseLifts`. */
  bases: [Base, ...Base[]];
  lifts: LiftLine[];
  /** Best first. */
  media: MediaItem[];
};

export type Base = {
  position: Coordinates;
  liftName: string | null;
  villageName: string | null;
  /** The places whose nearest base is this one, in ascending order of distance. */
  lodgings: Lodging[];
};

export type LiftLine = [bottom: Coordinates, top: Coordinates];

export const LODGING_TYPES = ['hotel', 'chalet', 'apartment', 'hostel'] as const;
export type LodgingType = (typeof LODGING_TYPES)[number];

export type Lodging = {
  name: string;
  type: LodgingType;
  position: Coordinates;
  /** An integer from 1 to 5. */
  stars: number | null;
  /** Modelled price of one room for one night. */
  nightly: Money;
  website: string | null;
};

export type MediaItem = {
  kind: 'webcam' | 'aerial';
  /** `null` for the resort's own page of cameras and for untitled cameras. */
  title: string | null;
  url: string;
};
