import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { LocationStatus } from '../shared/LocationStatus';
import { TravelLimitGroup } from '../shared/TravelLimitGroup';

export function OriginSection({ onChooseTown }: { onChooseTown: () => void }): ReactElement {
  const { t } = useLocalization();
  const { enableLocation, disableLocation, setStartTown } = useActions();
  const isLocationEnabled = useAppState((state) => state.user.settings.isLocationEnabled);
  const startTown = useAppState((state) => state.user.startTown);

  return (
    <>
      <ChipGroup label={t('trip.startingFrom')}>
        <Chip
          icon={Navigation}
          label={t('trip.myLocation')}
          isSelected={isLocationEnabled}
          onPress={isLocationEnabled ? disableLocation : () => void enableLocation()}
        />
        <Chip
          icon={MapPin}
          label={startTown?.name ?? t('trip.townLabel')}
          isSelected={startTown !== null}
          onPress={onChooseTown}
        />
        {startTown && (
          <Chip
            icon={X}
            accessibilityLabel={t('trip.removeTown', { name: startTown.name })}
            onPress={() => setStartTown(null)}
          />
        )}
      </ChipGroup>
      <LocationStatus />
      <TravelLimitGroup />
    </>
  );
}
