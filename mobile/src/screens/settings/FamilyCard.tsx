import { RowCard } from '../../components/layout/RowCard';
import { useParentNavigation } from '../../navigation/types';
import { useFamily } from '../../queries/family';
import { formatInviteCode, InviteCodeSheet } from './InviteCodeSheet';
import { SettingsRow, SheetRow } from './SettingsRow';

export function FamilyCard() {
  const navigation = useParentNavigation();
  const { inviteCode } = useFamily();

  return (
    <RowCard>
      <SettingsRow
        icon="happy"
        hue="violet"
        title="Children"
        onPress={() => navigation.navigate('Children')}
      />
      <SettingsRow
        icon="reader"
        hue="orange"
        title="House rules"
        onPress={() => navigation.navigate('HouseRules')}
      />
      <SettingsRow icon="people" hue="teal" title="Parents" onPress={() => navigation.navigate('Parents')} />
      <SheetRow
        icon="person-add"
        hue="green"
        title="Invite code"
        value={formatInviteCode(inviteCode)}
        sheet={InviteCodeSheet}
      />
    </RowCard>
  );
}
