import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import type { Resort } from '../../domain/resort';
import { useLocalization } from '../../i18n/localization';
import { ListItem } from '../../ui/ListItem';
import { useOpenLink } from './useOpenLink';

export function WebsiteItem({ resort: { website } }: { resort: Resort }): ReactElement | null {
  const { t } = useLocalization();
  const openLink = useOpenLink();
  if (website === null) return null;
  return (
    <ListItem
      isExternal
      icon={Globe}
      title={t('resort.website')}
      onPress={() => openLink(website)}
    />
  );
}
