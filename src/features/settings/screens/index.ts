import { AccountSettingsScreen } from './AccountSettingsScreen';
import { LicencesScreen } from './LicencesScreen';
import { PrivacyScreen } from './PrivacyScreen';

export const settingsScreens = {
  AccountSettings: AccountSettingsScreen,
  Privacy: PrivacyScreen,
  Licences: LicencesScreen,
};
