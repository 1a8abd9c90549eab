package syncer

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
)

const cursorLayout = "2006-01-02T15:04:05.000000Z"

// PullRequest describes a pull by one session.
type PullRequest struct {
	SessionID uuid.UUID
	ParentUID uuid.UUID
	FamilyID  uuid.UUID
	// Since is the previous cursor, or nil on a device's first pull.
	Since *time.Time
	// Timeout is how long to wait when nothing has changed after Since.
	Timeout time.Duration
}

// Pull returns the next page of changed records. While it waits for a change, it holds no database connection.
func (s *Service) Pull(ctx context.Context, request PullRequest) (api.PullResponse, error) {
	// Subscribing before the first read leaves no interval in which a commit is neither read nor signaled.
	signals, unsubscribe := s.notifier.Subscribe(request.FamilyID, request.ParentUID)
	defer unsubscribe()
	timeout := time.After(request.Timeout)

	for {
		lastChangedAt, err := checkAccess(ctx, s.store.Queries, request)
		if err != nil {
			return api.PullResponse{}, err
		}
		if request.Since == nil || lastChangedAt.After(*request.Since) {
			return s.readPage(ctx, request)
		}
		if request.Timeout == 0 {
			return newEmptyPage(lastChangedAt), nil
		}
		s.logger.DebugContext(ctx, "long poll waiting", "parent_uid", request.ParentUID)
		select {
		case <-signals:
		case <-timeout:
			return newEmptyPage(lastChangedAt), nil
		case <-s.shutdown:
			return newEmptyPage(lastChangedAt), nil
		case <-ctx.Done():
			return api.PullResponse{}, ctx.Err()
		}
	}
}

// checkAccess verifies that the session still exists and its parent is still a member, and returns the family's
// greatest changed_at.
func checkAccess(ctx context.Context, queries *postgres.Queries, request PullRequest) (time.Time, error) {
	access, err := queries.GetSessionAccess(ctx, request.SessionID)
	switch {
	case postgres.IsNoRows(err):
		return time.Time{}, problem.ErrUnauthenticated
	case err != nil:
		return time.Time{}, err
	case access.FamilyID == nil || *access.FamilyID != request.FamilyID:
		return time.Time{}, problem.ErrNotFamilyMember
	default:
		return *access.LastChangedAt, nil
	}
}

func newEmptyPage(cursor time.Time) api.PullResponse {
	return api.PullResponse{Records: newEmptyRecords(), Cursor: formatCursor(cursor)}
}

func formatCursor(changedAt time.Time) string {
	return changedAt.UTC().Format(cursorLayout)
}
