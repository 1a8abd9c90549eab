package family

import (
	"context"

	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
	"tallyberry/server/internal/typedcode"
)

const maxMemberCount = 10

var (
	errAlreadyInFamily   = problem.New(api.ErrorCodeAlreadyInFamily, "the parent already has a family")
	errInvalidInviteCode = problem.New(api.ErrorCodeInvalidInviteCode, "no family has this inviteCode")
)

// Join adds parentUID to the family that has inviteCode. Joining the same family again has no effect.
func (s *Service) Join(ctx context.Context, parentUID uuid.UUID, address, inviteCode string) (api.Family, error) {
	var family *postgres.LockedFamily
	err := s.inviteThrottle.RunAttempt(ctx, parentUID.String(), address, func() error {
		return s.store.RunTransaction(ctx, func(queries *postgres.Queries) error {
			currentFamilyID, err := lockParent(ctx, queries, parentUID)
			if err != nil {
				return err
			}
			family, err = lockInvitingFamily(ctx, queries, typedcode.Normalize(inviteCode))
			switch {
			case err != nil:
				return err
			case family.HasMember(parentUID):
				return nil
			case currentFamilyID != nil:
				return errAlreadyInFamily
			default:
				return addCoparent(ctx, queries, family, parentUID)
			}
		})
	})
	if err != nil {
		return api.Family{}, err
	}
	s.notifier.Publish(ctx, family.Row.ID)
	return family.Row.ToRecord(), nil
}

func lockInvitingFamily(ctx context.Context, queries *postgres.Queries, code string) (*postgres.LockedFamily, error) {
	familyID, err := queries.GetFamilyIDByInviteCode(ctx, code)
	if postgres.IsNoRows(err) {
		return nil, errInvalidInviteCode
	}
	if err != nil {
		return nil, err
	}
	family, err := queries.LockFamily(ctx, familyID)
	if err != nil {
		return nil, err
	}
	// The previous holder of the lock may have replaced the code or deleted the family.
	if family.Row.InviteCode != code {
		return nil, errInvalidInviteCode
	}
	return family, nil
}

func addCoparent(ctx context.Context, queries *postgres.Queries, family *postgres.LockedFamily, uid uuid.UUID) error {
	if len(family.MemberUIDs) >= maxMemberCount {
		return problem.New(api.ErrorCodeLimitExceeded, "a family has at most %d parents", maxMemberCount)
	}
	err := queries.CreateMember(ctx, postgres.CreateMemberParams{
		ParentUID: uid, FamilyID: family.Row.ID, Role: string(api.RoleCoparent),
	})
	if err != nil {
		return err
	}
	return family.MarkMembersChanged(ctx)
}
