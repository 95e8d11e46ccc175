import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AddressQuery } from '../../domain/address';
import type { ResortId } from '../../domain/resort';

export type RouteParams = {
  /** `useAddressQuery` writes the query, and only the `applyAddress` action reads it. */
  Ranking: AddressQuery | undefined;
  Weights: undefined;
  Trip: undefined;
  Filters: undefined;
  Shortlist: undefined;
  Search: undefined;
  RegionMap: undefined;
  Resort: { resortId: ResortId };
  Lodging: { resortId: ResortId };
  Media: { resortId: ResortId };
  /** `resorts` is a comma-separated list. Without it, the screen shows the saved shortlist. */
  Compare: { resorts?: string } | undefined;
  /** With `purpose: 'filter'`, choosing a pass also turns on "Passes only". */
  Passes: { purpose: 'filter' } | undefined;
  Settings: undefined;
  About: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
