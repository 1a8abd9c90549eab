import { listBadges, type BadgeMetrics } from '../badges';

const NO_METRICS: BadgeMetrics = {
  completionCount: 0,
  mostCompletionsInADay: 0,
  longestStreak: 0,
  lifetimeEarned: 0,
  redemptionCount: 0,
  bonusCount: 0,
};

function findTaskBadge(completionCount: number, celebratedIds: string[] = []) {
  return listBadges({ ...NO_METRICS, completionCount }, celebratedIds).find(({ id }) => id === 'tasks-25');
}

it('starts with 12 locked badges', () => {
  expect(listBadges(NO_METRICS, []).filter((badge) => !badge.isEarned)).toHaveLength(12);
});

it('reports the progress of a locked badge', () => {
  expect(findTaskBadge(24)).toMatchObject({ isEarned: false, progress: 24, target: 25 });
});

it('earns a badge at its target, before it is celebrated', () => {
  expect(findTaskBadge(25)).toMatchObject({ isEarned: true, isCelebrated: false });
});

it('keeps a celebrated badge after its metric falls', () => {
  expect(findTaskBadge(24, ['tasks-25'])).toMatchObject({ isEarned: true, progress: 25 });
});
