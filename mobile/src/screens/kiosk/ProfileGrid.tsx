import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import type { Child } from '../../domain/entities';
import { useChildSummaries } from '../../queries/children';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { useIsTablet } from '../../theme/useIsTablet';
import { ProfileCard } from './ProfileCard';

/** With more profiles than this, cards are smaller, so that fewer children have to scroll. */
const MAX_LARGE_CARD_COUNT = 6;
const MIN_THREE_COLUMN_WIDTH = 375;
const MAX_PHONE_CARD_WIDTH = 164;
const TABLET_CARD_WIDTH = { large: 216, small: 168 };

interface ProfileGridProps {
  profiles: Child[];
  onSelect: (childId: string) => void;
}

function useCardWidth(profileCount: number): number {
  const { width } = useWindowDimensions();
  const { spacing } = useTheme();
  const isTablet = useIsTablet();
  const hasSmallCards = profileCount > MAX_LARGE_CARD_COUNT;
  if (isTablet) return hasSmallCards ? TABLET_CARD_WIDTH.small : TABLET_CARD_WIDTH.large;

  const columnCount = hasSmallCards && width >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  const columnWidth = Math.floor((width - (columnCount + 1) * spacing.lg) / columnCount);
  return Math.min(columnWidth, MAX_PHONE_CARD_WIDTH);
}

export function ProfileGrid({ profiles, onSelect }: ProfileGridProps) {
  const styles = useStyles();
  const cardWidth = useCardWidth(profiles.length);
  const { data: summaries } = useChildSummaries({ isSubscribed: useIsFocused() });

  return (
    <View style={styles.grid}>
      {profiles.map((child) => (
        <ProfileCard
          key={child.id}
          child={child}
          progress={summaries?.find((summary) => summary.child.id === child.id)?.progress}
          width={cardWidth}
          onPress={() => onSelect(child.id)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.lg + spacing.xs,
  },
}));
