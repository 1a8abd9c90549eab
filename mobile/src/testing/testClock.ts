import { NOW } from './builders';

/** A clock that moves only when the test moves it. */
export function createTestClock(timestamp = NOW) {
  let time = Date.parse(timestamp);

  return {
    now: () => time,
    setTime: (newTimestamp: string) => {
      time = Date.parse(newTimestamp);
    },
    advanceTime: (milliseconds: number) => {
      time += milliseconds;
    },
  };
}
