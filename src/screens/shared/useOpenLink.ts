import { isHttpUrl } from '../../domain/httpUrl';
import { useLocalization } from '../../i18n/localization';
import { usePorts } from '../../state/hooks';
import { useToast } from '../../ui/Toast';

/** Returns a function that opens an http(s) URL in the external browser and reports a failure. */
export function useOpenLink(): (url: string) => void {
  const { links } = usePorts();
  const { t } = useLocalization();
  const showToast = useToast();

  async function openLink(url: string): Promise<void> {
    const result = isHttpUrl(url) ? await links.openInExternalBrowser(url) : 'failed';
    if (result === 'failed') showToast(t('common.linkFailed'));
  }

  return (url) => void openLink(url);
}
