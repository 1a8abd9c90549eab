import { useState } from 'react';
import { FlatList } from 'react-native';
import { OptionRow } from '../../components/controls/OptionRow';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { Divider } from '../../components/layout/Divider';
import { SheetContent } from '../../components/sheets/SheetContent';
import { useSheetControls } from '../../components/sheets/SheetContext';
import { SheetFrame } from '../../components/sheets/SheetFrame';
import { formatTimestamp } from '../../domain/calendar';
import { formatTime } from '../../domain/dateText';
import { useUpdateDeviceSettings } from '../../queries/deviceSettings';
import { useCurrentMinute } from '../../queries/time';
import { createStyles } from '../../theme/createStyles';
import {
  describeTimeZone,
  formatTimeZone,
  isSupportedTimeZone,
  listTimeZones,
  searchTimeZones,
} from './timeZones';
import { useDeviceTimeZone } from './useDeviceTimeZone';

interface TimeZoneSheetProps {
  timeZone: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ onClose, ...listProps }: TimeZoneSheetProps) {
  return (
    <SheetFrame onClose={onClose}>
      <TimeZoneList {...listProps} />
    </SheetFrame>
  );
}

function TimeZoneList({ timeZone, onSelect }: Omit<TimeZoneSheetProps, 'onClose'>) {
  const styles = useStyles();
  const { closeSheet } = useSheetControls();
  const [query, setQuery] = useState('');
  const deviceTimeZone = useDeviceTimeZone();
  const updateDeviceSettings = useUpdateDeviceSettings();
  const now = formatTimestamp(useCurrentMinute());
  const zones = query.trim() ? searchTimeZones(query) : listTimeZones([timeZone, deviceTimeZone ?? timeZone]);

  function handleSelect(zone: string): void {
    // A parent who chose a zone is not then offered the phone's.
    updateDeviceSettings.mutate({ acknowledgedTimeZone: deviceTimeZone });
    onSelect(zone);
    closeSheet();
  }

  // Support is checked per row, so that only the rendered rows pay for it.
  const renderZone = (zone: string) =>
    isSupportedTimeZone(zone) ? (
      <OptionRow
        title={formatTimeZone(zone)}
        subtitle={zone === deviceTimeZone ? "This device's time zone" : describeTimeZone(zone)}
        trailing={
          <Text variant="footnote" color="textSecondary">
            {formatTime(now, zone)}
          </Text>
        }
        isSelected={zone === timeZone}
        onPress={() => handleSelect(zone)}
      />
    ) : null;

  return (
    <SheetContent
      title="Time zone"
      subtitle="Sets when each day starts"
      isScrollable={false}
      toolbar={<SearchField label="Search for a city or country" value={query} onChangeText={setQuery} />}
    >
      <FlatList
        data={zones}
        keyExtractor={(zone) => zone}
        renderItem={({ item }) => renderZone(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            isCompact
            pose="sleep"
            title="No match"
            message="Try your country or a big city near you."
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </SheetContent>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // A fixed basis keeps the search field still while the results change.
  list: { flexBasis: 560, flexGrow: 0 },
  listContent: { paddingHorizontal: spacing.lg },
}));
