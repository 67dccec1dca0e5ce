import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createPhoneServices } from '@/services/phone-services';
import { createSentryCrashReporter } from '@/services/sentry-crash-reporter';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services = createPhoneServices(new URL(apiUrl).origin);

const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
if (sentryDsn && !__DEV__) services.crashReporter = createSentryCrashReporter(sentryDsn);

registerRootComponent(() => createElement(App, { services }));
