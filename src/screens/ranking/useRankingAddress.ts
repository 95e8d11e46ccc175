import { useEffect } from 'react';
import { encodeWeights } from '../../domain/address';
import { useAppState } from '../../state/hooks';
import { selectRegionId, selectTrip } from '../../state/selectors/preferences';
import { useAppNavigation } from '../navigation/routes';

/** Mirrors the region, the trip and any shared weights into the route, and so into the address. */
export function useRankingAddress(): void {
  const navigation = useAppNavigation();
  const region = useAppState(selectRegionId);
  const trip = useAppState(selectTrip);
  const sharedWeights = useAppState((state) => state.addressOverrides.weights);

  useEffect(() => {
    navigation.replaceParams({
      region,
      ...(trip && { from: trip.from, to: trip.to }),
      ...(sharedWeights && { weights: encodeWeights(sharedWeights) }),
    });
  }, [navigation, region, trip, sharedWeights]);
}
