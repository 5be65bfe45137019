import { SettingsScreen } from './Settings.screen';

export const settingsRoutes = { Settings: SettingsScreen };
