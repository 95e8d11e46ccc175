import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useLocalization } from '../../i18n/localization';
import { usePorts } from '../../state/hooks';
import { useIsMotionReduced } from '../../ui/motion';
import { useTheme, type Theme } from '../../ui/theme';
import { RankingScreen } from '../ranking/RankingScreen';
import { WeightsSheet } from '../weights/WeightsSheet';
import { CrashScreen } from './CrashScreen';
import { createLazyScreen, usePreloadScreens } from './lazyScreens';
import { createLinking } from './linking';
import { NotFoundScreen } from './NotFoundScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const AboutScreen = createLazyScreen((screens) => screens.AboutScreen);
const CompareScreen = createLazyScreen((screens) => screens.CompareScreen);
const FiltersSheet = createLazyScreen((screens) => screens.FiltersSheet);
const LodgingScreen = createLazyScreen((screens) => screens.LodgingScreen);
const MediaScreen = createLazyScreen((screens) => screens.MediaScreen);
const PassesScreen = createLazyScreen((screens) => screens.PassesScreen);
const RegionMapScreen = createLazyScreen((screens) => screens.RegionMapScreen);
const ResortScreen = createLazyScreen((screens) => screens.ResortScreen);
const SearchScreen = createLazyScreen((screens) => screens.SearchScreen);
const SettingsScreen = createLazyScreen((screens) => screens.SettingsScreen);
const ShortlistSheet = createLazyScreen((screens) => screens.ShortlistSheet);
const TripSheet = createLazyScreen((screens) => screens.TripSheet);

// Restarting at the current address could repeat the error.
const RESTART_STATE = { routes: [{ name: 'Ranking' }] };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

function getNavigationTheme({ isDark, color }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: color.background } };
}

export function RootNavigator(): ReactElement {
  const { links } = usePorts();
  const { t } = useLocalization();
  const theme = useTheme();
  const animation = useIsMotionReduced() ? 'fade' : 'default';
  const [hasRestarted, setHasRestarted] = useState(false);
  const linking = useMemo(() => createLinking(links), [links]);
  usePreloadScreens();

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setHasRestarted(true)}>
      <NavigationContainer
        linking={linking}
        theme={getNavigationTheme(theme)}
        initialState={hasRestarted ? RESTART_STATE : undefined}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, title: t('appName'), animation }}>
          <Stack.Screen name="Ranking" component={RankingScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="RegionMap" component={RegionMapScreen} />
          <Stack.Screen name="Resort" component={ResortScreen} />
          <Stack.Screen name="Lodging" component={LodgingScreen} />
          <Stack.Screen name="Media" component={MediaScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="Passes" component={PassesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="NotFound" component={NotFoundScreen} />
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="Weights" component={WeightsSheet} />
            <Stack.Screen name="Trip" component={TripSheet} />
            <Stack.Screen name="Filters" component={FiltersSheet} />
            <Stack.Screen name="Shortlist" component={ShortlistSheet} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
