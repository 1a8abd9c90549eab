import { App } from '@tallyberry/mobile/src/App';
import { createPhoneServices } from '@tallyberry/mobile/src/services/phone/createPhoneServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { getBrowserApiUrl, getPhoneApiUrl } from './apiUrl';
import { browserStandIns } from './standIns/browserStandIns';

const services =
  Platform.OS === 'web'
    ? { ...createPhoneServices(getBrowserApiUrl()), ...browserStandIns }
    : createPhoneServices(getPhoneApiUrl());

registerRootComponent(() => createElement(App, { services }));
