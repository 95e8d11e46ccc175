import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { buildAerialSearchLink, buildCameraSearchLink } from '../../domain/outboundLinks';
import type { Resort } from '../../domain/resort';
import { useLocalization } from '../../i18n/localization';
import { useSurroundings } from '../../state/useSurroundings';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListItem } from '../../ui/ListItem';
import { SectionHeading } from '../../ui/SectionHeading';
import type { ScreenProps } from '../navigation/routes';
import { AsyncContent } from '../shared/AsyncContent';
import { ResortLoader } from '../shared/ResortLoader';
import { Screen, ScreenScrollView } from '../shared/Screen';
import { useOpenLink } from '../shared/useOpenLink';
import { WebsiteItem } from '../shared/WebsiteItem';
import { MediaRow } from './MediaRow';

function MediaList({ resort }: { resort: Resort }): ReactElement {
  const { t, formatResortName } = useLocalization();
  const openLink = useOpenLink();
  const surroundings = useSurroundings(resort.id);
  const searches = [
    { title: t('media.searchCameras'), ...buildCameraSearchLink(resort) },
    { title: t('media.searchAerials'), ...buildAerialSearchLink(resort) },
  ];

  return (
    <Screen title={t('media.title')}>
      <ScreenScrollView>
        <AsyncContent result={surroundings}>
          {({ media }) =>
            media.length === 0 ? (
              <EmptyState message={t('media.empty', { name: formatResortName(resort) })} />
            ) : (
              <>
                <SectionHeading title={formatResortName(resort)} />
                <ListCard>
                  {media.map((item) => (
                    <MediaRow key={item.url} item={item} resort={resort} />
                  ))}
                </ListCard>
              </>
            )
          }
        </AsyncContent>
        <SectionHeading title={t('media.findMore')} />
        <ListCard>
          {searches.map(({ title, provider, url }) => (
            <ListItem
              key={url}
              isExternal
              icon={Search}
              title={title}
              subtitle={provider}
              onPress={() => openLink(url)}
            />
          ))}
          <WebsiteItem resort={resort} />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

export function MediaScreen({ route }: ScreenProps<'Media'>): ReactElement {
  return (
    <ResortLoader slug={route.params.resortId}>
      {({ resort }) => <MediaList resort={resort} />}
    </ResortLoader>
  );
}
