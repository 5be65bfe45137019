import { DataSourcesScreen } from './DataSources.screen';
import { PrivacyScreen } from './Privacy.screen';
import { SettingsScreen } from './Settings.screen';
import { SyncScreen } from './Sync.screen';

export const settingsRoutes = {
  Settings: SettingsScreen,
  Sync: SyncScreen,
  Privacy: PrivacyScreen,
  DataSources: DataSourcesScreen,
};
