import Info from 'lucide-react-native/icons/info';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { useAppState } from '../../state/hooks';
import { selectHeldPasses } from '../../state/selectors/preferences';
import { ListCard } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import type { ScreenProps } from '../navigation/routes';
import { Screen, ScreenScrollView } from '../shared/Screen';
import { ClearDataButton } from './ClearDataButton';
import { LanguageCard } from './LanguageCard';
import { LocationCard } from './LocationCard';
import { UnitsCard } from './UnitsCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useLocalization();
  const heldPassNames = useAppState(selectHeldPasses).map((pass) => pass.shortName);

  return (
    <Screen title={t('settings.title')}>
      <ScreenScrollView>
        <LocationCard />
        <ListCard>
          <ListItem
            icon={Ticket}
            title={t('passes.title')}
            subtitle={heldPassNames.join(', ') || t('passes.noneHeld')}
            onPress={() => navigation.navigate('Passes')}
          />
        </ListCard>
        <UnitsCard />
        <LanguageCard />
        <ListCard>
          <ListItem
            icon={Info}
            title={t('about.open')}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
        <ListCard>
          <ClearDataButton />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
