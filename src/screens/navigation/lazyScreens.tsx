import noop from 'lodash/noop';
import { createElement, useEffect, useState, type ComponentType } from 'react';
import { useLocalization } from '../../i18n/localization';
import { useAppState } from '../../state/hooks';
import { selectRefreshStatus } from '../../state/selectors/refresh';
import { useAsyncValue } from '../../state/useAsyncValue';
import { AsyncContent } from '../shared/AsyncContent';
import { Screen } from '../shared/Screen';
import type * as SecondaryScreensModule from './secondaryScreens';

type SecondaryScreens = typeof SecondaryScreensModule;

let loadedScreens: SecondaryScreens | null = null;

async function loadScreens(): Promise<SecondaryScreens> {
  loadedScreens = await import('./secondaryScreens');
  return loadedScreens;
}

/** Loads the secondary screens once the first ranking no longer needs the connection. */
export function usePreloadScreens(): void {
  const isIdle = useAppState((state) => {
    const { resortCount, pendingCount } = selectRefreshStatus(state);
    return resortCount > 0 && pendingCount === 0;
  });
  useEffect(() => {
    // Opening a screen repeats a failed load and reports it.
    if (isIdle) loadScreens().catch(noop);
  }, [isIdle]);
}

/** Unlike `React.lazy`, this renders a preloaded screen at once and can retry a failed load. */
export function createLazyScreen<Props extends object>(
  selectScreen: (screens: SecondaryScreens) => ComponentType<Props>,
): ComponentType<Props> {
  return function LazyScreen(props) {
    const { t } = useLocalization();
    const [preloadedScreens] = useState(loadedScreens);
    const result = useAsyncValue(loadScreens);
    const screens = result.kind === 'loaded' ? result.value : preloadedScreens;
    if (screens) return createElement(selectScreen(screens), props);

    return (
      <Screen title={t('appName')}>
        <AsyncContent result={result}>{() => null}</AsyncContent>
      </Screen>
    );
  };
}
