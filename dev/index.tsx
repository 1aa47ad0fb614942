import { registerRootComponent } from 'expo';
import { createDevEnvironment } from './createDevEnvironment';
import { DevApp } from './DevApp';

const environment = createDevEnvironment();

registerRootComponent(() => <DevApp environment={environment} />);
