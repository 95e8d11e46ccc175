import type { ReactElement } from 'react';
import { RING_RADII_M, type ListedLodging } from '../../domain/lodging';
import {
  canShowTiles,
  getBoundsOfPoints,
  listCircleCorners,
  type MapPin,
  type MapScene,
} from '../../domain/mapScene';
import type { Resort } from '../../domain/resort';
import type { Base, LiftLine } from '../../domain/surroundings';
import { useLocalization } from '../../i18n/localization';
import { useTheme } from '../../ui/theme';
import { SceneMap } from '../shared/SceneMap';

const LIFT_PIN_ID = 'lift';
/** The first view covers the outer ring and this many of the nearest places. */
const FITTED_LODGING_COUNT = 5;

type LodgingMapProps = {
  resort: Resort;
  base: Base;
  baseName: string;
  lifts: readonly LiftLine[];
  lodgings: readonly ListedLodging[];
  selectedNumber: number | null;
  onSelect: (lodgingNumber: number | null) => void;
};

export function LodgingMap(props: LodgingMapProps): ReactElement {
  const { resort, base, baseName, lifts, lodgings, selectedNumber, onSelect } = props;
  const { t, formatShortDistance } = useLocalization();
  const { color } = useTheme();

  const liftPin: MapPin = {
    id: LIFT_PIN_ID,
    position: base.position,
    number: null,
    color: color.text,
    contentColor: color.card,
    accessibilityLabel: baseName,
  };
  const lodgingPins = lodgings.map(({ number, lodging }) => ({
    id: String(number),
    position: lodging.position,
    number,
    color: color.pin,
    contentColor: color.onPin,
    accessibilityLabel: `${number}. ${lodging.name}`,
  }));
  const scene: MapScene = {
    bounds: getBoundsOfPoints([
      ...listCircleCorners(base.position, Math.max(...RING_RADII_M)),
      ...lodgingPins.slice(0, FITTED_LODGING_COUNT).map((pin) => pin.position),
    ]),
    showsTiles: canShowTiles(resort.regionId),
    lifts,
    rings: RING_RADII_M.map((radiusM) => ({
      center: base.position,
      radiusM,
      label: formatShortDistance(radiusM),
    })),
    pins: [liftPin, ...lodgingPins],
    dots: [],
  };

  return (
    <SceneMap
      scene={scene}
      description={t('lodging.mapSpoken', { lift: baseName })}
      selectedId={selectedNumber === null ? null : String(selectedNumber)}
      onSelect={(id) => onSelect(id === LIFT_PIN_ID ? null : Number(id))}
    />
  );
}
