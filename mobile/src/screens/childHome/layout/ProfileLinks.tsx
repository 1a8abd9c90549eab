import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useChildNavigation } from '../../../navigation/types';
import { createStyles } from '../../../theme/createStyles';

const LINKS = [
  { routeName: 'ChildHistory', label: 'My history', icon: 'time' },
  { routeName: 'ChildHouseRules', label: 'House rules', icon: 'home' },
] as const;

export const ProfileLinks = memo(function ProfileLinks() {
  const styles = useStyles();
  const navigation = useChildNavigation();
  return (
    <View style={styles.row}>
      {LINKS.map(({ routeName, label, icon }) => (
        <Button
          key={routeName}
          label={label}
          icon={icon}
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate(routeName)}
          style={styles.link}
        />
      ))}
    </View>
  );
});

const useStyles = createStyles(({ radius, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  link: { flexGrow: 1, borderRadius: radius.card },
}));
