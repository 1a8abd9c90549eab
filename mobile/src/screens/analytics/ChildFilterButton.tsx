import { useState } from 'react';
import { View } from 'react-native';
import { OptionRow } from '../../components/controls/OptionRow';
import { PillButton } from '../../components/controls/PillButton';
import { ChildAvatar } from '../../components/display/ChildAvatar';
import { GlossyGlyph } from '../../components/display/GlossyGlyph';
import { RowGroup } from '../../components/layout/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetControls } from '../../components/sheets/SheetContext';
import type { Child } from '../../domain/entities';
import { useAllChildren } from '../../queries/children';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

interface ChildFilterProps {
  /** Undefined selects everyone. */
  selectedChild: Child | undefined;
  onChange: (childId: string | undefined) => void;
}

export function ChildFilterButton(filterProps: ChildFilterProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = filterProps.selectedChild?.name ?? 'Everyone';

  return (
    <View style={styles.filter}>
      <PillButton
        label={label}
        accessibilityLabel={`Filter by child: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Show activity for" onClose={() => setIsSheetOpen(false)}>
          <ChildOptions {...filterProps} />
        </Sheet>
      )}
    </View>
  );
}

function ChildOptions({ selectedChild, onChange }: ChildFilterProps) {
  const { gradient, radius, touchSize } = useTheme();
  const { closeSheet } = useSheetControls();
  const allChildren = useAllChildren();

  function selectChild(childId: string | undefined): void {
    onChange(childId);
    closeSheet();
  }

  return (
    <View role="radiogroup" aria-label="Filter by child">
      <RowGroup>
        <OptionRow
          title="Everyone"
          leading={
            <GlossyGlyph
              name="account-group"
              backgroundColor={gradient[1]}
              size={touchSize.icon}
              borderRadius={radius.full}
            />
          }
          isSelected={selectedChild === undefined}
          onPress={() => selectChild(undefined)}
        />
        {allChildren.map((child) => (
          <OptionRow
            key={child.id}
            title={child.name}
            subtitle={child.archived ? 'Archived' : undefined}
            leading={<ChildAvatar child={child} />}
            isSelected={child.id === selectedChild?.id}
            onPress={() => selectChild(child.id)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(() => ({
  // A long name is truncated before it can wrap the page's title.
  filter: { maxWidth: 132 },
}));
