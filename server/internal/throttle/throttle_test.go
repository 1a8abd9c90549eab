package throttle

import (
	"errors"
	"maps"
	"slices"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/api"
	"tallyberry/server/internal/problem"
)

func failAttempt() error {
	return problem.New(api.ErrorCodeWrongPassword, "the password is wrong")
}

func TestErrorWithoutTheFailureCodeDoesNotCount(t *testing.T) {
	t.Parallel()
	guard, expected := New(api.ErrorCodeWrongPassword, time.Now), errors.New("connection refused")

	for range AccountLimit + 1 {
		actual := guard.RunAttempt(t.Context(), "account", "address", func() error { return expected })

		require.Equal(t, expected, actual)
	}
}

func TestAttemptBeyondTheLimitWaitsForARunningOne(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		guard, results := New(api.ErrorCodeWrongPassword, time.Now), make(chan error)
		defer close(results)
		var startedCount atomic.Int32
		attempt := func() error {
			startedCount.Add(1)
			return <-results
		}
		for range AccountLimit + 1 {
			go func() { assert.NoError(t, guard.RunAttempt(t.Context(), "account", "address", attempt)) }()
		}
		synctest.Wait()
		require.EqualValues(t, AccountLimit, startedCount.Load())

		results <- nil
		synctest.Wait()

		assert.EqualValues(t, AccountLimit+1, startedCount.Load())
	})
}

func TestExpiredCountersAreDeleted(t *testing.T) {
	t.Parallel()
	now := time.Now()
	guard := New(api.ErrorCodeWrongPassword, func() time.Time { return now })
	require.Error(t, guard.RunAttempt(t.Context(), "expired", "address", failAttempt))
	now = now.Add(Window)
	require.Error(t, guard.RunAttempt(t.Context(), "current", "address", failAttempt))

	actual := slices.Collect(maps.Keys(guard.byAccount.counters))

	assert.Equal(t, []string{"current"}, actual)
}
