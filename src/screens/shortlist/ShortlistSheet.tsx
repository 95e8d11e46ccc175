import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_COMPARED_COUNT } from '../../domain/userData';
import { useLocalization } from '../../i18n/localization';
import { formatCountries, joinFacts } from '../../i18n/resortText';
import { useActions, useAppState } from '../../state/hooks';
import { selectResortsById, selectShortlistIds } from '../../state/selectors/resorts';
import { useRanking } from '../../state/useRanking';
import { AppText } from '../../ui/AppText';
import { CheckboxItem } from '../../ui/ListItem';
import { Sheet } from '../shared/Sheet';

const OFFERED_TOP_COUNT = 20;

/** Offers the shortlist, the favourites of every region and the top of the ranking. */
export function ShortlistSheet(): ReactElement {
  const localization = useLocalization();
  const { t, formatResortName } = localization;
  const { toggleShortlisted, loadRegions } = useActions();
  const resortsById = useAppState(selectResortsById);
  const shortlistIds = useAppState(selectShortlistIds);
  const favouriteIds = useAppState((state) => state.user.favouriteIds);
  const rankedIds = useRanking().map(({ scored }) => scored.resort.id);
  // Fixed on opening, so that rows do not move as they are ticked.
  const [initialIds] = useState(shortlistIds);
  const offeredIds = new Set([
    ...initialIds,
    ...favouriteIds,
    ...rankedIds.slice(0, OFFERED_TOP_COUNT),
  ]);
  const resorts = [...offeredIds].flatMap((resortId) => resortsById.get(resortId) ?? []);

  useEffect(() => {
    void loadRegions();
  }, [loadRegions]);

  return (
    <Sheet title={t('compare.choose')}>
      <AppText variant="caption" tone="muted">
        {t('compare.chooseHint')}
      </AppText>
      <View>
        {resorts.map((resort) => {
          const rank = rankedIds.indexOf(resort.id) + 1;
          const isChecked = shortlistIds.includes(resort.id);
          return (
            <CheckboxItem
              key={resort.id}
              title={formatResortName(resort)}
              subtitle={joinFacts([
                favouriteIds.includes(resort.id) && t('compare.favourite'),
                rank > 0 && t('resort.rank', { rank, total: rankedIds.length }),
                formatCountries(resort, localization),
              ])}
              isChecked={isChecked}
              isDisabled={!isChecked && shortlistIds.length >= MAX_COMPARED_COUNT}
              onPress={() => toggleShortlisted(resort.id)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
