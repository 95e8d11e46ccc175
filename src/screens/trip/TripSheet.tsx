import { useState, type ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { Sheet } from '../shared/Sheet';
import { DatesSection } from './DatesSection';
import { OriginSection } from './OriginSection';
import { PartySection } from './PartySection';
import { TownSearch } from './TownSearch';

export function TripSheet(): ReactElement {
  const { t } = useLocalization();
  // The search takes over the sheet, so that its results fit above the keyboard.
  const [isChoosingTown, setIsChoosingTown] = useState(false);

  return (
    <Sheet title={t(isChoosingTown ? 'trip.startingFrom' : 'trip.title')}>
      {isChoosingTown ? (
        <TownSearch onClose={() => setIsChoosingTown(false)} />
      ) : (
        <>
          <DatesSection />
          <OriginSection onChooseTown={() => setIsChoosingTown(true)} />
          <PartySection />
        </>
      )}
    </Sheet>
  );
}
