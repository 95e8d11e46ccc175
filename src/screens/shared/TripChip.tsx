import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { formatTripDates } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { selectToday, selectTrip } from '../../state/selectors/preferences';
import { Chip } from '../../ui/Chip';
import { useAppNavigation } from '../navigation/routes';

export function TripChip(): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const trip = useAppState(selectTrip);
  const dates = formatTripDates(trip, useAppState(selectToday), localization);
  return (
    <Chip
      icon={Calendar}
      trailingIcon={trip ? undefined : ChevronDown}
      label={dates}
      accessibilityLabel={localization.t('trip.datesSpoken', { dates })}
      onPress={() => navigation.navigate('Trip')}
    />
  );
}
