import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/createDeviceServices';

void preventAutoHideAsync();
const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services, onReady: hideSplashScreen }));
