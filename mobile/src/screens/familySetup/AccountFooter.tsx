import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { useParent } from '../../queries/account';
import { createStyles } from '../../theme/createStyles';
import { DeleteAccountSheet } from '../account/DeleteAccountSheet';
import { SignOutSheet } from '../account/SignOutSheet';

/** The account actions of a parent who has no family, and so no Settings. */
export function AccountFooter() {
  const styles = useStyles();
  const parent = useParent();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View style={styles.footer}>
      <Text variant="footnote" color="textSecondary" align="center">
        Signed in as {parent.email}
      </Text>
      <View style={styles.buttons}>
        <Button label="Sign out" variant="text" size="medium" onPress={() => setOpenSheet('signOut')} />
        <Button
          label="Delete account"
          variant="text"
          size="medium"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </View>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: { paddingTop: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
