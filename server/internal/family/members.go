package family

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
	"tallyberry/server/internal/typedcode"
)

// RemoveMember removes memberUID from the family, of which parentUID must be a member. The two may be equal.
func (s *Service) RemoveMember(ctx context.Context, parentUID, familyID, memberUID uuid.UUID) error {
	remove := func(queries *postgres.Queries, family *postgres.LockedFamily) error {
		if !family.HasMember(memberUID) {
			return problem.New(api.ErrorCodeNotFound, "uid: the family has no member %s", memberUID)
		}
		return removeMember(ctx, queries, family, memberUID)
	}
	return s.updateFamily(ctx, parentUID, familyID, remove)
}

// RenameParent sets the display name of parentUID, and sends it to the parent's family, if any.
func (s *Service) RenameParent(ctx context.Context, parentUID uuid.UUID, displayName string) error {
	var familyID *uuid.UUID
	err := s.store.RunTransaction(ctx, func(queries *postgres.Queries) (err error) {
		if familyID, err = lockParent(ctx, queries, parentUID); err != nil {
			return err
		}
		if err := queries.SetDisplayName(ctx, parentUID, displayName); err != nil {
			return err
		}
		if familyID == nil {
			return nil
		}
		family, err := queries.LockFamily(ctx, *familyID)
		if err != nil {
			return err
		}
		return family.MarkMembersChanged(ctx)
	})
	if err == nil && familyID != nil {
		s.notifier.Publish(ctx, *familyID)
	}
	return err
}

// DeleteParent deletes the account and sessions of parentUID, and every reference to it in its current and former
// families.
func (s *Service) DeleteParent(ctx context.Context, parentUID uuid.UUID) error {
	var familyIDs []uuid.UUID
	err := s.store.RunTransaction(ctx, func(queries *postgres.Queries) (err error) {
		if _, err := lockParent(ctx, queries, parentUID); err != nil {
			return err
		}
		if familyIDs, err = queries.ListFamilyIDsReferencingParent(ctx, parentUID); err != nil {
			return err
		}
		for _, familyID := range familyIDs {
			if err := detachParent(ctx, queries, familyID, parentUID); err != nil {
				return err
			}
		}
		return queries.DeleteParent(ctx, parentUID)
	})
	if err != nil {
		return err
	}
	for _, familyID := range familyIDs {
		s.notifier.Publish(ctx, familyID)
	}
	return nil
}

func detachParent(ctx context.Context, queries *postgres.Queries, familyID, parentUID uuid.UUID) error {
	family, err := queries.LockFamily(ctx, familyID)
	if err != nil {
		return err
	}
	if family.HasMember(parentUID) {
		if err := removeMember(ctx, queries, family, parentUID); err != nil {
			return err
		}
	}
	return family.AnonymizeTransactions(ctx, parentUID)
}

func removeMember(ctx context.Context, queries *postgres.Queries, family *postgres.LockedFamily, uid uuid.UUID) error {
	remainingUIDs := slices.DeleteFunc(slices.Clone(family.MemberUIDs), func(other uuid.UUID) bool { return other == uid })
	if len(remainingUIDs) == 0 {
		return problem.New(api.ErrorCodeLastParent, "the only parent of a family must delete the family first")
	}
	if err := queries.DeleteMember(ctx, uid); err != nil {
		return err
	}
	// The owner is always the earliest member, so this has an effect only if uid was the owner.
	if err := queries.PromoteToOwner(ctx, remainingUIDs[0]); err != nil {
		return err
	}
	// The removed parent knows the current code and could join again with it.
	if err := family.ReplaceInviteCode(ctx, typedcode.Generate(inviteCodeLength)); err != nil {
		return err
	}
	return family.MarkMembersChanged(ctx)
}
