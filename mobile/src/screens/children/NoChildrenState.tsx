import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useParentNavigation } from '../../navigation/types';
import { useFamily } from '../../queries/family';

interface NoChildrenStateProps {
  isCompact?: boolean;
  /** Further buttons. */
  children?: ReactNode;
}

export function NoChildrenState({ isCompact, children }: NoChildrenStateProps) {
  const navigation = useParentNavigation();
  const { currencyName } = useFamily();

  return (
    <EmptyState
      isCompact={isCompact}
      title="Add your first child"
      message={`Pick an avatar together, choose a few tasks, and the first ${currencyName} are a tap away.`}
    >
      <Button label="Add child" icon="add" onPress={() => navigation.navigate('ChildEditor', {})} />
      {children}
    </EmptyState>
  );
}
