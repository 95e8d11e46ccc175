import noop from 'lodash/noop';
import type { Ports } from '../../ports';
import { buildSettings } from '../buildSettings';
import { createSharedPorts } from '../device/sharedPorts';
import { browserLinks } from './browserLinks';
import { BrowserList } from './BrowserList';
import { browserLocation } from './browserLocation';
import { BrowserModalLayer } from './BrowserModalLayer';
import { BrowserSlideIn } from './BrowserSlideIn';
import { BrowserSlider } from './BrowserSlider';
import { browserStorage } from './browserStorage';
import { startFocusRestoration } from './focusRestoration';
import { createWebMap } from './map/createWebMap';

export function createBrowserPorts(): Omit<Ports, 'catalog'> {
  startFocusRestoration();
  const sharedPorts = createSharedPorts();
  // In Chromium, NetInfo listens only to `navigator.connection`, which can miss these events.
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => void sharedPorts.connectivity.checkOnline());
  }

  return {
    ...sharedPorts,
    locale: {
      ...sharedPorts.locale,
      setDocumentLanguage(languageTag) {
        document.documentElement.lang = languageTag;
      },
    },
    storage: browserStorage,
    location: browserLocation,
    links: browserLinks,
    haptics: { playSelectionFeedback: noop },
    components: {
      List: BrowserList,
      SlideIn: BrowserSlideIn,
      Slider: BrowserSlider,
      Map: createWebMap(buildSettings),
      ModalLayer: BrowserModalLayer,
    },
  };
}
