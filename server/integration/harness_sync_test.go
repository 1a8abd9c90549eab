package integration

import (
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/api"
)

func (c *client) sendPush(changes ...any) response {
	path := fmt.Sprintf("/sync/push?familyId=%s", c.family.ID)
	return c.send(http.MethodPost, path, object{"changes": append([]any{}, changes...)})
}

func (c *client) pushChanges(changes ...any) api.PushResponse {
	c.t.Helper()
	return decodeSuccess[api.PushResponse](c.t, c.sendPush(changes...))
}

// applyChanges pushes changes, 200 at a time, and fails the test unless each succeeds. It returns the records of the
// last response.
func (c *client) applyChanges(changes ...any) api.Records {
	c.t.Helper()
	var pushed api.PushResponse
	for batch := range slices.Chunk(changes, 200) {
		pushed = c.pushChanges(batch...)
		for _, result := range pushed.Results {
			assert.Equal(c.t, http.StatusOK, result.Status, encodeJSON(c.t, result))
		}
	}
	return pushed.Records
}

// addChild stores a child who has earned balance, and returns the child's record.
func (c *client) addChild(balance int) object {
	c.t.Helper()
	child := newChild()
	c.applyChanges(saveChild(child))
	if balance > 0 {
		c.applyChanges(createTransaction(newEarning(child, balance)))
	}
	return child
}

func (c *client) sendPull(query string) response {
	return c.send(http.MethodGet, fmt.Sprintf("/sync/pull?familyId=%s&%s", c.family.ID, query), nil)
}

func (c *client) pullFirstPage() api.PullResponse {
	c.t.Helper()
	return decodeSuccess[api.PullResponse](c.t, c.sendPull(""))
}

func (c *client) pullSince(cursor string) api.PullResponse {
	c.t.Helper()
	return decodeSuccess[api.PullResponse](c.t, c.sendPull("since="+cursor))
}

// pullBalance returns the balance of the family's only child.
func (c *client) pullBalance() int {
	c.t.Helper()
	children := c.pullFirstPage().Records.Children
	require.Len(c.t, children, 1)
	return children[0].Balance
}

// startLongPoll returns once the server is waiting for a change. The returned function waits for the response.
func (c *client) startLongPoll() (awaitResponse func() response) {
	c.t.Helper()
	cursor := c.pullFirstPage().Cursor
	logEntry := fmt.Sprintf(`"long poll waiting","parent_uid":"%s"`, c.parent.UID)
	previousCount := strings.Count(c.server.logs.String(), logEntry)
	responses := make(chan response, 1)
	go func() { responses <- c.sendPull("timeoutSeconds=15&since=" + cursor) }()
	waitUntil(c.t, func() bool { return strings.Count(c.server.logs.String(), logEntry) > previousCount })

	return func() response {
		c.t.Helper()
		waitUntil(c.t, func() bool { return len(responses) > 0 })
		return <-responses
	}
}

func listOutcomes(pushed api.PushResponse) []outcome {
	outcomes := make([]outcome, len(pushed.Results))
	for index, result := range pushed.Results {
		outcomes[index].status = result.Status
		if result.Code != nil {
			outcomes[index].code = *result.Code
		}
	}
	return outcomes
}

func listTransactionIDs(records api.Records) []uuid.UUID {
	ids := make([]uuid.UUID, len(records.Transactions))
	for index, transaction := range records.Transactions {
		ids[index] = transaction.ID
	}
	return ids
}

func (c *client) addTask() object {
	task := newTask()
	c.applyChanges(saveTask(task))
	return task
}

func (c *client) addTransaction(transaction object) object {
	c.applyChanges(createTransaction(transaction))
	return transaction
}

// setLastChangedAt moves the family's cursor directly in the database, with no notification.
func (c *client) setLastChangedAt(timestamp string) {
	const statement = "UPDATE families SET last_changed_at = $1 WHERE id = $2"
	_, err := c.server.database.connect(c.t).Exec(c.t.Context(), statement, timestamp, c.family.ID)
	require.NoError(c.t, err)
}
