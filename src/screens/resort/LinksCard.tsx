import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { buildDirectionsUrl, buildPisteMapUrl } from '../../domain/outboundLinks';
import type { Resort } from '../../domain/resort';
import { useLocalization } from '../../i18n/localization';
import { usePorts } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { useOpenLink } from '../shared/useOpenLink';
import { WebsiteItem } from '../shared/WebsiteItem';

export function LinksCard({ resort }: { resort: Resort }): ReactElement {
  const { t } = useLocalization();
  const { directionsProvider } = usePorts().links;
  const openLink = useOpenLink();
  return (
    <ListCard>
      <WebsiteItem resort={resort} />
      <ListItem
        isExternal
        icon={MapIcon}
        title={t('resort.pisteMap')}
        onPress={() => openLink(buildPisteMapUrl(resort))}
      />
      <ListItem
        isExternal
        icon={Route}
        title={t('resort.directions')}
        onPress={() => openLink(buildDirectionsUrl(resort, directionsProvider))}
      />
    </ListCard>
  );
}
