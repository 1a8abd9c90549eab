import type { Badge, BadgeId } from '../../../domain/badges';
import { formatCredits, type Currency } from '../../../domain/currency';
import type { Reward, Transaction } from '../../../domain/entities';
import { capitalizeText, formatList } from '../../../domain/text';
import { BADGE_NAMES, describeBadge } from '../badges/badgeText';

/** Everything that the child has not been congratulated on yet. It is shown as one message. */
export interface Celebration {
  isDayFinished: boolean;
  reachedGoal: Reward | undefined;
  badges: Badge[];
  /** Approvals and bonuses from parents, oldest first. */
  earnings: Transaction[];
  /** Whether any of `earnings` was decided before the profile opened. */
  wasAway: boolean;
  lastCompletion: Transaction | null;
}

export type CelebrationLine = { key: string; text: string } & (
  | { type: 'day' }
  | { type: 'goal'; icon: string }
  | { type: 'badges'; badgeIds: BadgeId[] }
  | { type: 'earning'; amount: number }
);

export interface CelebrationMessage {
  title: string;
  /** The credits that led to the celebration, or 0. */
  amount: number;
  subtitle: string;
  /** Replaces the mascot when the celebration is about one badge. */
  featuredBadgeId?: BadgeId;
  lines: CelebrationLine[];
}

export interface CelebrationViewProps {
  message: CelebrationMessage;
  onDismiss: () => void;
}

interface MessageContext {
  childName: string;
  balance: number;
  currency: Currency;
}

const MAX_EARNING_LINES = 3;
const MAX_NAMED_BADGES = 3;

export function sumAmounts(transactions: Transaction[]): number {
  return transactions.reduce((sum, { amount }) => sum + amount, 0);
}

function listEarningLines(earnings: Transaction[]): CelebrationLine[] {
  const lines = earnings.map(({ id, title, amount }): CelebrationLine => ({
    type: 'earning',
    key: id,
    text: title,
    amount,
  }));
  if (lines.length <= MAX_EARNING_LINES) return lines;

  const others = earnings.slice(MAX_EARNING_LINES - 1);
  return [
    ...lines.slice(0, MAX_EARNING_LINES - 1),
    { type: 'earning', key: 'others', text: `${others.length} more`, amount: sumAmounts(others) },
  ];
}

function listBadgeLines(badges: Badge[]): CelebrationLine[] {
  if (badges.length === 0) return [];
  const badgeIds = badges.map(({ id }) => id);
  const namesText = `New ${badges.length === 1 ? 'badge' : 'badges'}: ${formatList(badgeIds.map((id) => BADGE_NAMES[id]))}`;
  const text = badges.length > MAX_NAMED_BADGES ? `${badges.length} new badges` : namesText;
  return [{ type: 'badges', key: 'badges', text, badgeIds: badgeIds.slice(0, MAX_NAMED_BADGES) }];
}

function listGoalLines(goal: Reward | undefined): CelebrationLine[] {
  return goal
    ? [{ type: 'goal', key: 'goal', text: `You saved enough for ${goal.title}`, icon: goal.icon }]
    : [];
}

export function buildCelebrationMessage(
  celebration: Celebration,
  { childName, balance, currency }: MessageContext,
): CelebrationMessage {
  const { reachedGoal, badges, earnings, lastCompletion } = celebration;
  const balanceText = `now ${formatCredits(balance, currency)}`;
  const lines = [...listEarningLines(earnings), ...listGoalLines(reachedGoal), ...listBadgeLines(badges)];

  if (earnings.length > 0) {
    if (celebration.isDayFinished)
      lines.push({ type: 'day', key: 'day', text: 'That was the last task today' });
    const title = celebration.wasAway ? 'While you were away' : `Good news, ${childName}!`;
    return { title, amount: sumAmounts(earnings), subtitle: capitalizeText(balanceText), lines };
  }

  const completionFields = describeLastCompletion(lastCompletion, balanceText);
  if (celebration.isDayFinished) return { title: `All done, ${childName}!`, ...completionFields, lines };
  if (reachedGoal) return { title: 'Goal reached!', ...completionFields, lines };

  return buildBadgeMessage(badges, currency);
}

function buildBadgeMessage([badge, ...otherBadges]: Badge[], currency: Currency): CelebrationMessage {
  if (!badge) throw new Error('celebration has no finished day, goal, badge or earning');
  return {
    title: 'New badge!',
    amount: 0,
    subtitle: `${BADGE_NAMES[badge.id]} · ${describeBadge(badge, currency)}`,
    featuredBadgeId: badge.id,
    lines: listBadgeLines(otherBadges),
  };
}

function describeLastCompletion(completion: Transaction | null, balanceText: string) {
  if (!completion) return { amount: 0, subtitle: capitalizeText(balanceText) };
  if (completion.status === 'pending')
    return { amount: 0, subtitle: `${completion.title} · waiting for a parent` };
  return { amount: completion.amount, subtitle: `${completion.title} · ${balanceText}` };
}

/** The whole message as one text, for screen readers. */
export function formatCelebrationMessage({ title, subtitle, lines }: CelebrationMessage): string {
  return [title, ...lines.map(({ text }) => text), subtitle].join(', ');
}
