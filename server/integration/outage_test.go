package integration

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

var outcomeUnavailable = outcome{http.StatusServiceUnavailable, api.ErrorCodeUnavailable}

func TestReadinessFollowsTheDatabase(t *testing.T) {
	t.Parallel()
	device := newParent(t, newServer(t, newDatabase(t)))

	endOutage := device.server.database.startOutage(t)
	assert.Equal(t, outcomeUnavailable, device.send(http.MethodGet, "/readyz", nil).outcome)

	endOutage()
	waitUntil(t, func() bool { return device.send(http.MethodGet, "/readyz", nil).outcome == outcomeOK })
}

func TestLivenessIgnoresTheDatabase(t *testing.T) {
	t.Parallel()
	device := newParent(t, newServer(t, newDatabase(t)))

	device.server.database.startOutage(t)

	assert.Equal(t, outcomeOK, device.send(http.MethodGet, "/healthz", nil).outcome)
}

func TestDatabaseOutageIsNotReportedAsARevokedSession(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, newServer(t, newDatabase(t)))

	owner.server.database.startOutage(t)

	assert.Equal(t, outcomeUnavailable, owner.sendPull("").outcome)
}

func TestPushesRetriedAcrossCutConnectionsAreStoredExactlyOnce(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, newServer(t, newDatabase(t)))
	child := owner.addChild(0)
	var acknowledgedCount atomic.Int32
	var writers sync.WaitGroup
	writerContext, stopWriters := context.WithCancel(t.Context())
	for range maxConnections {
		writers.Go(func() {
			for writerContext.Err() == nil {
				owner.pushUntilAvailable(createTransaction(newEarning(child, 1)))
				acknowledgedCount.Add(1)
			}
		})
	}

	for range 3 {
		owner.server.database.terminateConnections(t)
		targetCount := acknowledgedCount.Load() + 20
		waitUntil(t, func() bool { return acknowledgedCount.Load() >= targetCount })
	}
	stopWriters()
	writers.Wait()

	actual := queryValue[int32](t, owner.server.database.connect(t), "SELECT balance FROM children")
	assert.Equal(t, acknowledgedCount.Load(), actual)
}

func (c *client) pushUntilAvailable(change object) {
	received := c.sendPush(change)
	for received.outcome == outcomeUnavailable {
		received = c.sendPush(change)
	}
	assert.Equal(c.t, outcomeOK, received.outcome)
}

func TestLiveUpdatesResumeAfterConnectionsAreCut(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, newServer(t, newDatabase(t)))
	waitForListener(t, owner.server.database)
	owner.server.database.terminateConnections(t)
	waitUntil(t, func() bool { return strings.Contains(owner.server.logs.String(), "listener disconnected") })
	waitForListener(t, owner.server.database)
	awaitResponse := owner.startLongPoll()
	expected := owner.applyChanges(saveTask(newTask()))

	actual := decodeSuccess[api.PullResponse](t, awaitResponse()).Records

	assert.Equal(t, expected, actual)
}

func TestLongPollReadsAChangeWhoseNotificationWasLostWithTheListener(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, newServer(t, newDatabase(t)))
	waitForListener(t, owner.server.database)
	awaitResponse := owner.startLongPoll()
	owner.setLastChangedAt("2100-01-01T00:00:00Z")

	owner.server.database.terminateConnections(t)

	assert.Equal(t, "2100-01-01T00:00:00.000000Z", decodeSuccess[api.PullResponse](t, awaitResponse()).Cursor)
}

func waitForListener(t *testing.T, database *testDatabase) {
	t.Helper()
	const query = "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND query ^@ 'LISTEN')"
	connection := database.connect(t)
	waitUntil(t, func() bool { return queryValue[bool](t, connection, query) })
}
