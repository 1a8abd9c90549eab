import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { Text } from '../../../components/display/Text';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import type { TimeOfDay } from '../../../domain/entities';
import { TIME_OF_DAY_LABELS } from '../../../domain/scheduleText';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChildHome } from '../ChildHomeProvider';

const ICONS = {
  morning: { icon: 'weather-sunset-up', hue: 'orange' },
  afternoon: { icon: 'white-balance-sunny', hue: 'gold' },
  evening: { icon: 'weather-night', hue: 'violet' },
  any: { icon: 'creation', hue: 'teal' },
} as const;

export const TimeOfDayHeading = memo(function TimeOfDayHeading({ timeOfDay }: { timeOfDay: TimeOfDay }) {
  const styles = useStyles();
  const { getHue } = useTheme();
  const { displayMode } = useChildHome();
  const { icon, hue } = ICONS[timeOfDay];
  const title = TIME_OF_DAY_LABELS[timeOfDay];

  if (displayMode === 'teen') {
    return (
      <Text role="heading" variant="caption" color="textSecondary" style={styles.teenTitle}>
        {title}
      </Text>
    );
  }

  return (
    <SectionHeading
      title={title}
      leading={<MaterialCommunityIcons aria-hidden name={icon} size={24} color={getHue(hue).solid} />}
    />
  );
});

const useStyles = createStyles(({ spacing }) => ({
  teenTitle: { paddingTop: spacing.xs, paddingHorizontal: 2, letterSpacing: 0.8, textTransform: 'uppercase' },
}));
