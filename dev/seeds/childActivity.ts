import { formatTimestamp, type LocalDate } from '@tallyberry/mobile/src/domain/calendar';
import type { Child, Task, TimeOfDay, Transaction } from '@tallyberry/mobile/src/domain/entities';
import { listRewardItems } from '@tallyberry/mobile/src/domain/rewardItems';
import { getRecurrence, type Recurrence } from '@tallyberry/mobile/src/domain/schedule';
import { listTaskItems } from '@tallyberry/mobile/src/domain/taskItems';
import { buildCompletion, buildRedemption, buildTransaction } from '@tallyberry/mobile/src/testing/builders';
import type { FamilySeed } from './familySeed';
import type { Random } from './random';
import type { SeedLedger } from './SeedLedger';

const HOUR_MS = 3_600_000;
const HOUR_RANGES: Record<TimeOfDay, [start: number, end: number]> = {
  morning: [7, 8.5],
  afternoon: [15.5, 17.5],
  evening: [18, 19.5],
  any: [15.5, 19],
};
const COMPLETION_PROBABILITIES: Record<Recurrence, number> = {
  daily: 0.75,
  weekly: 0.25,
  unlimited: 0.15,
  once: 0,
};
const BONUS_PROBABILITY = 0.05;
const DEDUCTION_PROBABILITY = 0.14;
const REDEMPTION_ATTEMPTS_PER_DAY = 3;
/** The fraction of a goal's cost that a child never spends. */
const SAVED_GOAL_FRACTION = 0.4;
const BONUSES = [
  { title: 'Helped Grandma', amount: 5 },
  { title: 'Lovely manners at lunch', amount: 3 },
  { title: 'Brave at the dentist', amount: 10 },
  { title: 'Carried the shopping', amount: 5 },
];

/** One child's day in a generated history. */
interface ActivityDay {
  seed: FamilySeed;
  ledger: SeedLedger;
  random: Random;
  child: Child;
  date: LocalDate;
  /** The start of `date`, in epoch milliseconds. */
  midnight: number;
}

function drawTimes({ random, date, midnight }: ActivityDay, timeOfDay: TimeOfDay, needsApproval = false) {
  const [startHour, endHour] = HOUR_RANGES[timeOfDay];
  const time = midnight + (startHour + random.drawFraction() * (endHour - startHour)) * HOUR_MS;
  return {
    localDate: date,
    createdAt: formatTimestamp(time),
    decidedAt: formatTimestamp(needsApproval ? time + HOUR_MS : time),
  };
}

function appendParentTransaction(day: ActivityDay, fields: Partial<Transaction> | undefined): void {
  const parentUid = day.random.drawItem(day.seed.members)?.uid ?? null;
  day.ledger.append(buildTransaction(day.child, { ...drawTimes(day, 'any'), parentUid, ...fields }));
}

function getSpareCredits({ seed, ledger, child }: ActivityDay): number {
  const goalCost = seed.rewards.find(({ id }) => id === child.goalRewardId)?.cost ?? 0;
  return ledger.getBalance(child.id) - goalCost * SAVED_GOAL_FRACTION;
}

function attemptRedemption(day: ActivityDay): void {
  const { seed, ledger, random, child, date } = day;
  const items = listRewardItems(seed.rewards, {
    child,
    date,
    spendable: getSpareCredits(day),
    usages: ledger.usages,
  });
  const item = random.drawItem(
    items.filter(({ reward, status }) => status !== 'outOfStock' && reward.id !== child.goalRewardId),
  );
  if (item?.status === 'available') {
    const times = drawTimes(day, 'any', item.reward.needsApproval);
    ledger.append(buildRedemption(child, item.reward, { ...times, fulfilledAt: times.decidedAt }));
  }
}

function attemptDeduction(day: ActivityDay): void {
  const rule = day.random.drawItem(day.seed.houseRules);
  if (rule && rule.amount <= getSpareCredits(day)) {
    appendParentTransaction(day, { kind: 'deduct', refId: rule.id, title: rule.title, amount: -rule.amount });
  }
}

function listAvailableTasks({ seed, ledger, child, date }: ActivityDay): Task[] {
  return listTaskItems(seed.tasks, { child, children: seed.children, date }, ledger.usages)
    .filter(({ status }) => status === 'available')
    .map(({ task }) => task);
}

function appendCompletion(day: ActivityDay, task: Task): void {
  day.ledger.append(buildCompletion(day.child, task, drawTimes(day, task.timeOfDay, task.needsApproval)));
}

/** Appends a typical day: some spending, most tasks, and occasionally a bonus or a deduction. */
export function appendDailyActivity(day: ActivityDay): void {
  for (let attempt = 0; attempt < REDEMPTION_ATTEMPTS_PER_DAY; attempt++) {
    attemptRedemption(day);
  }
  listAvailableTasks(day)
    .filter((task) => day.random.drawBoolean(COMPLETION_PROBABILITIES[getRecurrence(task)]))
    .forEach((task) => appendCompletion(day, task));
  if (day.random.drawBoolean(BONUS_PROBABILITY)) {
    appendParentTransaction(day, day.random.drawItem(BONUSES));
  }
  if (day.random.drawBoolean(DEDUCTION_PROBABILITY)) {
    attemptDeduction(day);
  }
}

/** Repeats an unlimited task, if the child has one, until the ledger holds `transactionCount` transactions. */
export function padLedger(day: ActivityDay, transactionCount: number): void {
  const unlimitedTask = listAvailableTasks(day).find((task) => getRecurrence(task) === 'unlimited');
  while (unlimitedTask && day.ledger.transactions.length < transactionCount) {
    appendCompletion(day, unlimitedTask);
  }
}
