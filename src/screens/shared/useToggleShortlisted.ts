import type { ResortId } from '../../domain/resort';
import { MAX_COMPARED_COUNT } from '../../domain/userData';
import { useLocalization } from '../../i18n/localization';
import { useActions } from '../../state/hooks';
import { useToast } from '../../ui/Toast';

/** Returns a function that toggles a resort in the shortlist and reports the outcome. */
export function useToggleShortlisted(): (resortId: ResortId) => void {
  const { toggleShortlisted } = useActions();
  const { t } = useLocalization();
  const showToast = useToast();
  return (resortId) =>
    showToast(t(`compare.${toggleShortlisted(resortId)}`, { max: MAX_COMPARED_COUNT }));
}
