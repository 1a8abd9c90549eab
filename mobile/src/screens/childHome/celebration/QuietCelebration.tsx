import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { Medal } from '../../../components/art/medals/Medal';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { TopOverlay } from '../../../components/snackbar/TopOverlay';
import { createStyles } from '../../../theme/createStyles';
import { useHasSidebar } from '../layout/useGridLayout';
import { CelebrationLineRow } from './CelebrationLineRow';
import { formatCelebrationMessage, type CelebrationViewProps } from './celebrationMessage';

const ENTRY_ANIMATION = FadeInUp.duration(220);

/** The teen display's celebration: a card that leaves the exit button uncovered, without confetti or mascot. */
export function QuietCelebration({ message, onDismiss }: CelebrationViewProps) {
  const styles = useStyles();
  const hasSidebar = useHasSidebar();
  const { title, subtitle, featuredBadgeId, lines } = message;

  return (
    <TopOverlay>
      <Animated.View
        entering={ENTRY_ANIMATION}
        style={[styles.container, hasSidebar ? styles.besideSidebar : styles.belowExitButton]}
      >
        <Touchable
          aria-label={formatCelebrationMessage(message)}
          accessibilityHint="Closes this message"
          testID="celebration"
          onPress={() => onDismiss()}
        >
          <Card style={styles.card}>
            <View style={styles.titleRow}>
              {featuredBadgeId && <Medal badgeId={featuredBadgeId} size={48} />}
              <View style={styles.texts}>
                <Text variant="button">{title}</Text>
                <Text variant="footnote" color="textSecondary">
                  {subtitle}
                </Text>
              </View>
              <Icon name="close" color="textSecondary" />
            </View>
            {lines.map((line) => (
              <CelebrationLineRow key={line.key} line={line} iconSize={28} />
            ))}
          </Card>
        </Touchable>
      </Animated.View>
    </TopOverlay>
  );
}

const useStyles = createStyles(({ layout, shadows, spacing, touchSize }) => ({
  container: { alignSelf: 'flex-end', width: '100%', maxWidth: layout.sheetMaxWidth },
  besideSidebar: { marginTop: spacing.sm },
  belowExitButton: { marginTop: touchSize.control + spacing.lg },
  card: { paddingVertical: spacing.md, boxShadow: shadows.floating },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
