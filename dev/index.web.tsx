import { registerRootComponent } from 'expo';
import { createBrowserPorts } from '../src/adapters/web/browserPorts';
import { DevApp } from './DevApp';

const platformPorts = createBrowserPorts();

registerRootComponent(() => <DevApp platformPorts={platformPorts} />);
