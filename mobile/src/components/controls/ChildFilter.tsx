import { ScrollView } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import type { ChildIdentity } from '../display/ChildAvatar';
import { Chip } from './Chip';

interface ChildFilterProps {
  profiles: readonly ChildIdentity[];
  /** `null` selects everyone. */
  selectedChildId: string | null;
  onChange: (childId: string | null) => void;
}

export function ChildFilter({ profiles, selectedChildId, onChange }: ChildFilterProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter by child"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Chip label="Everyone" isSelected={selectedChildId === null} onPress={() => onChange(null)} />
      {profiles.map((child) => (
        <Chip
          key={child.id}
          label={child.name}
          child={child}
          isSelected={child.id === selectedChildId}
          onPress={() => onChange(child.id)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The negative margin cancels the page's padding, so chips scroll to the screen edge.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
