package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/api"
)

func mapRolesByUID(members []api.Member) map[uuid.UUID]api.Role {
	roles := map[uuid.UUID]api.Role{}
	for _, member := range members {
		roles[member.UID] = member.Role
	}
	return roles
}

func TestPullListsEveryMemberAfterAJoin(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	cursor := owner.pullFirstPage().Cursor
	coparent := newCoparent(owner)

	actual := mapRolesByUID(owner.pullSince(cursor).Records.Members)

	expected := map[uuid.UUID]api.Role{owner.parent.UID: api.RoleOwner, coparent.parent.UID: api.RoleCoparent}
	assert.Equal(t, expected, actual)
}

func TestPullListsEveryMemberAfterADisplayNameChange(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	coparent := newCoparent(owner)
	cursor := owner.pullFirstPage().Cursor
	coparent.setDisplayName("Grandma")

	actual := owner.pullSince(cursor).Records.Members

	require.Len(t, actual, 2)
	assert.Equal(t, "Grandma", actual[1].DisplayName)
}

func TestParentWithoutAFamilyCanSetADisplayName(t *testing.T) {
	t.Parallel()
	received := newParent(t, sharedServer).setDisplayName(" Dad ")

	actual := decodeSuccess[api.ParentEnvelope](t, received).Parent.DisplayName

	assert.Equal(t, "Dad", actual)
}

func TestRemovedParentLosesAccessButKeepsTheSession(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	coparent := newCoparent(owner)

	owner.removeMember(coparent)

	assert.Equal(t, outcomeNotFamilyMember, coparent.sendPull("").outcome)
	assert.Equal(t, outcomeNotFamilyMember, coparent.sendPush().outcome)
	assert.Nil(t, coparent.getParent().FamilyID)
}

func TestRemovedParentCannotRejoinWithTheKnownCode(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	coparent := newCoparent(owner)
	owner.removeMember(coparent)

	actual := coparent.joinFamily(coparent.family.InviteCode)

	assert.Equal(t, outcomeInvalidInviteCode, actual.outcome)
}

func TestEarliestMemberBecomesOwnerWhenTheOwnerLeaves(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	second, third := newCoparent(owner), newCoparent(owner)
	cursor := third.pullFirstPage().Cursor
	owner.removeMember(owner)

	actual := mapRolesByUID(third.pullSince(cursor).Records.Members)

	expected := map[uuid.UUID]api.Role{second.parent.UID: api.RoleOwner, third.parent.UID: api.RoleCoparent}
	assert.Equal(t, expected, actual)
}

func TestLastParentCannotLeaveEvenInParallel(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	parents := []*client{owner, newCoparent(owner)}

	actual := runConcurrently(2, func(index int) outcome { return parents[index].removeMember(parents[index]).outcome })

	assert.ElementsMatch(t, []outcome{outcomeNoContent, outcomeLastParent}, actual)
}

func TestPushIsRefusedIfTheParentIsRemovedWhileItWaitsForTheFamilyLock(t *testing.T) {
	t.Parallel()
	coparent := newCoparent(newOwner(t, sharedServer))
	commitRemoval := sharedServer.database.holdLocks(t, `
		WITH family AS (SELECT id FROM families WHERE id = $1 FOR UPDATE)
		DELETE FROM members USING family WHERE parent_uid = $2`, coparent.family.ID, coparent.parent.UID)
	actual := make(chan outcome, 1)

	go func() { actual <- coparent.sendPush(saveTask(newTask())).outcome }()
	commitRemoval()

	assert.Equal(t, outcomeNotFamilyMember, <-actual)
}
