import '../src/adapters/phone/intlPolyfills';
import { registerRootComponent } from 'expo';
import { createPhonePorts } from '../src/adapters/phone/phonePorts';
import { DevApp } from './DevApp';

const platformPorts = createPhonePorts();

registerRootComponent(() => <DevApp platformPorts={platformPorts} />);
