import type { ReactElement } from 'react';
import { getLodgingBounds, RING_RADII_M, type ListedLodging } from '../../domain/lodging';
import { canShowTiles, type MapPin, type MapScene } from '../../domain/mapScene';
import type { Resort } from '../../domain/resort';
import type { Base, LiftLine } from '../../domain/surroundings';
import { useLocalization } from '../../i18n/localization';
import { useTheme } from '../../ui/theme';
import { SceneMap } from '../shared/SceneMap';

const LIFT_PIN_ID = 'lift';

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
    bounds: getLodgingBounds(base),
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
