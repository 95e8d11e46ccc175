import { Fragment, type ReactElement } from 'react';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import { useLocalization } from '../../i18n/localization';
import { useResorts } from '../../state/useResorts';
import { EmptyState } from '../../ui/EmptyState';
import { useAppNavigation } from '../navigation/routes';
import { AsyncContent } from './AsyncContent';
import { Screen } from './Screen';

type ResortLoaderProps = { slug: string; children: (scored: ScoredResort) => ReactElement };

/** Resolves a slug from an address, showing a screen of its own until that succeeds. */
export function ResortLoader({ slug, children }: ResortLoaderProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const result = useResorts([slug.trim().toLowerCase()]);
  const scored = result.kind === 'loaded' ? result.value[0] : undefined;
  if (scored) return <Fragment key={scored.resort.id}>{children(scored)}</Fragment>;

  const searchAction = { label: t('search.title'), onPress: () => navigation.replace('Search') };
  return (
    <Screen title={t('appName')}>
      <AsyncContent result={result}>
        {() => <EmptyState message={t('address.unknownResort')} action={searchAction} />}
      </AsyncContent>
    </Screen>
  );
}
