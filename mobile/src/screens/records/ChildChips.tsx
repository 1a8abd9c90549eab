import { Chip } from '../../components/controls/Chip';
import { useActiveChildren } from '../../queries/children';
import { toggleItem } from '../../utils/toggleItem';

interface ChildChipsProps {
  /** May include archived children, who have no chip and stay in the list. */
  childIds: string[];
  onChange: (childIds: string[]) => void;
}

export function ChildChips({ childIds, onChange }: ChildChipsProps) {
  return useActiveChildren().map((child) => (
    <Chip
      key={child.id}
      role="checkbox"
      label={child.name}
      child={child}
      isSelected={childIds.includes(child.id)}
      onPress={() => onChange(toggleItem(childIds, child.id))}
    />
  ));
}
