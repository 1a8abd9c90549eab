package postgres

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
)

// LockedFamily is a family whose row the current transaction has locked. Every write to a family's data takes this
// lock first, so the order of changed_at values is the order of commits and a pull cursor cannot skip a row.
type LockedFamily struct {
	Row Family
	// MemberUIDs lists the members at the time of locking, in the order in which they joined.
	MemberUIDs []uuid.UUID
	queries    *Queries
}

// LockFamily locks the family until the transaction of q ends. A family that does not exist has no members.
func (q *Queries) LockFamily(ctx context.Context, familyID uuid.UUID) (*LockedFamily, error) {
	row, err := q.GetFamilyForUpdate(ctx, familyID)
	if err != nil && !IsNoRows(err) {
		return nil, err
	}
	memberUIDs, err := q.ListMemberUIDs(ctx, familyID)
	if err != nil {
		return nil, err
	}
	return &LockedFamily{Row: row, MemberUIDs: memberUIDs, queries: q}, nil
}

// HasMember reports whether parentUID is in MemberUIDs.
func (f *LockedFamily) HasMember(parentUID uuid.UUID) bool {
	return slices.Contains(f.MemberUIDs, parentUID)
}

// ReplaceInviteCode stores inviteCode and updates Row.
func (f *LockedFamily) ReplaceInviteCode(ctx context.Context, inviteCode string) (err error) {
	f.Row, err = f.queries.SetInviteCode(ctx, SetInviteCodeParams{
		ID: f.Row.ID, InviteCode: inviteCode, ChangedAt: f.allocateChangedAt(),
	})
	return err
}

// MarkMembersChanged makes every device's next pull include the member list.
func (f *LockedFamily) MarkMembersChanged(ctx context.Context) error {
	return f.queries.SetMembersChangedAt(ctx, f.Row.ID, f.allocateChangedAt())
}

// AnonymizeTransactions clears parentUID from the family's transactions, and makes devices pull them again.
func (f *LockedFamily) AnonymizeTransactions(ctx context.Context, parentUID uuid.UUID) error {
	changedAfter := f.allocateChangedAt()
	rowCount, err := f.queries.ClearParentUID(ctx, ClearParentUIDParams{
		FamilyID: f.Row.ID, ParentUID: parentUID, ChangedAfter: changedAfter,
	})
	if err != nil {
		return err
	}
	f.Row.LastChangedAt = changedAfter.Add(time.Duration(rowCount) * time.Microsecond)
	return f.queries.SetLastChangedAt(ctx, f.Row.ID, f.Row.LastChangedAt)
}

// allocateChangedAt returns a value greater than every changed_at of the family, even if the clock went back.
// The caller must store Row.LastChangedAt before the commit.
func (f *LockedFamily) allocateChangedAt() time.Time {
	next := f.Row.LastChangedAt.Add(time.Microsecond)
	if now := time.Now().Truncate(time.Microsecond); now.After(next) {
		next = now
	}
	f.Row.LastChangedAt = next
	return next
}
