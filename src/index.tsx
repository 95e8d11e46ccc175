import './adapters/phone/intlPolyfills';
import { registerRootComponent } from 'expo';
import { createPhonePorts } from './adapters/phone/phonePorts';
import { App } from './App';
import { bundledCatalog } from './catalog/bundledCatalog';
import type { Ports } from './ports';

const ports: Ports = { ...createPhonePorts(), catalog: bundledCatalog };

registerRootComponent(() => <App ports={ports} />);
