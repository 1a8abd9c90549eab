import type { Reward, Task } from '../../domain/entities';

/** A record that parents assign to children, reorder and deactivate. */
export type AssignableRecord = Task | Reward;

/** A task, a reward or a house rule. A house rule has no `active` field. */
export type EditableRecord = Pick<AssignableRecord, 'id' | 'title' | 'icon'> & { active?: boolean };

/** The word for a record in the user's text. */
export type RecordNoun = 'task' | 'reward' | 'rule';

/** What a list row shows of a record or a template. */
export interface RecordSummary {
  id: string;
  title: string;
  icon: string;
  amount: number;
  description: string;
}

/** What an editor opens: a record, a copy of a template or, with neither id, an empty form. */
export interface EditorSource {
  recordId?: string;
  templateId?: string;
}

/** The part of a command hook's mutation that these screens use. */
export interface RecordWrite<Input> {
  mutate: (input: Input, callbacks?: { onSuccess?: (result: unknown) => void; onError?: () => void }) => void;
  isPending: boolean;
  isSuccess: boolean;
}
