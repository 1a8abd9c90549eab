import { View } from 'react-native';
import { Mascot } from '../../components/art/Mascot';
import { SceneBackground } from '../../components/art/SceneBackground';
import { Text } from '../../components/display/Text';
import { formatCount } from '../../domain/text';
import { useActiveChildren } from '../../queries/children';
import { useFamily, useMembers } from '../../queries/family';
import { createStyles } from '../../theme/createStyles';

export function FamilyBanner() {
  const styles = useStyles();
  const { name } = useFamily();
  const childCount = useActiveChildren().length;
  const parentCount = useMembers().length;

  return (
    <View style={styles.banner}>
      <SceneBackground />
      <View style={styles.texts}>
        <Text variant="sheetTitle" color="onScene" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="footnote" color="onScene">
          {`${formatCount(childCount, 'child', 'children')} · ${formatCount(parentCount, 'parent')}`}
        </Text>
      </View>
      <Mascot pose="wave" size={76} />
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  texts: { flex: 1, alignSelf: 'center' },
}));
