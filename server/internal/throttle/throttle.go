// Package throttle limits failed attempts to present a secret, per account and per client address.
// Successful attempts never count. Counters live in the memory of one process.
package throttle

import (
	"context"
	"time"

	"tallyberry/server/api"
	"tallyberry/server/internal/problem"
)

// The number of failures allowed within Window, which starts at the first of them.
const (
	AccountLimit = 10
	AddressLimit = 50
	Window       = 15 * time.Minute
)

// Throttle guards one kind of secret.
type Throttle struct {
	failureCode api.ErrorCode
	byAccount   *limiter
	byAddress   *limiter
}

// New returns a Throttle that counts the attempts that fail with failureCode.
func New(failureCode api.ErrorCode, now func() time.Time) *Throttle {
	return &Throttle{
		failureCode: failureCode,
		byAccount:   newLimiter(AccountLimit, now),
		byAddress:   newLimiter(AddressLimit, now),
	}
}

// RunAttempt calls attempt and returns its error, or returns a rate_limited problem if account or address has
// reached its limit.
func (t *Throttle) RunAttempt(ctx context.Context, account, address string, attempt func() error) error {
	hasFailed := false

	if err := t.byAddress.acquire(ctx, address); err != nil {
		return err
	}
	defer func() { t.byAddress.release(address, hasFailed) }()

	if err := t.byAccount.acquire(ctx, account); err != nil {
		return err
	}
	defer func() { t.byAccount.release(account, hasFailed) }()

	err := attempt()
	hasFailed = problem.HasCode(err, t.failureCode)
	return err
}

// ResetAccount discards the failures of account.
func (t *Throttle) ResetAccount(account string) {
	t.byAccount.reset(account)
}
