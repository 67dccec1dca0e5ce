import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createPhoneServices } from '@/services/phone-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services = createPhoneServices(new URL(apiUrl).origin);

registerRootComponent(() => createElement(App, { services }));
