import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { PillButton } from '../../components/controls/PillButton';
import { StatusPill } from '../../components/display/StatusPill';
import { Text } from '../../components/display/Text';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { RowCard } from '../../components/layout/RowCard';
import type { Member } from '../../domain/entities';
import type { ParentScreenProps } from '../../navigation/types';
import { useParent } from '../../queries/account';
import { useMembers } from '../../queries/family';
import { ParentAvatar } from '../account/ParentAvatar';
import { getParentName } from '../account/parentName';
import { InviteCodeSheet } from './InviteCodeSheet';
import { LeaveFamilySheet } from './LeaveFamilySheet';
import { RemoveParentSheet } from './RemoveParentSheet';
import { SheetRow } from './SettingsRow';

export function ParentsScreen({ navigation }: ParentScreenProps<'Parents'>) {
  const members = useMembers();
  const [isInviting, setIsInviting] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);
  const isOnlyParent = members.length === 1;

  return (
    <Page
      header={
        <PageHeader
          title="Parents"
          subtitle="Everyone here has the same rights"
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Button label="Invite a parent" icon="person-add-outline" onPress={() => setIsInviting(true)} />
      }
    >
      <RowCard>
        {members.map((member) => (
          <MemberRow key={member.uid} member={member} onRemove={() => setMemberToRemove(member)} />
        ))}
      </RowCard>
      <RowCard>
        <SheetRow
          icon="exit"
          hue="coral"
          title="Leave family"
          titleColor={isOnlyParent ? 'textSecondary' : 'danger'}
          subtitle={isOnlyParent ? 'You can leave once another parent has joined' : undefined}
          hasChevron={!isOnlyParent}
          isDisabled={isOnlyParent}
          sheet={LeaveFamilySheet}
        />
      </RowCard>
      {isInviting && <InviteCodeSheet onClose={() => setIsInviting(false)} />}
      {memberToRemove && (
        <RemoveParentSheet member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </Page>
  );
}

function MemberRow({ member, onRemove }: { member: Member; onRemove: () => void }) {
  const parent = useParent();
  const name = getParentName(member);

  return (
    <ListRow
      title={name}
      subtitle={
        <Text variant="footnote" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {member.email}
        </Text>
      }
      leading={<ParentAvatar name={name} size={44} />}
      trailing={
        member.uid === parent.uid ? (
          <StatusPill label="You" tone="neutral" />
        ) : (
          <PillButton
            label="Remove"
            accessibilityLabel={`Remove ${name}`}
            variant="dangerText"
            onPress={onRemove}
          />
        )
      }
    />
  );
}
