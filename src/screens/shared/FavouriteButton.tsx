import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import type { Resort } from '../../domain/resort';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { useTheme } from '../../ui/theme';

export function FavouriteButton({ resort }: { resort: Resort }): ReactElement {
  const { t, formatResortName } = useLocalization();
  const { color } = useTheme();
  const { toggleFavourite } = useActions();
  const isFavourite = useAppState((state) => state.user.favouriteIds.includes(resort.id));
  return (
    <IconButton
      icon={Star}
      label={t('row.favourite', { name: formatResortName(resort) })}
      isSelected={isFavourite}
      selectedColors={{ stroke: color.favouriteOutline, fill: color.favourite }}
      onPress={() => toggleFavourite(resort.id)}
    />
  );
}
