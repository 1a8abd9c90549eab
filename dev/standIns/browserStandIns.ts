import type { NetworkMonitor, Services, SharedFile } from '@tallyberry/mobile/src/services/types';
import { BrowserAnimationPlayer } from './BrowserAnimationPlayer';

const SECURE_KEY_PREFIX = 'secure.';

const secureStore: Services['secureStore'] = {
  getItem: (key) => Promise.resolve(localStorage.getItem(SECURE_KEY_PREFIX + key)),
  setItem: (key, value) => Promise.resolve().then(() => localStorage.setItem(SECURE_KEY_PREFIX + key, value)),
  removeItem: (key) => Promise.resolve().then(() => localStorage.removeItem(SECURE_KEY_PREFIX + key)),
};

/** In Chromium, NetInfo listens only to `navigator.connection` and not to these events. */
const network: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

function downloadFile({ fileName, mimeType, contents }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Logs `text`, and speaks it if a local voice exists. A remote voice would send it to the browser's vendor. */
function speakText(text: string): void {
  console.info(`Speech: ${text}`);
  const voice = speechSynthesis
    .getVoices()
    .find(({ localService, lang }) => localService && lang.startsWith('en'));
  if (voice) {
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
  }
}

function interceptEscapeKey(listener: () => void): () => void {
  function handleKeyUp({ key }: KeyboardEvent) {
    if (key === 'Escape') listener();
  }
  document.addEventListener('keyup', handleKeyUp);
  return () => document.removeEventListener('keyup', handleKeyUp);
}

/** Replacements for the services whose phone implementations do not work in a browser. */
export const browserStandIns = {
  secureStore,
  network,
  speakText,
  shareFile: downloadFile,
  deleteSharedFiles: () => undefined,
  playHaptic: () => undefined,
  keepScreenAwake: () => () => undefined,
  interceptBackButton: interceptEscapeKey,
  AnimationPlayer: BrowserAnimationPlayer,
} satisfies Partial<Services>;
