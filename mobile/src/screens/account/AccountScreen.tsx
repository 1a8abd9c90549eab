import { useEffect } from 'react';
import { View } from 'react-native';
import { StatusPill } from '../../components/display/StatusPill';
import { Text } from '../../components/display/Text';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { RowCard } from '../../components/layout/RowCard';
import type { ParentScreenProps } from '../../navigation/types';
import { useParent, useRefreshParent } from '../../queries/account';
import { useMembers } from '../../queries/family';
import { createStyles } from '../../theme/createStyles';
import { DeleteFamilySheet } from '../settings/DeleteFamilySheet';
import { SettingsRow, SheetRow } from '../settings/SettingsRow';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DisplayNameSheet } from './DisplayNameSheet';
import { ParentAvatar } from './ParentAvatar';
import { getParentName } from './parentName';

export function AccountScreen({ navigation }: ParentScreenProps<'Account'>) {
  const styles = useStyles();
  const parent = useParent();
  const isOnlyParent = useMembers().length === 1;
  const { mutate: refreshParent } = useRefreshParent();

  // Sync does not carry the account. Offline, the stored one is shown.
  useEffect(() => refreshParent(), [refreshParent]);

  return (
    <Page header={<PageHeader title="Account" onBack={() => navigation.goBack()} />}>
      <View style={styles.identity}>
        <ParentAvatar name={getParentName(parent)} size={80} />
        <Text variant="cardTitle" align="center" style={styles.email}>
          {parent.email}
        </Text>
      </View>
      <RowCard>
        <SheetRow
          icon="person"
          hue="pink"
          title="Your name"
          value={parent.displayName || 'Not set'}
          sheet={DisplayNameSheet}
        />
        <SheetRow icon="lock-closed" hue="blue" title="Change password" sheet={ChangePasswordSheet} />
        <SettingsRow
          icon="key"
          hue="gold"
          title="Recovery code"
          trailing={
            parent.hasRecoveryCode ? (
              <StatusPill label="Created" tone="success" icon="checkmark" />
            ) : (
              <StatusPill label="None yet" tone="warning" />
            )
          }
          onPress={() => navigation.navigate('RecoveryCode')}
        />
      </RowCard>
      <RowCard>
        <SheetRow
          icon="trash"
          hue="coral"
          title="Delete account"
          titleColor="danger"
          subtitle={isOnlyParent ? "You're the only parent, so delete the family first" : undefined}
          sheet={isOnlyParent ? DeleteFamilySheet : DeleteAccountSheet}
        />
      </RowCard>
    </Page>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  email: { alignSelf: 'stretch' },
}));
