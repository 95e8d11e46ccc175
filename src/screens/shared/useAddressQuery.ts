import { useRoute } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { encodeOverrides } from '../../domain/address';
import type { AppState } from '../../state/appState';
import { useAppState } from '../../state/hooks';
import { selectRegionId, selectTrip } from '../../state/selectors/preferences';
import { useAppNavigation } from '../navigation/routes';

/**
 * Keeps a link's overrides in the route's address, so that they survive a reload on any screen.
 * With `includesSaved`, the address always names the region and the trip, so it can be copied.
 */
export function useAddressQuery({ includesSaved }: { includesSaved: boolean }): void {
  const navigation = useAppNavigation();
  const { params } = useRoute();
  const query = useAppState(
    useShallow((state: AppState) =>
      encodeOverrides({
        ...state.addressOverrides,
        ...(includesSaved && { regionId: selectRegionId(state), trip: selectTrip(state) }),
      }),
    ),
  );
  const isCurrent = isEqual(pickBy(query), pickBy(pick(params, Object.keys(query))));

  useEffect(() => {
    if (isCurrent) return undefined;
    // `setParams` re-renders the navigator, which should not delay painting the new rows.
    const timerId = setTimeout(() => navigation.setParams(query), 0);
    return () => clearTimeout(timerId);
  }, [navigation, query, isCurrent]);
}
