package integration

import (
	"net/http"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tallyberry/server/api"
)

func (c *client) addEarnings(count int) {
	child := c.addChild(0)
	c.applyChanges(buildChanges(count, func() object { return createTransaction(newEarning(child, 1)) })...)
}

func TestCursorAlwaysHasSixFractionalDigits(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.setLastChangedAt("2100-01-01T00:00:00Z")

	actual := owner.pullFirstPage().Cursor

	assert.Equal(t, "2100-01-01T00:00:00.000000Z", actual)
}

func TestCursorAdvancesWhenTheClockIsBehindIt(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.setLastChangedAt("2100-01-01T00:00:00Z")
	cursor := owner.pullFirstPage().Cursor
	owner.addTask()

	actual := owner.pullSince(cursor)

	assert.Equal(t, "2100-01-01T00:00:00.000001Z", actual.Cursor)
	assert.Len(t, actual.Records.Tasks, 1)
}

func TestPullWithoutChangesIsEmptyAndKeepsTheCursor(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.addChild(5)
	cursor := owner.pullFirstPage().Cursor

	actual := string(owner.sendPull("since=" + cursor).body)

	expected := `{"cursor": "` + cursor + `", "hasMore": false, "remainingCount": null, "records":
		{"members": [], "children": [], "tasks": [], "rewards": [], "houseRules": [], "transactions": []}}`
	assert.JSONEq(t, expected, actual)
}

func TestPullReturnsOnlyWhatChangedAfterTheCursor(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := addFamilyRecords(owner).child
	cursor := owner.pullFirstPage().Cursor
	expected := owner.applyChanges(createTransaction(newEarning(child, 5)))

	actual := owner.pullSince(cursor).Records

	assert.Equal(t, expected, actual)
}

func TestSinceAcceptsEachISOForm(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.setLastChangedAt("2099-12-31T23:59:59.999999Z")
	owner.addTask()
	expected := owner.applyChanges(saveTask(newTask()))

	for _, since := range []string{
		"2100-01-01", "2100-01-01T00:00", "2100-01-01T00:00Z", "2100-01-01T00:00:00", "2100-01-01t00:00:00.000z",
		"2100-01-01T01:00:00%2B01:00", "2100-01-01T01:00:00+01:00", "2099-12-31T19:00:00-0500",
		"2099-12-31T19:00:00-05", "21000101T000000Z",
	} {
		assert.Equal(t, expected, owner.pullSince(since).Records, since)
	}
}

func TestEmptyQueryParametersCountAsOmitted(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)

	received := owner.send(http.MethodGet, "/sync/pull?since=&timeoutSeconds=&familyId=", nil)

	assert.Equal(t, owner.pullFirstPage(), decodeSuccess[api.PullResponse](t, received))
}

func TestPullReturnsAnEditFromADeviceWhoseClockIsBehind(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	cursor := owner.pullFirstPage().Cursor
	expected := owner.applyChanges(saveTask(newTask().with("updatedAt", "1999-01-01T00:00:00Z")))

	actual := owner.pullSince(cursor).Records

	assert.Equal(t, expected, actual)
}

func TestFirstPageHas1000TransactionsAndCountsTheRest(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.addEarnings(1_003)

	actual := owner.pullFirstPage()

	assert.Len(t, actual.Records.Transactions, 1_000)
	assert.True(t, actual.HasMore)
	assert.Equal(t, new(3), actual.RemainingCount)
}

func TestFirstPageHasAChildThatChangedAfterItsLastTransaction(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.addEarnings(1_003)

	actual := owner.pullBalance()

	assert.Equal(t, 1_003, actual)
}

func TestPagesReturnEveryTransactionOnce(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.addEarnings(2_000)

	firstPage := owner.pullFirstPage()
	lastPage := owner.pullSince(firstPage.Cursor)

	actual := countValues(slices.Concat(listTransactionIDs(firstPage.Records), listTransactionIDs(lastPage.Records)))
	assert.Len(t, actual, 2_000)
	assert.False(t, lastPage.HasMore)
}

func TestLargePageIsCompressed(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	owner.addEarnings(50)

	assert.True(t, owner.sendPull("").wasCompressed)
}

func TestPullsDuringConcurrentPushesSkipNoTransaction(t *testing.T) {
	t.Parallel()
	const writerCount, pushCount = 3, 60
	reader := newOwner(t, newServer(t, sharedServer.database))
	writer, child := newSession(reader), reader.addChild(0)
	writer.server = sharedServer
	page := reader.pullFirstPage()
	var finishedCount atomic.Int32
	for range writerCount {
		go func() {
			defer finishedCount.Add(1)
			for range pushCount {
				writer.addTransaction(newEarning(child, 1))
			}
		}()
	}

	var actual []uuid.UUID
	for isLastPull := false; !isLastPull; {
		isLastPull = finishedCount.Load() == writerCount
		page = reader.pullSince(page.Cursor)
		actual = append(actual, listTransactionIDs(page.Records)...)
	}

	assert.Equal(t, listTransactionIDs(reader.pullFirstPage().Records), actual)
}
