import { useState } from 'react';
import { View } from 'react-native';
import { ICON_GROUPS, searchIcons, type CatalogIcon } from '../../catalog/icons';
import { Touchable } from '../../components/controls/Touchable';
import { IconTile } from '../../components/display/IconTile';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { Sheet } from '../../components/sheets/Sheet';
import { formatCount } from '../../domain/text';
import { createStyles } from '../../theme/createStyles';

interface IconPickerSheetProps {
  selectedIcon: string;
  onSelect: (icon: string) => void;
  onClose: () => void;
}

export function IconPickerSheet({ selectedIcon, onSelect, onClose }: IconPickerSheetProps) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matches = searchIcons(query);
  const groups =
    query.trim() === ''
      ? ICON_GROUPS
      : [{ title: formatCount(matches.length, 'match', 'matches'), icons: matches }];

  const renderIcon = ({ name, label }: CatalogIcon) => (
    <Touchable
      key={name}
      role="radio"
      aria-label={label}
      aria-checked={name === selectedIcon}
      onPress={() => onSelect(name)}
      style={styles.cell}
    >
      <View style={[styles.ring, name === selectedIcon && styles.selectedRing]}>
        <IconTile icon={name} size={48} />
      </View>
    </Touchable>
  );

  return (
    <Sheet
      isFullHeight
      title="Choose an icon"
      toolbar={<SearchField label="Search icons" value={query} onChangeText={setQuery} />}
      onClose={onClose}
    >
      {matches.length === 0 ? (
        <EmptyState
          isCompact
          pose="sleep"
          title="No icons found"
          message="Try a simpler word, like bed, book or dog."
        />
      ) : (
        groups.map(({ title, icons }) => (
          <View key={title} style={styles.group}>
            <SectionHeading title={title} />
            <View role="radiogroup" aria-label={title} style={styles.grid}>
              {icons.map(renderIcon)}
            </View>
          </View>
        ))
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  group: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { alignItems: 'center', width: '16.66%', minWidth: 59, paddingVertical: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.surface, borderRadius: radius.card + 2 },
  selectedRing: { borderColor: colors.primary },
}));
