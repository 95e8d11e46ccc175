import * as L from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import type { MapProps } from '../../../ports';
import { OPENSTREETMAP_CREDIT } from '../../buildSettings';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export type TileSettings = {
  /** A URL template with `{z}`, `{x}` and `{y}` placeholders. */
  tileUrl: string;
  /** Plain text. */
  tileCredit: string;
};

type Props = TileSettings & Pick<MapProps, 'colors'> & { map: L.Map };

/** The tiles and their credit. Leaflet's attribution control would parse `tileCredit` as HTML. */
export function BaseMap({ map, tileUrl, tileCredit, colors }: Props): ReactElement {
  useEffect(() => {
    const layer = L.tileLayer(tileUrl).addTo(map);
    return () => {
      map.removeLayer(layer);
    };
  }, [map, tileUrl]);

  return (
    <div className="map-credit" style={{ backgroundColor: colors.surface, color: colors.text }}>
      {tileCredit === OPENSTREETMAP_CREDIT ? (
        <a href={OPENSTREETMAP_COPYRIGHT_URL} target="_blank" rel="noreferrer">
          {tileCredit}
        </a>
      ) : (
        tileCredit
      )}
    </div>
  );
}
