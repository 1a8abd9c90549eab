import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Touchable } from '../components/controls/Touchable';
import { Icon } from '../components/display/Icon';
import { Text } from '../components/display/Text';
import { createStyles } from '../theme/createStyles';
import type { ParentTabParamList } from './types';

const TAB_ICONS = {
  Dashboard: 'home',
  Tasks: 'checkbox',
  Rewards: 'gift',
  Analytics: 'stats-chart',
  Settings: 'settings',
} as const;

export function ParentTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[name as keyof ParentTabParamList];
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text
                adjustsFontSizeToFit
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: layout.formMaxWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  label: { fontSize: 12, lineHeight: 16 },
}));
