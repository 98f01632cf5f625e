import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';

import { createBrowserServices } from './services/createBrowserServices';

const services = createBrowserServices();

registerRootComponent(() => createElement(App, { services }));
