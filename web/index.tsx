import { registerRootComponent } from 'expo';

import { WebMap } from './src/WebMap';
import { createWebServices } from './src/webServices';

const services = createWebServices();

registerRootComponent(() => <WebMap services={services} />);
