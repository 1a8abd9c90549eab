import type { Reward, Task } from './entities';

/** The family's active task or reward that was copied from the template with id `templateId`. */
export function findActiveCopy<Entity extends Task | Reward>(records: Entity[], templateId: string | null) {
  return records.find((record) => record.active && templateId !== null && record.templateId === templateId);
}
