import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme/createStyles';

interface CopyableCodeProps {
  /** "Invite code", for the screen reader and the confirmation. */
  name: string;
  /** Groups of characters, joined by hyphens. */
  code: string;
}

/** Two groups fit on a line of the narrowest phone. */
function breakIntoLines(code: string): string {
  return code.replace(/(\w+-\w+)-/g, '$1\n');
}

export function CopyableCode({ name, code }: CopyableCodeProps) {
  const styles = useStyles();
  const { copyText } = useServices();
  const { showSnackbar } = useSnackbar();
  const spelledCode = Array.from(code.replace(/-/g, '')).join(' ');

  function handleCopy(): void {
    copyText(code).then(
      () => showSnackbar({ message: `${name} copied` }),
      () => showSnackbar({ message: "That couldn't be copied. Write it down instead.", tone: 'danger' }),
    );
  }

  return (
    <View style={styles.panel}>
      <Text
        aria-label={`${name}: ${spelledCode}`}
        variant="screenTitle"
        color="primary"
        align="center"
        style={styles.code}
      >
        {breakIntoLines(code)}
      </Text>
      <Button label="Copy code" icon="copy-outline" size="medium" onPress={handleCopy} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, textStyles }) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  // The text face, whose letters and digits are easier to tell apart than the display face's.
  code: {
    paddingVertical: spacing.md,
    fontFamily: textStyles.label.fontFamily,
    lineHeight: 38,
    letterSpacing: 1.5,
  },
}));
