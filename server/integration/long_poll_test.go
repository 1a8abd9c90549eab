package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

func TestLongPollReturnsAnExistingChangeWithoutWaiting(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	cursor := owner.pullFirstPage().Cursor
	expected := owner.applyChanges(saveTask(newTask()))

	actual := decodeSuccess[api.PullResponse](t, owner.sendPull("timeoutSeconds=15&since="+cursor)).Records

	assert.Equal(t, expected, actual)
}

func TestLongPollEndsEmptyAfterItsTimeout(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	expected := owner.pullSince(owner.pullFirstPage().Cursor)
	startedAt := time.Now()

	actual := decodeSuccess[api.PullResponse](t, owner.sendPull("timeoutSeconds=1&since="+expected.Cursor))

	assert.Equal(t, expected, actual)
	assert.GreaterOrEqual(t, time.Since(startedAt), time.Second)
}

func TestLongPollReturnsAPushToAnotherReplica(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	coparent := newCoparent(owner)
	coparent.server = newServer(t, sharedServer.database)
	awaitResponse := coparent.startLongPoll()
	expected := owner.applyChanges(saveTask(newTask()))

	actual := decodeSuccess[api.PullResponse](t, awaitResponse()).Records

	assert.Equal(t, expected, actual)
}

func TestMoreLongPollsThanDatabaseConnectionsAllReceiveAPush(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	var polls []func() response
	for range 2 * maxConnections {
		polls = append(polls, owner.startLongPoll())
	}

	expected := owner.applyChanges(saveTask(newTask()))

	for _, awaitResponse := range polls {
		assert.Equal(t, expected, decodeSuccess[api.PullResponse](t, awaitResponse()).Records)
	}
}

func TestLongPollEndsWhenAnotherParentChangesTheFamily(t *testing.T) {
	t.Parallel()
	actions := map[string]func(coparent *client){
		"join":                   func(coparent *client) { newCoparent(coparent) },
		"set display name":       func(coparent *client) { coparent.setDisplayName("Dad") },
		"regenerate invite code": func(coparent *client) { coparent.regenerateInviteCode() },
		"leave":                  func(coparent *client) { coparent.removeMember(coparent) },
		"delete account":         func(coparent *client) { coparent.deleteAccount(password) },
	}
	for name, action := range actions {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			owner := newOwner(t, sharedServer)
			coparent := newCoparent(owner)
			awaitResponse := owner.startLongPoll()

			action(coparent)

			assert.Equal(t, outcomeOK, awaitResponse().outcome)
		})
	}
}

func TestLongPollEndsWhenItsSessionIsRevoked(t *testing.T) {
	t.Parallel()
	actions := map[string]func(device *client){
		"sign out":        func(device *client) { device.signOut() },
		"change password": func(device *client) { newSession(device).changePassword(password) },
		"recover account": func(device *client) { device.recoverAccount(device.parent.Email, device.createRecoveryCode()) },
		"delete account":  func(device *client) { device.deleteAccount(password) },
	}
	for name, action := range actions {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			device := newCoparent(newOwner(t, sharedServer))
			awaitResponse := device.startLongPoll()

			action(device)

			assert.Equal(t, outcomeUnauthenticated, awaitResponse().outcome)
		})
	}
}

func TestLongPollEndsWhenItsParentIsRemoved(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	coparent := newCoparent(owner)
	awaitResponse := coparent.startLongPoll()

	owner.removeMember(coparent)

	assert.Equal(t, outcomeNotFamilyMember, awaitResponse().outcome)
}

func TestLongPollEndsWhenTheFamilyIsDeleted(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	awaitResponse := newCoparent(owner).startLongPoll()

	owner.deleteFamily()

	assert.Equal(t, outcomeNotFamilyMember, awaitResponse().outcome)
}
