import type { TaskDraft } from '../../domain/drafts';
import type { AssignmentMode } from '../../domain/entities';
import { describeSchedule, TIME_OF_DAY_LABELS } from '../../domain/scheduleText';

export type AgeRange = Pick<TaskDraft, 'minAge' | 'maxAge'>;
type RoutineOptions = Pick<TaskDraft, 'timeOfDay' | 'assignmentMode' | 'alternateWeekStart' | 'isOneTime'>;

export const ASSIGNMENT_MODE_LABELS: Record<AssignmentMode, string> = {
  perChild: 'Each child',
  exclusive: 'First come',
  rotation: 'Taking turns',
};

function joinLabels(labels: (string | false)[]): string {
  return labels.filter(Boolean).join(' · ');
}

function listRoutineLabels({ timeOfDay, assignmentMode, alternateWeekStart }: RoutineOptions) {
  return [
    alternateWeekStart !== null && 'Every other week',
    timeOfDay !== 'any' && TIME_OF_DAY_LABELS[timeOfDay],
    assignmentMode !== 'perChild' && ASSIGNMENT_MODE_LABELS[assignmentMode],
  ];
}

/** "Weekdays · Evening · Approval". */
export function describeTask(task: TaskDraft): string {
  return joinLabels([describeSchedule(task), ...listRoutineLabels(task), task.needsApproval && 'Approval']);
}

/** The options that differ from their defaults, or else examples of what can be set. */
export function describeRoutineOptions(options: RoutineOptions): string {
  const chosenLabels = joinLabels([options.isOneTime && 'One-time', ...listRoutineLabels(options)]);
  return chosenLabels || 'Time of day, sharing, alternate weeks';
}

export function describeAgeRange({ minAge, maxAge }: AgeRange): string {
  if (minAge === null) return maxAge === null ? 'Any age' : `Up to ${maxAge}`;
  if (maxAge === null) return `${minAge} and over`;
  return minAge === maxAge ? `${minAge} only` : `${minAge} to ${maxAge}`;
}
