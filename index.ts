import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { redactUncaughtErrors } from '@/features/recovery/redactError';
import { refreshInBackground } from '@/features/reminders/services/refreshInBackground';
import { createExpoServices } from '@/services/device/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://'))
  throw new Error('EXPO_PUBLIC_API_URL must be an https:// URL at build time');

const services = createExpoServices(apiUrl.replace(/\/+$/, ''));

redactUncaughtErrors();
services.backgroundTask.define(() => refreshInBackground(services));
registerRootComponent(() => createElement(App, { services }));
