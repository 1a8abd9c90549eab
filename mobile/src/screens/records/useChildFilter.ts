import { useState } from 'react';
import { useActiveChildren } from '../../queries/children';

/** The state of a `ChildFilter`. It returns to everyone if the selected child is archived or deleted. */
export function useChildFilter(initialChildId: string | null = null) {
  const profiles = useActiveChildren();
  const [childId, setChildId] = useState(initialChildId);
  const selectedChild = profiles.find((child) => child.id === childId);

  return {
    selectedChild,
    filterProps: { profiles, selectedChildId: selectedChild?.id ?? null, onChange: setChildId },
  };
}
