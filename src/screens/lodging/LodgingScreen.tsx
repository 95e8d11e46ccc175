import type { ReactElement } from 'react';
import type { Resort } from '../../domain/resort';
import { useLocalization } from '../../i18n/localization';
import { useSurroundings } from '../../state/useSurroundings';
import type { ScreenProps } from '../navigation/routes';
import { AsyncContent } from '../shared/AsyncContent';
import { ResortLoader } from '../shared/ResortLoader';
import { Screen } from '../shared/Screen';
import { LodgingBrowser } from './LodgingBrowser';

function ResortLodging({ resort }: { resort: Resort }): ReactElement {
  const { t, formatResortName } = useLocalization();
  const result = useSurroundings(resort.id);
  return (
    <Screen contentKind="map" title={t('lodging.title', { name: formatResortName(resort) })}>
      <AsyncContent result={result}>
        {(surroundings) => <LodgingBrowser resort={resort} surroundings={surroundings} />}
      </AsyncContent>
    </Screen>
  );
}

export function LodgingScreen({ route }: ScreenProps<'Lodging'>): ReactElement {
  return (
    <ResortLoader slug={route.params.resortId}>
      {({ resort }) => <ResortLodging resort={resort} />}
    </ResortLoader>
  );
}
