import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { getNightCount } from '../../domain/tripCost';
import { useLocalization } from '../../i18n/localization';
import { formatNightCount, joinFacts } from '../../i18n/resortText';
import { useAppState } from '../../state/hooks';
import { selectCostContext } from '../../state/selectors/preferences';
import { Chip } from '../../ui/Chip';
import { useAppNavigation } from '../navigation/routes';

export function PartyChip(): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const { party, trip } = useAppState(selectCostContext);
  const label = joinFacts([
    localization.t('trip.skierCount', { count: party.skierCount }),
    formatNightCount(getNightCount(trip), localization),
  ]);
  return <Chip icon={Users} label={label} onPress={() => navigation.navigate('Trip')} />;
}
