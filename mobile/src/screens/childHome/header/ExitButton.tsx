import { View } from 'react-native';
import { PillButton } from '../../../components/controls/PillButton';
import { createStyles } from '../../../theme/createStyles';
import { useExitAction } from '../ChildHomeProvider';

export function ExitButton() {
  const styles = useStyles();
  const exitAction = useExitAction();
  return (
    <View style={styles.background}>
      <PillButton variant="onScene" {...exitAction} />
    </View>
  );
}

const useStyles = createStyles(({ gradient, radius }) => ({
  // The button is translucent, and a bright part of the scene may lie behind it.
  background: { borderRadius: radius.full, backgroundColor: gradient[0] },
}));
