import partition from 'lodash/partition';
import sum from 'lodash/sum';
import type { ReactElement } from 'react';
import type { Pass } from '../../domain/resort';
import { useLocalization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import { useActions, useAppState } from '../../state/hooks';
import { selectRegionId } from '../../state/selectors/preferences';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { CheckboxItem } from '../../ui/ListItem';
import { SectionHeading } from '../../ui/SectionHeading';
import type { ScreenProps } from '../navigation/routes';
import { Screen, ScreenScrollView } from '../shared/Screen';

export function PassesScreen({ route, navigation }: ScreenProps<'Passes'>): ReactElement {
  const { t } = useLocalization();
  const { toggleHeldPass, updateFilters } = useActions();
  const passes = useAppState((state) => state.passes);
  const heldPassIds = useAppState((state) => state.user.heldPassIds);
  const regionId = useAppState(selectRegionId);
  const [regionPasses, otherPasses] = partition(
    passes,
    (pass) => pass.resortCountByRegion[regionId],
  );

  function togglePass({ id }: Pass): void {
    const turnsOnFilter = route.params?.purpose === 'filter' && !heldPassIds.includes(id);
    toggleHeldPass(id);
    if (turnsOnFilter) updateFilters({ passesOnly: true });
  }

  function renderSection(title: string, sectionPasses: readonly Pass[]): ReactElement | null {
    if (sectionPasses.length === 0) return null;
    return (
      <>
        <SectionHeading title={title} />
        <ListCard>
          {sectionPasses.map((pass) => (
            <CheckboxItem
              key={pass.id}
              title={pass.name}
              subtitle={joinFacts([
                t('ranking.resortCount', { count: sum(Object.values(pass.resortCountByRegion)) }),
                t('passes.season', { season: pass.season }),
              ])}
              isChecked={heldPassIds.includes(pass.id)}
              onPress={() => togglePass(pass)}
            />
          ))}
        </ListCard>
      </>
    );
  }

  return (
    <Screen
      title={t('passes.title')}
      actions={
        <Button variant="plain" label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <ScreenScrollView>
        {renderSection(t(`regions.${regionId}`), regionPasses)}
        {renderSection(t('passes.elsewhere'), otherPasses)}
      </ScreenScrollView>
    </Screen>
  );
}
