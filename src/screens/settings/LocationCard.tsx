import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { ItemText, ListItem } from '../../ui/ListItem';
import { space, useTheme } from '../../ui/theme';
import { useAppNavigation } from '../navigation/routes';
import { LocationStatus } from '../shared/LocationStatus';

export function LocationCard(): ReactElement {
  const { t } = useLocalization();
  const { color } = useTheme();
  const navigation = useAppNavigation();
  const { enableLocation, disableLocation } = useActions();
  const isOn = useAppState(
    (state) => state.user.settings.isLocationEnabled || state.locationStatus === 'reading',
  );
  const startTown = useAppState((state) => state.user.startTown);
  // react-native-web colours the thumb of a switch that is on with a prop of its own.
  const browserProps: object = { activeThumbColor: color.sliderThumb };

  return (
    <ListCard>
      <View style={styles.row}>
        <Navigation size={20} color={color.accent} />
        <ItemText title={t('settings.location')} subtitle={t('settings.locationHint')} />
        <Switch
          accessibilityLabel={t('settings.location')}
          value={isOn}
          trackColor={{ false: color.textMuted, true: color.factor.snow }}
          thumbColor={color.sliderThumb}
          onValueChange={(shouldEnable) => (shouldEnable ? enableLocation() : disableLocation())}
          style={styles.switch}
          {...browserProps}
        />
      </View>
      <LocationStatus />
      <ListItem
        icon={MapPin}
        title={t('settings.startTown')}
        subtitle={startTown?.name}
        onPress={() => navigation.navigate('Trip')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  switch: { height: 28 },
});
