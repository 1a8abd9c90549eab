import { useMemo } from 'react';
import type { Child } from '../../domain/entities';
import { useSession } from '../../queries/account';
import { useFamily, useMembers } from '../../queries/family';
import type { Audience, Viewpoint } from './transactionText';

export function useViewpoint(child: Child, audience: Audience): Viewpoint {
  const ownUid = useSession().parent?.uid;
  const members = useMembers();
  const { timeZone } = useFamily();
  const childName = child.name;
  return useMemo(
    () => ({ audience, childName, ownUid, members, timeZone }),
    [audience, childName, ownUid, members, timeZone],
  );
}
