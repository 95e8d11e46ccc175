import Constants from 'expo-constants';
import { selectionAsync } from 'expo-haptics';
import { openDatabaseSync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Ports } from '../../ports';
import { buildSettings } from '../buildSettings';
import { createSharedPorts } from '../device/sharedPorts';
import { systemClock } from '../systemClock';
import { createPhoneMap } from './map/createPhoneMap';
import { createPhoneLinks } from './phoneLinks';
import { PhoneList } from './PhoneList';
import { createPhoneLocation } from './phoneLocation';
import { PhoneModalLayer } from './PhoneModalLayer';
import { PhoneSlideIn } from './PhoneSlideIn';
import { PhoneSlider } from './PhoneSlider';
import { createSqliteStorage } from './sqliteStorage';

export function createPhonePorts(): Omit<Ports, 'catalog'> {
  // On Android, mounting the native map without a Google key crashes the app.
  const canMountNativeMap =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

  return {
    ...createSharedPorts(),
    storage: createSqliteStorage(openDatabaseSync('where-to-ski.db')),
    location: createPhoneLocation(systemClock),
    links: createPhoneLinks({ webUrl: buildSettings.webUrl, clock: systemClock }),
    haptics: { playSelectionFeedback: () => void selectionAsync() },
    components: {
      List: PhoneList,
      SlideIn: PhoneSlideIn,
      Slider: PhoneSlider,
      Map: createPhoneMap({ canMountNativeMap }),
      ModalLayer: PhoneModalLayer,
    },
  };
}
