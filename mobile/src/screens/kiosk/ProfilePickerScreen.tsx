import { ScrollView, View } from 'react-native';
import { Mascot } from '../../components/art/Mascot';
import { PillButton } from '../../components/controls/PillButton';
import { Text } from '../../components/display/Text';
import { usePageContentStyle } from '../../components/layout/usePageContentStyle';
import type { ChildModeScreenProps } from '../../navigation/types';
import { useActiveChildren } from '../../queries/children';
import { createStyles } from '../../theme/createStyles';
import { useIsTablet } from '../../theme/useIsTablet';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { ProfileGrid } from './ProfileGrid';
import { ScenePage } from './ScenePage';

export function ProfilePickerScreen({ navigation }: ChildModeScreenProps<'ProfilePicker'>) {
  const styles = useStyles();
  const contentStyle = usePageContentStyle({ isWide: true });
  const isTablet = useIsTablet();
  const profiles = useActiveChildren();

  return (
    <ScenePage>
      <View style={styles.toolbar}>
        <View style={styles.banner}>
          <ConnectionBanner audience="child" />
        </View>
        <PillButton
          label="Parents"
          icon="lock-closed"
          variant="onScene"
          onPress={() => navigation.navigate('ParentPin', { status: 'kiosk' })}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={contentStyle}>
        <View style={styles.body}>
          <Text role="heading" variant={isTablet ? 'balance' : 'display'} color="onScene" align="center">
            Who's here?
          </Text>
          {profiles.length > 0 ? (
            <ProfileGrid
              profiles={profiles}
              onSelect={(childId) => navigation.navigate('ChildPin', { childId })}
            />
          ) : (
            <NoProfiles />
          )}
        </View>
      </ScrollView>
    </ScenePage>
  );
}

function NoProfiles() {
  const styles = useStyles();
  return (
    <View style={styles.emptyState}>
      <View style={styles.mascotDisc}>
        <Mascot pose="sleep" size={144} />
      </View>
      <Text variant="sheetTitle" color="onScene" align="center">
        Nobody yet
      </Text>
      <Text variant="label" color="onScene" align="center">
        Ask a parent to add your profile.
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  banner: { flex: 1, maxWidth: 280 },
  // The bottom padding offsets the toolbar and the scene, so that the cards look centred.
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingBottom: 2 * spacing.xxxl },
  emptyState: { alignItems: 'center', gap: spacing.xs },
  mascotDisc: {
    marginBottom: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
}));
