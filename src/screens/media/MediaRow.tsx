import Cctv from 'lucide-react-native/icons/cctv';
import Drone from 'lucide-react-native/icons/drone';
import { useState, type ReactElement } from 'react';
import { isHttpUrl } from '../../domain/httpUrl';
import type { Resort } from '../../domain/resort';
import type { MediaItem } from '../../domain/surroundings';
import { useLocalization } from '../../i18n/localization';
import { joinFacts } from '../../i18n/resortText';
import { useAppState, usePorts } from '../../state/hooks';
import { ListItem } from '../../ui/ListItem';
import { Notice } from '../../ui/Notice';
import { useAppNavigation } from '../navigation/routes';
import { useOpenLink } from '../shared/useOpenLink';

function getHostname(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

export function MediaRow({ item, resort }: { item: MediaItem; resort: Resort }): ReactElement {
  const { website } = resort;
  const { t, formatResortName } = useLocalization();
  const { links } = usePorts();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const isOnline = useAppState((state) => state.isOnline);
  const [status, setStatus] = useState<'idle' | 'opening' | 'unavailable'>('idle');

  async function openStream(): Promise<void> {
    const hasOpened = isHttpUrl(item.url) && (await links.openInAppBrowser(item.url)) === 'opened';
    setStatus(hasOpened ? 'idle' : 'unavailable');
  }

  /** The in-app browser cannot report a dead page, so the address is checked where possible. */
  async function checkAndOpenStream(): Promise<void> {
    if (status === 'opening') return;
    setStatus('opening');
    const isReachable =
      isOnline && (!links.checkReachable || (await links.checkReachable(item.url)));
    if (isReachable && navigation.isFocused()) await openStream();
    else setStatus('unavailable');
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
        onPress={() => void checkAndOpenStream()}
      />
      {status === 'unavailable' && (
        <Notice
          tone="warning"
          message={t('media.unavailable')}
          actions={[
            { label: t('media.openAnyway'), onPress: () => void openStream() },
            ...(website === null
              ? []
              : [{ label: t('resort.website'), onPress: () => openLink(website) }]),
          ]}
        />
      )}
    </>
  );
}
