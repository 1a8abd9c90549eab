import { randomUUID } from 'node:crypto';
import { addDays, getRecentRange, type LocalDate } from '@tallyberry/mobile/src/domain/calendar';
import { buildChild } from '@tallyberry/mobile/src/testing/builders';

export type DemoChildren = ReturnType<typeof buildDemoChildren>;

export function buildDemoChildren(today: LocalDate) {
  const year = new Date(today).getUTCFullYear();
  // Rotating tasks follow the order of the ids, which must be the same in every run.
  const idSuffix = randomUUID().slice(1);

  return {
    leo: buildChild({
      id: `1${idSuffix}`,
      name: 'Leo',
      birthYear: year - 4,
      avatarId: 'rocket-launch',
      color: 'orange',
    }),
    maya: buildChild({
      id: `2${idSuffix}`,
      name: 'Maya',
      birthYear: year - 9,
      avatarId: 'cat',
      color: 'violet',
      pauses: [getRecentRange(addDays(today, -20), 4)],
    }),
    sam: buildChild({
      id: `3${idSuffix}`,
      name: 'Sam',
      birthYear: year - 15,
      avatarId: 'owl',
      color: 'teal',
    }),
  };
}
