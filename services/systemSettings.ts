import { Linking } from 'react-native';

export interface SystemSettingsService {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export const deviceSystemSettings: SystemSettingsService = { openSettings: () => Linking.openSettings() };
