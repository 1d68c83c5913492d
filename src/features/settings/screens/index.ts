import { AccountSettingsScreen } from './AccountSettingsScreen';

export const settingsScreens = { AccountSettings: AccountSettingsScreen };
