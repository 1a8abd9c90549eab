import * as Speech from 'expo-speech';
import { logFailure } from './logFailure';

/** Slightly below the default of 1, for young listeners. */
const SPEECH_RATE = 0.9;

export function speakText(text: string): void {
  // `speak` queues utterances, so a new one must stop the current one first.
  const utterance = Speech.stop().then(() => Speech.speak(text, { rate: SPEECH_RATE }));
  logFailure('speakText', utterance);
}
