import fc from 'fast-check';
import { PULL_ROUTE, PUSH_ROUTE } from '../faults/messages';
import { commandArbitrary } from './commands';

const MILLISECONDS_PER_HOUR = 3_600_000;
const MAX_DEVICE_COUNT = 4;

const routeArbitrary = fc.constantFrom(PUSH_ROUTE, PULL_ROUTE);

/** Most responses hold a child, so an edit of one is the likeliest to conflict with a response in flight. */
const concurrentCommandArbitrary = fc.oneof(
  commandArbitrary,
  commandArbitrary.map((command) => ({ ...command, name: 'setChildName' as const })),
);

function defineAction<const Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: fc.Arbitrary<Fields>,
) {
  return { weight, arbitrary: fields.map((values) => ({ type, ...values })) };
}

const actionArbitrary = fc.oneof(
  defineAction(30, 'runCommand', fc.record({ command: commandArbitrary })),
  defineAction(6, 'sync', fc.record({})),
  defineAction(2, 'syncWithLostRequest', fc.record({ route: routeArbitrary })),
  defineAction(3, 'syncWithLostResponse', fc.record({ route: routeArbitrary })),
  defineAction(
    3,
    'syncDuringCommand',
    fc.record({ route: routeArbitrary, command: concurrentCommandArbitrary }),
  ),
  defineAction(1, 'syncWithSizeLimit', fc.record({ maxChangeCount: fc.integer({ min: 0, max: 3 }) })),
  defineAction(2, 'deliverLatePush', fc.record({ requestIndex: fc.nat(20) })),
  defineAction(1, 'togglePartition', fc.record({})),
  defineAction(1, 'restart', fc.record({})),
  defineAction(1, 'retryFailedChanges', fc.record({})),
  defineAction(1, 'advanceTime', fc.record({ durationMs: fc.nat(72).map(toMilliseconds) })),
);

function toMilliseconds(hourCount: number): number {
  return hourCount * MILLISECONDS_PER_HOUR;
}

/** A step's `deviceIndex` is taken modulo the number of devices, which is that of the clock skews. */
export const historyArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(0, 0, 0, 1, -1, 30, -30).map(toMilliseconds), {
    minLength: 2,
    maxLength: MAX_DEVICE_COUNT,
  }),
  steps: fc.array(fc.record({ deviceIndex: fc.nat(MAX_DEVICE_COUNT - 1), action: actionArbitrary }), {
    maxLength: 80,
    size: 'max',
  }),
});

export type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Action = History['steps'][number]['action'];
