import type { Reward } from '../domain/entities';
import type { CatalogIconName } from './icons';

export interface RewardTemplate extends Pick<Reward, 'weeklyStock' | 'needsApproval'> {
  id: string;
  title: string;
  icon: CatalogIconName;
  suggestedCost: number;
  /** The ages to which the template is suggested. */
  ageMin: number;
  ageMax: number;
}

/** In order of priority: quick start suggests the first ones that suit an age. */
export const REWARD_TEMPLATES: RewardTemplate[] = [
  {
    id: 'movie-pick',
    title: 'Movie pick',
    icon: 'movie-open',
    suggestedCost: 20,
    ageMin: 4,
    ageMax: 16,
    weeklyStock: null,
    needsApproval: false,
  },
  {
    id: 'extra-story',
    title: 'Extra bedtime story',
    icon: 'book-open-page-variant',
    suggestedCost: 5,
    ageMin: 4,
    ageMax: 7,
    weeklyStock: null,
    needsApproval: false,
  },
  {
    id: 'games',
    title: '30 min of games',
    icon: 'controller',
    suggestedCost: 10,
    ageMin: 6,
    ageMax: 16,
    weeklyStock: null,
    needsApproval: false,
  },
  {
    id: 'ice-cream',
    title: 'Ice cream',
    icon: 'ice-cream',
    suggestedCost: 15,
    ageMin: 4,
    ageMax: 12,
    weeklyStock: 2,
    needsApproval: false,
  },
  {
    id: 'pocket-money',
    title: 'Extra pocket money',
    icon: 'piggy-bank',
    suggestedCost: 50,
    ageMin: 10,
    ageMax: 16,
    weeklyStock: 1,
    needsApproval: true,
  },
  {
    id: 'stay-up-late',
    title: 'Stay up late',
    icon: 'weather-night',
    suggestedCost: 25,
    ageMin: 6,
    ageMax: 16,
    weeklyStock: 1,
    needsApproval: true,
  },
  {
    id: 'board-game',
    title: 'Board game night',
    icon: 'puzzle',
    suggestedCost: 15,
    ageMin: 4,
    ageMax: 12,
    weeklyStock: null,
    needsApproval: false,
  },
  {
    id: 'choose-dinner',
    title: 'Choose dinner',
    icon: 'pizza',
    suggestedCost: 30,
    ageMin: 4,
    ageMax: 16,
    weeklyStock: 1,
    needsApproval: true,
  },
  {
    id: 'baking',
    title: 'Bake together',
    icon: 'cupcake',
    suggestedCost: 30,
    ageMin: 4,
    ageMax: 12,
    weeklyStock: null,
    needsApproval: true,
  },
  {
    id: 'small-toy',
    title: 'A small toy',
    icon: 'teddy-bear',
    suggestedCost: 60,
    ageMin: 4,
    ageMax: 10,
    weeklyStock: null,
    needsApproval: true,
  },
  {
    id: 'sleepover',
    title: 'Friend sleepover',
    icon: 'account-group',
    suggestedCost: 80,
    ageMin: 8,
    ageMax: 16,
    weeklyStock: null,
    needsApproval: true,
  },
  {
    id: 'day-out',
    title: 'Family day out',
    icon: 'ticket',
    suggestedCost: 150,
    ageMin: 4,
    ageMax: 16,
    weeklyStock: null,
    needsApproval: true,
  },
];
