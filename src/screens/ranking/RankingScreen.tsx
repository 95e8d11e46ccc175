import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { IconButton } from '../../ui/IconButton';
import { useIsShort } from '../../ui/layout';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../shared/Screen';
import { RankingButtons } from './RankingButtons';
import { RankingList } from './RankingList';
import { RankingToolbar } from './RankingToolbar';

export function RankingScreen({ navigation }: ScreenProps<'Ranking'>): ReactElement {
  const { t } = useLocalization();
  const isShort = useIsShort();

  return (
    <Screen
      title={t('appName')}
      header="root"
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon={MapIcon}
            label={t('map.title')}
            onPress={() => navigation.navigate('RegionMap')}
          />
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      toolbar={!isShort && <RankingToolbar />}
    >
      {/* The buttons precede the list in focus order, or hundreds of rows would come first. */}
      <RankingButtons />
      <RankingList toolbar={isShort && <RankingToolbar />} />
    </Screen>
  );
}
