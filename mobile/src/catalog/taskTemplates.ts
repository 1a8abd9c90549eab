import type { Task } from '../domain/entities';
import type { CatalogIconName } from './icons';

type TemplateOptions = Pick<Task, 'frequency' | 'timeOfDay' | 'weekdays' | 'needsApproval'>;

interface TemplateFields {
  id: string;
  title: string;
  icon: CatalogIconName;
  suggestedValue: number;
  /** The ages to which the template is suggested. They do not restrict a task that is copied from it. */
  ageMin: number;
  ageMax: number;
}

export type TaskTemplate = TemplateFields & TemplateOptions;

const SCHOOL_DAYS = [1, 2, 3, 4, 5];

const DEFAULT_OPTIONS: TemplateOptions = {
  frequency: 'daily',
  timeOfDay: 'any',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  needsApproval: false,
};

const DEFINITIONS: (TemplateFields & Partial<TemplateOptions>)[] = [
  {
    id: 'reading-time',
    title: 'Reading time',
    icon: 'book-open-page-variant',
    suggestedValue: 5,
    ageMin: 4,
    ageMax: 16,
  },
  {
    id: 'make-bed',
    title: 'Make your bed',
    icon: 'bed',
    suggestedValue: 2,
    ageMin: 4,
    ageMax: 16,
    timeOfDay: 'morning',
  },
  {
    id: 'brush-teeth',
    title: 'Brush teeth',
    icon: 'toothbrush-paste',
    suggestedValue: 1,
    ageMin: 4,
    ageMax: 9,
    timeOfDay: 'evening',
  },
  {
    id: 'homework',
    title: 'Homework',
    icon: 'pencil',
    suggestedValue: 10,
    ageMin: 7,
    ageMax: 16,
    timeOfDay: 'afternoon',
    weekdays: SCHOOL_DAYS,
    needsApproval: true,
  },
  {
    id: 'tidy-toys',
    title: 'Tidy your toys',
    icon: 'toy-brick',
    suggestedValue: 4,
    ageMin: 4,
    ageMax: 7,
    timeOfDay: 'evening',
  },
  {
    id: 'get-dressed',
    title: 'Get dressed',
    icon: 'tshirt-crew',
    suggestedValue: 2,
    ageMin: 4,
    ageMax: 6,
    timeOfDay: 'morning',
  },
  {
    id: 'dishes',
    title: 'Help with dishes',
    icon: 'silverware-clean',
    suggestedValue: 5,
    ageMin: 7,
    ageMax: 16,
    timeOfDay: 'evening',
  },
  {
    id: 'tidy-bedroom',
    title: 'Tidy your bedroom',
    icon: 'broom',
    suggestedValue: 10,
    ageMin: 6,
    ageMax: 16,
    frequency: 'weekly',
    needsApproval: true,
  },
  {
    id: 'kindness',
    title: 'Act of kindness',
    icon: 'hand-heart',
    suggestedValue: 3,
    ageMin: 4,
    ageMax: 16,
    frequency: 'unlimited',
    needsApproval: true,
  },
  { id: 'outdoor-play', title: 'Outdoor play', icon: 'tree', suggestedValue: 3, ageMin: 4, ageMax: 12 },
  {
    id: 'instrument',
    title: 'Practise an instrument',
    icon: 'guitar-acoustic',
    suggestedValue: 8,
    ageMin: 6,
    ageMax: 16,
  },
  {
    id: 'set-table',
    title: 'Set the table',
    icon: 'silverware-fork-knife',
    suggestedValue: 2,
    ageMin: 4,
    ageMax: 11,
    timeOfDay: 'evening',
  },
  {
    id: 'feed-pet',
    title: 'Feed the pet',
    icon: 'paw',
    suggestedValue: 3,
    ageMin: 4,
    ageMax: 16,
    timeOfDay: 'morning',
  },
  {
    id: 'school-bag',
    title: 'Pack your school bag',
    icon: 'bag-personal',
    suggestedValue: 2,
    ageMin: 5,
    ageMax: 13,
    timeOfDay: 'morning',
    weekdays: SCHOOL_DAYS,
  },
  {
    id: 'bedtime',
    title: 'Go to bed on time',
    icon: 'sleep',
    suggestedValue: 3,
    ageMin: 4,
    ageMax: 12,
    timeOfDay: 'evening',
  },
  {
    id: 'water-plants',
    title: 'Water the plants',
    icon: 'watering-can',
    suggestedValue: 6,
    ageMin: 4,
    ageMax: 16,
    frequency: 'weekly',
  },
  {
    id: 'spellings',
    title: 'Practise spellings',
    icon: 'alphabetical-variant',
    suggestedValue: 4,
    ageMin: 5,
    ageMax: 11,
    timeOfDay: 'afternoon',
    weekdays: SCHOOL_DAYS,
  },
  {
    id: 'laundry',
    title: 'Put laundry away',
    icon: 'washing-machine',
    suggestedValue: 8,
    ageMin: 7,
    ageMax: 16,
    frequency: 'weekly',
  },
  {
    id: 'bins',
    title: 'Take the bins out',
    icon: 'trash-can',
    suggestedValue: 6,
    ageMin: 9,
    ageMax: 16,
    frequency: 'weekly',
  },
  {
    id: 'vacuum',
    title: 'Vacuum a room',
    icon: 'vacuum',
    suggestedValue: 10,
    ageMin: 9,
    ageMax: 16,
    frequency: 'weekly',
    needsApproval: true,
  },
  { id: 'exercise', title: '30 min of exercise', icon: 'run', suggestedValue: 5, ageMin: 10, ageMax: 16 },
  {
    id: 'walk-dog',
    title: 'Walk the dog',
    icon: 'dog-side',
    suggestedValue: 8,
    ageMin: 12,
    ageMax: 16,
    timeOfDay: 'afternoon',
  },
  {
    id: 'cook-meal',
    title: 'Cook a family meal',
    icon: 'chef-hat',
    suggestedValue: 20,
    ageMin: 12,
    ageMax: 16,
    frequency: 'weekly',
    needsApproval: true,
  },
  {
    id: 'revision',
    title: 'Revision session',
    icon: 'school',
    suggestedValue: 10,
    ageMin: 13,
    ageMax: 16,
    weekdays: SCHOOL_DAYS,
  },
];

/** In order of priority: quick start suggests the first ones that suit an age. */
export const TASK_TEMPLATES: TaskTemplate[] = DEFINITIONS.map((definition) => ({
  ...DEFAULT_OPTIONS,
  ...definition,
}));
