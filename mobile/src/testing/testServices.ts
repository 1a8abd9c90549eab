import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import type {
  AnimationPlayerProps,
  HapticEffect,
  KeyValueStore,
  Services,
  SharedFile,
} from '../services/types';
import { hashText } from './builders';
import { openSqlJsConnection } from './sqlJsConnection';
import { createTestClock } from './testClock';

export function createMemoryStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
}

function createTestNetwork() {
  const store = createStore(() => true);
  return {
    setConnected: (isConnected: boolean) => store.setState(isConnected, true),
    subscribe: (listener: (isConnected: boolean) => void) => {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}

/** One device. Its database and stores outlive a render, so that rendering again is a restart. */
export async function createTestServices(now?: string) {
  const connection = await openSqlJsConnection();

  return {
    apiUrl: 'https://api.test',
    openConnection: () => Promise.resolve(connection),
    secureStore: createMemoryStore(),
    settingsStore: createMemoryStore(),
    clock: createTestClock(now),
    crypto: { generateId: randomUUID, hashText: (text: string) => Promise.resolve(hashText(text)) },
    network: createTestNetwork(),
    getTimeZone: jest.fn(() => 'UTC'),
    playHaptic: jest.fn<undefined, [HapticEffect]>(),
    speakText: jest.fn<undefined, [string]>(),
    copyText: jest.fn<Promise<void>, [string]>(() => Promise.resolve()),
    shareFile: jest.fn<Promise<void>, [SharedFile]>(() => Promise.resolve()),
    deleteSharedFiles: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    interceptBackButton: jest.fn<() => void, [() => void]>(() => jest.fn()),
    AnimationPlayer: jest.fn<null, [AnimationPlayerProps]>(() => null),
  } satisfies Services;
}
