import Constants from 'expo-constants';

function formatApiUrl(hostname: string): string {
  return `http://${hostname}:${Number(process.env.EXPO_PUBLIC_API_PORT)}`;
}

/** The server runs on the computer from which the phone loaded the bundle. */
export function getPhoneApiUrl(): string {
  const metroAddress = Constants.expoConfig?.hostUri ?? 'localhost';
  return formatApiUrl(metroAddress.replace(/:\d+$/, ''));
}

/** An end-to-end test names its own server in the `apiUrl` query parameter. */
export function getBrowserApiUrl(): string {
  return new URLSearchParams(location.search).get('apiUrl') ?? formatApiUrl(location.hostname);
}
