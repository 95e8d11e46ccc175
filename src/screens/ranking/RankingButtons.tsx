import Columns2 from 'lucide-react-native/icons/columns-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { MIN_COMPARED_COUNT } from '../../domain/userData';
import { useLocalization } from '../../i18n/localization';
import { useAppState } from '../../state/hooks';
import {
  selectActivePreset,
  selectIsPresetEdited,
  selectTrip,
} from '../../state/selectors/preferences';
import { selectShortlistIds } from '../../state/selectors/resorts';
import { useRanking } from '../../state/useRanking';
import { FloatingBar, FloatingButton } from '../../ui/FloatingButton';
import { useIsNarrow } from '../../ui/layout';
import { useAppNavigation } from '../navigation/routes';

const COMPARED_TOP_COUNT = 3;

function WeightsButton(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const preset = useAppState(selectActivePreset);
  const isEdited = useAppState(selectIsPresetEdited);
  const isNarrow = useIsNarrow();
  return (
    <FloatingButton
      variant="primary"
      icon={SlidersHorizontal}
      label={t('weights.open')}
      detail={
        preset && !isEdited && !isNarrow ? (preset.name ?? t('weights.builtInName')) : undefined
      }
      onPress={() => navigation.navigate('Weights')}
    />
  );
}

function CompareTopButton(): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const resortIds = useRanking()
    .slice(0, COMPARED_TOP_COUNT)
    .map(({ scored }) => scored.resort.id);
  if (resortIds.length < MIN_COMPARED_COUNT) return null;
  return (
    <FloatingButton
      variant="secondary"
      icon={Columns2}
      label={t('ranking.compareTop', { number: resortIds.length })}
      onPress={() => navigation.navigate('Compare', { resorts: resortIds.join(',') })}
    />
  );
}

/** Compare appears once the user is choosing: with a shortlist, a trip or the favourites filter. */
export function RankingButtons(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const shortlistCount = useAppState(selectShortlistIds).length;
  const isChoosing = useAppState(
    (state) => selectTrip(state) !== null || state.user.filters.favouritesOnly,
  );

  return (
    <FloatingBar>
      <WeightsButton />
      {shortlistCount === 0 && isChoosing && <CompareTopButton />}
      {shortlistCount > 0 && (
        <FloatingButton
          variant="secondary"
          icon={Columns2}
          label={t('ranking.compareShortlist', { number: shortlistCount })}
          onPress={() => navigation.navigate('Compare')}
        />
      )}
    </FloatingBar>
  );
}
