import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Touchable } from '../components/controls/Touchable';
import { Icon } from '../components/display/Icon';
import { Text } from '../components/display/Text';
import { useServices } from '../services/ServicesContext';
import { createStyles } from '../theme/createStyles';
import { useIsCompact } from '../theme/useIsCompact';
import type { ChildTabParamList } from './types';

const TABS = {
  ChildTasks: { label: 'Tasks', icon: 'checkmark-circle' },
  ChildStore: { label: 'Store', icon: 'bag-handle' },
  ChildBadges: { label: 'Badges', icon: 'trophy' },
} as const;

export function ChildTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { playHaptic } = useServices();

  function selectTab(name: string) {
    playHaptic('selection');
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const { label, icon } = TABS[name as keyof ChildTabParamList];
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={[styles.tab, isCompact && styles.compactTab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} size={26} color={color} />
              <Text
                variant={isCompact ? 'smallLabel' : 'cardTitle'}
                color={color}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radius, spacing, touchSize }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: layout.sheetMaxWidth, padding: spacing.sm },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: touchSize.primaryAction,
    borderRadius: radius.card,
  },
  compactTab: { flexBasis: 0, flexDirection: 'column', gap: 0, minHeight: touchSize.control + spacing.xs },
  selectedTab: { backgroundColor: colors.primaryTint },
}));
