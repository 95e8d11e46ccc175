import { registerRootComponent } from 'expo';
import { createBrowserPorts } from './adapters/web/browserPorts';
import { App } from './App';
import { bundledCatalog } from './catalog/bundledCatalog';
import type { Ports } from './ports';

const ports: Ports = { ...createBrowserPorts(), catalog: bundledCatalog };

registerRootComponent(() => <App ports={ports} />);
