import BedDouble from 'lucide-react-native/icons/bed-double';
import Video from 'lucide-react-native/icons/video';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import { useLocalization } from '../../i18n/localization';
import { Button } from '../../ui/Button';
import { space } from '../../ui/theme';
import { useAppNavigation, type ScreenProps } from '../navigation/routes';
import { ConditionsNotice } from '../shared/ConditionsNotice';
import { ResortLoader } from '../shared/ResortLoader';
import { Screen, ScreenScrollView } from '../shared/Screen';
import { useOpenResorts } from '../shared/useOpenResorts';
import { ForecastCard } from './ForecastCard';
import { LinksCard } from './LinksCard';
import { MountainCard } from './MountainCard';
import { NoteCard } from './NoteCard';
import { PassesCard } from './PassesCard';
import { PricesCard } from './PricesCard';
import { ResortActions } from './ResortActions';
import { ResortHeader } from './ResortHeader';
import { ScoreCard } from './ScoreCard';
import { SnowCard } from './SnowCard';

function ResortDetail({ scored }: { scored: ScoredResort }): ReactElement {
  const { resort, outlook, today } = scored;
  const { t, formatResortName } = useLocalization();
  const navigation = useAppNavigation();
  // The cards below the first screenful render in a second pass, so that the screen opens sooner.
  const showsLowerCards = useDeferredValue(true, false);
  useOpenResorts([resort.id]);

  return (
    <Screen
      title={formatResortName(resort)}
      header="untitled"
      actions={<ResortActions scored={scored} />}
    >
      <ScreenScrollView>
        <ResortHeader scored={scored} />
        <ConditionsNotice />
        <ScoreCard scored={scored} />
        <View style={styles.buttons}>
          <Button
            icon={Video}
            label={t('media.title')}
            onPress={() => navigation.navigate('Media', { resortId: resort.id })}
            style={styles.button}
          />
          <Button
            icon={BedDouble}
            label={t('lodging.open')}
            onPress={() => navigation.navigate('Lodging', { resortId: resort.id })}
            style={styles.button}
          />
        </View>
        <SnowCard scored={scored} />
        {showsLowerCards && (
          <>
            {outlook && <ForecastCard days={outlook.forecastDays} today={today} />}
            <PricesCard scored={scored} />
            <MountainCard resort={resort} />
            <PassesCard resort={resort} />
            <LinksCard resort={resort} />
            <NoteCard resortId={resort.id} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function ResortScreen({ route }: ScreenProps<'Resort'>): ReactElement {
  return (
    <ResortLoader slug={route.params.resortId}>
      {(scored) => <ResortDetail scored={scored} />}
    </ResortLoader>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
