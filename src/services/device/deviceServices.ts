import { randomUUID } from 'expo-crypto';

import type { Clock } from './clock';
import { systemClock } from './clock';
import type { Connectivity } from './connectivity';
import { expoConnectivity } from './connectivity';
import type { DateTimePicker } from './dateTimePicker';
import { nativeDateTimePicker } from './dateTimePicker';
import type { FileTransfer } from './fileTransfer';
import { expoFileTransfer } from './fileTransfer';
import type { MediaPicker } from './mediaPicker';
import { expoMediaPicker } from './mediaPicker';
import type { ReminderServices } from './reminderServices';
import { expoReminderServices } from './reminderServices';
import type { Sharing } from './sharing';
import { expoSharing } from './sharing';
import type { KeyValueStorage } from './storage';
import { asyncStorage } from './storage';
import type { TokenStore } from './tokenStore';
import { secureTokenStore } from './tokenStore';
import type { UnsentFileStore } from './unsentFileStore';
import { expoUnsentFileStore } from './unsentFileStore';

/** Everything that the entry point passes to `<App>`. */
export type DeviceServices = ReminderServices & {
  apiUrl: string;
  /** Defaults to the global `fetch`. */
  fetch?: typeof fetch;
  createId: () => string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  clock: Clock;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  fileTransfer: FileTransfer;
  unsentFileStore: UnsentFileStore;
  mediaPicker: MediaPicker;
  sharing: Sharing;
};

export function createExpoServices(apiUrl: string): DeviceServices {
  return {
    ...expoReminderServices,
    apiUrl,
    createId: randomUUID,
    storage: asyncStorage,
    tokenStore: secureTokenStore,
    clock: systemClock,
    connectivity: expoConnectivity,
    dateTimePicker: nativeDateTimePicker,
    fileTransfer: expoFileTransfer,
    unsentFileStore: expoUnsentFileStore,
    mediaPicker: expoMediaPicker,
    sharing: expoSharing,
  };
}
