import { getWeek, type LocalDate } from '@tallyberry/mobile/src/domain/calendar';
import { buildHouseRule, buildReward, buildTask } from '@tallyberry/mobile/src/testing/builders';
import { buildCoparent, buildOwner } from '../familySeed';
import { copyRewardTemplate, copyTaskTemplate } from '../templates';
import { buildDemoChildren, type DemoChildren } from './demoChildren';

export type DemoRecords = ReturnType<typeof buildDemoRecords>;

function buildDemoTasks({ leo, maya, sam }: DemoChildren, today: LocalDate) {
  return {
    makeBed: copyTaskTemplate('make-bed', [maya, sam]),
    getDressed: copyTaskTemplate('get-dressed', [leo]),
    feedPet: copyTaskTemplate('feed-pet', [leo, maya], {
      title: 'Feed Biscuit',
      assignmentMode: 'exclusive',
    }),
    reading: copyTaskTemplate('reading-time', [leo, maya, sam]),
    homework: copyTaskTemplate('homework', [maya, sam], { minAge: 7, maxAge: 16 }),
    piano: copyTaskTemplate('instrument', [maya], {
      title: 'Piano practice',
      icon: 'piano',
      timeOfDay: 'afternoon',
      needsApproval: true,
    }),
    walkDog: copyTaskTemplate('walk-dog', [sam]),
    dishes: copyTaskTemplate('dishes', [maya, sam], { assignmentMode: 'rotation' }),
    tidyToys: copyTaskTemplate('tidy-toys', [leo]),
    brushTeeth: copyTaskTemplate('brush-teeth', [leo, maya]),
    kindness: copyTaskTemplate('kindness', [leo, maya, sam]),
    bedroom: copyTaskTemplate('tidy-bedroom', [maya, sam]),
    bins: copyTaskTemplate('bins', [sam], { alternateWeekStart: getWeek(today).startDate }),
    thankYouCard: buildTask({
      title: 'Write to Grandma',
      icon: 'email-heart-outline',
      value: 15,
      childIds: [maya.id],
      isOneTime: true,
      needsApproval: true,
    }),
  };
}

function buildDemoRewards({ leo, maya, sam }: DemoChildren) {
  return {
    games: copyRewardTemplate('games', [maya, sam]),
    story: copyRewardTemplate('extra-story', [leo]),
    iceCream: copyRewardTemplate('ice-cream', [], { stockPerChild: true }),
    moviePick: copyRewardTemplate('movie-pick', [], { weeklyStock: 2 }),
    stayUpLate: copyRewardTemplate('stay-up-late', [maya, sam], { stockPerChild: true }),
    chooseDinner: copyRewardTemplate('choose-dinner', []),
    baking: copyRewardTemplate('baking', [leo, maya], { weeklyStock: 1, stockPerChild: true }),
    pocketMoney: copyRewardTemplate('pocket-money', [maya, sam], { stockPerChild: true }),
    smallToy: copyRewardTemplate('small-toy', [leo]),
    dayOut: copyRewardTemplate('day-out', [leo, maya], { title: 'A day at the zoo', cost: 250 }),
    headphones: buildReward({
      title: 'New headphones',
      icon: 'headphones',
      cost: 600,
      childIds: [sam.id],
      needsApproval: true,
    }),
  };
}

export function buildDemoRecords(today: LocalDate) {
  const children = buildDemoChildren(today);
  const rewards = buildDemoRewards(children);

  return {
    owner: buildOwner(),
    coparent: buildCoparent(),
    children: {
      maya: { ...children.maya, goalRewardId: rewards.dayOut.id },
      leo: { ...children.leo, goalRewardId: rewards.smallToy.id },
      sam: { ...children.sam, goalRewardId: rewards.headphones.id },
    },
    tasks: buildDemoTasks(children, today),
    rewards,
    houseRules: [
      buildHouseRule({ title: 'Shouting', icon: 'bullhorn', amount: 2 }),
      buildHouseRule({ title: 'Unkind words', icon: 'chat-alert', amount: 3 }),
      buildHouseRule({ title: 'Not listening', icon: 'ear-hearing', amount: 2 }),
      buildHouseRule({ title: 'Screens without asking', icon: 'cellphone-off', amount: 5 }),
    ],
  };
}
