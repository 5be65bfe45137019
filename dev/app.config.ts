import path from 'node:path';
import { getConfig, type ExpoConfig } from 'expo/config';

const { exp: productionConfig } = getConfig(path.dirname(__dirname), { skipPlugins: true });

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: productionConfig.icon },
};

export default config;
