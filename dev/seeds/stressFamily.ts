import { addDays } from '@tallyberry/mobile/src/domain/calendar';
import type { Child, Reward, Task } from '@tallyberry/mobile/src/domain/entities';
import {
  buildChild,
  buildCompletion,
  buildFamily,
  buildHouseRule,
  buildOpeningBalance,
  buildRedemption,
  buildTransaction,
  NOW,
  TODAY,
} from '@tallyberry/mobile/src/testing/builders';
import { markAsCelebrated } from './celebrations';
import { buildCoparent, buildOwner, type FamilySeed } from './familySeed';
import { generateHistory } from './history';
import { copyRewardTemplate, copyTaskTemplate } from './templates';

const HISTORY_DAY_COUNT = 14;
const OPENING_BALANCE = 68_888;
const CHILD_FIELDS: Partial<Child>[] = [
  { name: 'Wilhelmina Montgomery-Whitmore', birthYear: 2018, avatarId: 'unicorn-variant', color: 'pink' },
  { name: 'Maximilian Featherstonehaugh V', birthYear: 2023, avatarId: 'elephant', color: 'blue' },
  { name: 'Oluwadamilareoluwatobilobamide', birthYear: 2012, avatarId: 'owl', color: 'teal' },
  { name: 'María-Guadalupe de los Ángeles', birthYear: 2019, avatarId: 'butterfly', color: 'violet' },
  { name: 'Bartholomew Wolfeschlegelstein', birthYear: 2017, avatarId: 'turtle', color: 'green' },
  { name: 'Anastasia Rosamund Cholmondely', birthYear: 2016, avatarId: 'ladybug', color: 'coral' },
  { name: 'Venkatanarasimharaju Srinivasa', birthYear: 2014, avatarId: 'bee', color: 'gold' },
  { name: 'Siobhán Caoimhe Ní Mhuireartai', birthYear: 2021, avatarId: 'fish', color: 'orange' },
];

function buildStressTasks(children: Child[]): [Task, ...Task[]] {
  return [
    copyTaskTemplate('kindness', children, {
      title: 'Do something wonderfully kind for anyone',
      value: 1000,
    }),
    copyTaskTemplate('reading-time', children, {
      title: 'Read two whole chapters aloud to Grandma',
      value: 1000,
    }),
    copyTaskTemplate('make-bed', children, { title: 'Make your bed and open the curtains wide', value: 888 }),
    copyTaskTemplate('feed-pet', children, {
      title: 'Feed the guinea pigs before your brekkie',
      assignmentMode: 'exclusive',
    }),
    copyTaskTemplate('homework', children, { title: 'Mathematikhausaufgabenverbesserungsblatt', value: 250 }),
    copyTaskTemplate('dishes', children, {
      title: 'Empty the dishwasher and wipe the tables',
      assignmentMode: 'rotation',
    }),
  ];
}

function buildStressRewards(): [Reward, ...Reward[]] {
  return [
    copyRewardTemplate('day-out', [], { title: 'A whole weekend away at a big theme park', cost: 10_000 }),
    copyRewardTemplate('movie-pick', [], {
      title: 'Choose the film and the snacks on Friday',
      cost: 8888,
      weeklyStock: 1,
    }),
    copyRewardTemplate('ice-cream', [], {
      title: 'Schokoladeneisbecher mit Sahne und Obers',
      cost: 450,
      weeklyStock: 1000,
    }),
  ];
}

/** The longest texts and largest numbers that screens must fit, for eight children, as of the builders' `NOW`. */
export function buildStressFamily(): Promise<FamilySeed> {
  const rewards = buildStressRewards();
  const children = CHILD_FIELDS.map((fields) => buildChild({ ...fields, goalRewardId: rewards[0].id }));
  const tasks = buildStressTasks(children);
  const owner = buildOwner({ displayName: 'Alexandria Montgomery-Whitmore' });
  const seed: FamilySeed = {
    family: buildFamily({
      name: 'The Montgomery-Whitmore-Featherstone Lot',
      currencyName: 'marshmallows',
      currencySingular: 'marshmallow',
    }),
    members: [
      owner,
      buildCoparent({ displayName: '', email: 'josephine.montgomery-whitmore@family.tallyberry.test' }),
    ],
    children,
    tasks,
    rewards,
    houseRules: [buildHouseRule({ title: 'Shouting indoors when the baby is asleep', amount: 1000 })],
    transactions: children.flatMap((child) => [
      buildOpeningBalance(child, OPENING_BALANCE),
      buildTransaction(child, {
        title: 'Helped our next-door neighbour carry all her shopping up seven flights of stairs',
        amount: 1000,
        parentUid: owner.uid,
      }),
      buildRedemption(child, rewards[0]),
      buildRedemption(child, rewards[0], { status: 'pending' }),
      buildCompletion(child, tasks[0], { status: 'pending' }),
    ]),
  };
  const history = generateHistory(seed, {
    endDate: addDays(TODAY, -1),
    dayCount: HISTORY_DAY_COUNT,
    randomSeed: 1,
  });
  return markAsCelebrated({ ...seed, transactions: [...history, ...seed.transactions] }, Date.parse(NOW));
}
