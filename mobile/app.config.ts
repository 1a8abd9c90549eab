// Lets this file import other TypeScript modules.
import 'tsx/cjs';
import type { ConfigContext } from 'expo/config';
import { parseApiUrl } from './src/services/apiUrl';

/** Returns app.json unchanged. A release build with an invalid server URL fails here instead of at launch. */
export default function getAppConfig({ config }: ConfigContext) {
  if (process.env.NODE_ENV === 'production') {
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });
  }
  return config;
}
