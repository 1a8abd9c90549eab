import type { ExpoConfig } from 'expo/config';
import appJson from '../mobile/app.json';

const { name, slug, version } = appJson.expo;

/** This project runs in Expo Go and in a browser, neither of which reads the native build settings. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { bundler: 'metro', output: 'single', lang: 'en-GB' },
};

export default config;
