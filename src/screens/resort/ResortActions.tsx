import Columns2 from 'lucide-react-native/icons/columns-2';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { buildResortPath } from '../../domain/address';
import type { ScoredResort } from '../../domain/scoring/scoreFactors';
import { useLocalization } from '../../i18n/localization';
import { useAppState } from '../../state/hooks';
import { selectTrip } from '../../state/selectors/preferences';
import { IconButton } from '../../ui/IconButton';
import { FavouriteButton } from '../shared/FavouriteButton';
import { useShare } from '../shared/useShare';
import { useToggleShortlisted } from '../shared/useToggleShortlisted';

export function ResortActions({ scored }: { scored: ScoredResort }): ReactElement {
  const { resort } = scored;
  const { t } = useLocalization();
  const shareContent = useShare();
  const toggleShortlisted = useToggleShortlisted();
  const trip = useAppState(selectTrip);
  const isShortlisted = useAppState((state) => state.user.shortlistIds.includes(resort.id));

  return (
    <>
      <IconButton
        icon={Columns2}
        label={t('resort.addToCompare')}
        isSelected={isShortlisted}
        onPress={() => toggleShortlisted(resort.id)}
      />
      <IconButton
        icon={Share}
        label={t('share.action')}
        onPress={() => shareContent({ resorts: [scored], path: buildResortPath(resort.id, trip) })}
      />
      <FavouriteButton resort={resort} />
    </>
  );
}
