import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DevShell } from './panel/DevShell';
import { createBrowserServices } from './services/createBrowserServices';

const services = createBrowserServices();

registerRootComponent(() => createElement(DevShell, { services }));
