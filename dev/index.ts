import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createExpoServices } from '@/services/device/deviceServices';
import { navigationRef } from '@/services/navigationRef';

import { DevApp } from './DevApp';
import { browserConnectivity } from './fakes/browserConnectivity';
import { browserDateTimePicker } from './fakes/browserDateTimePicker';
import { browserFileTransfer } from './fakes/browserFileTransfer';
import { browserMediaPicker } from './fakes/browserMediaPicker';
import { browserSharing } from './fakes/browserSharing';
import { browserStorage, browserTokenStore } from './fakes/browserStorage';
import { browserUnsentFileStore } from './fakes/browserUnsentFileStore';
import { createDevReminderServices } from './fakes/devReminderServices';

const DEV_API_PORT = 3000;
const isBrowser = Platform.OS === 'web';

/** The dev server runs on the computer that serves the bundle. The exported preview is served by the API's own origin. */
function getApiUrl(): string {
  if (isBrowser && !__DEV__) return window.location.origin;
  const hostname = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_API_PORT}`;
}

const browserServices = {
  storage: browserStorage,
  tokenStore: browserTokenStore,
  connectivity: browserConnectivity,
  dateTimePicker: browserDateTimePicker,
  fileTransfer: browserFileTransfer,
  unsentFileStore: browserUnsentFileStore,
  mediaPicker: browserMediaPicker,
  sharing: browserSharing,
};

const apiUrl = getApiUrl();
const services = {
  ...createExpoServices(apiUrl),
  ...(isBrowser && browserServices),
  ...createDevReminderServices({ apiUrl, isBrowser }),
};

// The benchmark opens each screen through it.
Object.assign(globalThis, { navigationRef });

registerRootComponent(() => createElement(DevApp, { services }));
