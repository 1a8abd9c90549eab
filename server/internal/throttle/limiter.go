package throttle

import (
	"context"
	"maps"
	"sync"
	"time"

	"tallyberry/server/api"
	"tallyberry/server/internal/problem"
)

// limiter keeps failureCount + runningCount at or below limit for every key. An attempt that would exceed the sum
// waits for a running one, so parallel failures cannot pass the limit and parallel successes are never refused.
type limiter struct {
	limit int
	now   func() time.Time

	mutex       sync.Mutex
	released    *sync.Cond
	counters    map[string]counter
	nextSweepAt time.Time
}

type counter struct {
	failureCount int
	runningCount int
	expiresAt    time.Time
}

func newLimiter(limit int, now func() time.Time) *limiter {
	l := &limiter{limit: limit, now: now, counters: map[string]counter{}}
	l.released = sync.NewCond(&l.mutex)
	return l
}

func (l *limiter) acquire(ctx context.Context, key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	for ctx.Err() == nil {
		now := l.now()
		current := l.getCounter(key, now)
		if current.failureCount >= l.limit {
			err := problem.New(api.ErrorCodeRateLimited, "too many failed attempts")
			err.RetryAfter = current.expiresAt.Sub(now)
			return err
		}
		if current.failureCount+current.runningCount < l.limit {
			current.runningCount++
			l.counters[key] = current
			return nil
		}
		l.released.Wait()
	}
	return ctx.Err()
}

func (l *limiter) release(key string, hasFailed bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	now := l.now()
	current := l.getCounter(key, now)
	current.runningCount--
	if hasFailed {
		if current.failureCount == 0 {
			current.expiresAt = now.Add(Window)
		}
		current.failureCount++
	}
	l.counters[key] = current
	l.deleteExpiredCounters(now)
	l.released.Broadcast()
}

func (l *limiter) reset(key string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	l.counters[key] = counter{runningCount: l.counters[key].runningCount}
}

func (l *limiter) getCounter(key string, now time.Time) counter {
	current := l.counters[key]
	if !now.Before(current.expiresAt) {
		current.failureCount = 0
	}
	return current
}

// deleteExpiredCounters scans the counters at most once per Window.
func (l *limiter) deleteExpiredCounters(now time.Time) {
	if now.Before(l.nextSweepAt) {
		return
	}
	l.nextSweepAt = now.Add(Window)
	maps.DeleteFunc(l.counters, func(_ string, current counter) bool {
		return current.runningCount == 0 && !now.Before(current.expiresAt)
	})
}
