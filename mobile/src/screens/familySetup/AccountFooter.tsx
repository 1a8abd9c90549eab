import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { useParent } from '../../queries/account';
import { createStyles } from '../../theme/createStyles';
import { DeleteAccountSheet } from '../account/DeleteAccountSheet';
import { SignOutButton } from '../account/SignOutButton';

/** The account actions of a parent who has no family, and so no Settings. */
export function AccountFooter() {
  const styles = useStyles();
  const parent = useParent();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <View style={styles.footer}>
      <Text variant="footnote" color="textSecondary" align="center">
        Signed in as {parent.email}
      </Text>
      <View style={styles.buttons}>
        <SignOutButton />
        <Button label="Delete account" variant="text" size="medium" onPress={() => setIsDeleting(true)} />
      </View>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: { paddingTop: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
