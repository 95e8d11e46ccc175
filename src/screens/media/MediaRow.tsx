import Cctv from 'lucide-react-native/icons/cctv';
import Drone from 'lucide-react-native/icons/drone';
import { useState, type ReactElement } from 'react';
import { isHttpUrl } from '../../domain/outboundLinks';
import type { Resort } from '../../domain/resort';
import type { MediaItem } from '../../domain/surroundings';
import { useLocalization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import type { Links } from '../../ports';
import { useAppState, usePorts } from '../../state/hooks';
import { ListItem } from '../../ui/ListItem';
import { Notice } from '../../ui/Notice';
import { useOpenLink } from '../shared/useOpenLink';

function getHostname(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** The in-app browser cannot report a dead page, so the address is checked first where possible. */
async function openStream(url: string, links: Links): Promise<boolean> {
  if (!isHttpUrl(url)) return false;
  if (links.checkReachable && !(await links.checkReachable(url))) return false;
  return (await links.openInAppBrowser(url)) === 'opened';
}

export function MediaRow({ item, resort }: { item: MediaItem; resort: Resort }): ReactElement {
  const { website } = resort;
  const { t, formatResortName } = useLocalization();
  const { links } = usePorts();
  const openLink = useOpenLink();
  const isOnline = useAppState((state) => state.isOnline);
  const [status, setStatus] = useState<'idle' | 'opening' | 'unavailable'>('idle');

  async function handlePress(): Promise<void> {
    if (status === 'opening') return;
    setStatus('opening');
    const hasOpened = isOnline && (await openStream(item.url, links));
    setStatus(hasOpened ? 'idle' : 'unavailable');
  }

  return (
    <>
      <ListItem
        isExternal
        icon={item.kind === 'webcam' ? Cctv : Drone}
        title={item.title ?? t('media.untitled', { name: formatResortName(resort) })}
        subtitle={
          status === 'opening'
            ? t('common.loading')
            : joinFacts([t(`media.${item.kind}`), getHostname(item.url)])
        }
        onPress={() => void handlePress()}
      />
      {status === 'unavailable' && (
        <Notice
          tone="warning"
          message={t('media.unavailable')}
          actions={[
            { label: t('media.openAnyway'), onPress: () => openLink(item.url) },
            ...(website === null
              ? []
              : [{ label: t('resort.website'), onPress: () => openLink(website) }]),
          ]}
        />
      )}
    </>
  );
}
