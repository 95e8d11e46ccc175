import type { MeasuredResort } from '../../domain/scoring/measureResort';
import { useLocalization } from '../../i18n/localization';
import { formatSnowSummary, joinFacts } from '../../i18n/resortText';
import { usePorts } from '../../state/hooks';
import { useToast } from '../../ui/Toast';

type ShareContent = {
  heading?: string;
  resorts: readonly MeasuredResort[];
  isNumbered?: boolean;
  path: string;
};

/** The shared text has no scores, because a total can reveal the distance score. */
export function useShare(): (content: ShareContent) => void {
  const { links, forecast } = usePorts();
  const localization = useLocalization();
  const { t, formatResortName } = localization;
  const showToast = useToast();

  function hasRealSnow({ outlook }: MeasuredResort): boolean {
    return Boolean(outlook?.freshSnow) && !forecast.isSample;
  }

  function formatLine(measured: MeasuredResort): string {
    return joinFacts([
      formatResortName(measured.resort),
      hasRealSnow(measured) && formatSnowSummary(measured.outlook, localization),
    ]);
  }

  async function shareContent({ heading, resorts, isNumbered, path }: ShareContent): Promise<void> {
    const resortLines = resorts
      .map(formatLine)
      .map((line, index) => (isNumbered ? `${index + 1}. ${line}` : line));
    const credit = resorts.some(hasRealSnow) && t('conditions.credit');
    const lines = [heading, ...resortLines, credit, links.appUrlPrefix + path];
    const result = await links.shareText(lines.filter(Boolean).join('\n'));
    if (result === 'copied' || result === 'failed') showToast(t(`share.${result}`));
  }

  return (content) => void shareContent(content);
}
