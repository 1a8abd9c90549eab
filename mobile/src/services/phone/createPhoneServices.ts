import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../types';
import { AnimationPlayer } from './AnimationPlayer';
import { interceptBackButton } from './backButton';
import { copyText } from './clipboard';
import { crypto } from './crypto';
import { playHaptic } from './haptics';
import { keepScreenAwake } from './keepAwake';
import { createNetworkMonitor } from './network';
import { secureStore } from './secureStore';
import { deleteSharedFiles, shareFile } from './sharing';
import { speakText } from './speech';
import { openConnection } from './sqlite';
import { getTimeZone } from './timeZone';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    openConnection,
    secureStore,
    settingsStore: AsyncStorage,
    clock: { now: () => Date.now() },
    crypto,
    network: createNetworkMonitor(),
    getTimeZone,
    playHaptic,
    speakText,
    copyText,
    shareFile,
    deleteSharedFiles,
    keepScreenAwake,
    interceptBackButton,
    AnimationPlayer,
  };
}
