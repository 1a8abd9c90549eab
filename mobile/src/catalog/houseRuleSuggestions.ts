import type { HouseRuleDraft } from '../domain/drafts';
import type { CatalogIconName } from './icons';

/** Each title names what happened, because it becomes the reason of a deduction. */
export const HOUSE_RULE_SUGGESTIONS: (HouseRuleDraft & { icon: CatalogIconName })[] = [
  { title: 'Shouting', icon: 'bullhorn', amount: 2 },
  { title: 'Not listening', icon: 'ear-hearing', amount: 1 },
  { title: 'Leaving a mess', icon: 'delete-variant', amount: 2 },
  { title: 'Screens after bedtime', icon: 'cellphone-off', amount: 5 },
];
