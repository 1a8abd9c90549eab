const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;

/** Validates the value of `EXPO_PUBLIC_API_URL` and returns it without a trailing slash. */
export function parseApiUrl(value: unknown, { isRelease }: { isRelease: boolean }): string {
  const apiUrl = typeof value === 'string' ? value.trim().replace(/\/+$/, '') : '';
  if (!HTTP_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's URL, such as https://api.example.com; got "${apiUrl}".`,
    );
  }
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build; got "${apiUrl}".`);
  }
  return apiUrl;
}
