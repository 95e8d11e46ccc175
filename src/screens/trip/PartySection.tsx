import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countDaysBetween } from '../../domain/dates';
import { MAX_PARTY_SIZE } from '../../domain/trip';
import { useLocalization } from '../../i18n/localization';
import { formatNightCount } from '../../i18n/resortText';
import { useActions, useAppState } from '../../state/hooks';
import { selectTrip } from '../../state/selectors/preferences';
import { AppText } from '../../ui/AppText';
import { Stepper } from '../../ui/Stepper';

/** One night before the first ski day and one after the last. */
const MAX_EXTRA_NIGHT_COUNT = 2;

export function PartySection(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { updateParty, setTrip } = useActions();
  const party = useAppState((state) => state.user.party);
  const trip = useAppState(selectTrip);

  return (
    <View>
      <AppText variant="label" tone="muted">
        {t('trip.party')}
      </AppText>
      <Stepper
        label={t('trip.skierCount', { count: party.skierCount })}
        decrementLabel={t('trip.fewerSkiers')}
        incrementLabel={t('trip.moreSkiers')}
        value={party.skierCount}
        minValue={1}
        maxValue={MAX_PARTY_SIZE}
        onChange={(skierCount) => updateParty({ skierCount })}
      />
      {trip && (
        <Stepper
          label={formatNightCount(trip.nightCount, localization)}
          decrementLabel={t('trip.fewerNights')}
          incrementLabel={t('trip.moreNights')}
          value={trip.nightCount}
          minValue={0}
          maxValue={countDaysBetween(trip.from, trip.to) + MAX_EXTRA_NIGHT_COUNT}
          onChange={(nightCount) => setTrip({ ...trip, nightCount })}
        />
      )}
      {trip?.nightCount !== 0 && (
        <Stepper
          label={t('trip.roomCount', { count: party.roomCount })}
          decrementLabel={t('trip.fewerRooms')}
          incrementLabel={t('trip.moreRooms')}
          value={party.roomCount}
          minValue={1}
          maxValue={MAX_PARTY_SIZE}
          onChange={(roomCount) => updateParty({ roomCount })}
        />
      )}
    </View>
  );
}
