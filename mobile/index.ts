import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { parseApiUrl } from './src/services/apiUrl';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });
const services = createPhoneServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
