import type { SessionState } from '../auth/session';

/** A set of screens. Only one flow is mounted at a time. */
export type Flow = 'auth' | 'familySetup' | 'foreignChanges' | 'firstSync' | 'child' | 'parent';

interface FlowState extends Pick<SessionState, 'parent' | 'token' | 'foreignChangeCount'> {
  isInChildMode: boolean;
  hasSynced: boolean;
}

export function selectFlow({ parent, token, foreignChangeCount, isInChildMode, hasSynced }: FlowState): Flow {
  if (parent === null) return 'auth';
  // Before the token check: when a session ends, children carry on and sign-in waits behind the parent PIN.
  if (isInChildMode) return 'child';
  if (token === null) return 'auth';
  if (parent.familyId === null) return 'familySetup';
  if (foreignChangeCount > 0) return 'foreignChanges';
  return hasSynced ? 'parent' : 'firstSync';
}
