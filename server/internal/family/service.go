// Package family manages families, their invite codes and their members.
package family

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
	"tallyberry/server/internal/throttle"
	"tallyberry/server/internal/typedcode"
)

const inviteCodeLength = 8

// Service implements the /families routes.
type Service struct {
	store          *postgres.Store
	notifier       *postgres.Notifier
	inviteThrottle *throttle.Throttle
}

// NewService returns a Service that reads the time from now.
func NewService(store *postgres.Store, notifier *postgres.Notifier, now func() time.Time) *Service {
	return &Service{store: store, notifier: notifier, inviteThrottle: throttle.New(api.ErrorCodeInvalidInviteCode, now)}
}

// Create creates a family whose owner is parentUID.
func (s *Service) Create(
	ctx context.Context, parentUID uuid.UUID, request api.CreateFamilyRequest,
) (api.Family, error) {
	if err := ValidateTimeZone("timeZone", request.TimeZone); err != nil {
		return api.Family{}, err
	}
	var created postgres.Family
	err := s.store.RunTransaction(ctx, func(queries *postgres.Queries) error {
		currentFamilyID, err := lockParent(ctx, queries, parentUID)
		if err != nil {
			return err
		}
		if currentFamilyID != nil {
			return errAlreadyInFamily
		}
		created, err = queries.CreateFamily(ctx, postgres.CreateFamilyParams{
			Name:             request.Name,
			CurrencyName:     request.CurrencyName,
			CurrencySingular: request.CurrencySingular,
			Theme:            string(request.Theme),
			TimeZone:         request.TimeZone,
			InviteCode:       typedcode.Generate(inviteCodeLength),
			ParentPinHash:    request.ParentPinHash,
			ParentPinSalt:    request.ParentPinSalt,
		})
		if err != nil {
			return err
		}
		return queries.CreateMember(ctx, postgres.CreateMemberParams{
			ParentUID: parentUID, FamilyID: created.ID, Role: string(api.RoleOwner),
		})
	})
	return created.ToRecord(), err
}

// RegenerateInviteCode replaces the invite code of the family, of which parentUID must be a member.
func (s *Service) RegenerateInviteCode(ctx context.Context, parentUID, familyID uuid.UUID) (api.Family, error) {
	var updated api.Family
	err := s.updateFamily(ctx, parentUID, familyID, func(_ *postgres.Queries, family *postgres.LockedFamily) error {
		err := family.ReplaceInviteCode(ctx, typedcode.Generate(inviteCodeLength))
		updated = family.Row.ToRecord()
		return err
	})
	return updated, err
}

// Delete deletes the family, of which parentUID must be a member, and every row of it.
func (s *Service) Delete(ctx context.Context, parentUID, familyID uuid.UUID) error {
	return s.updateFamily(ctx, parentUID, familyID, func(queries *postgres.Queries, _ *postgres.LockedFamily) error {
		return queries.DeleteFamily(ctx, familyID)
	})
}

// updateFamily calls update under the family lock if parentUID is a member, and then signals the family's long polls.
func (s *Service) updateFamily(
	ctx context.Context, parentUID, familyID uuid.UUID, update func(*postgres.Queries, *postgres.LockedFamily) error,
) error {
	err := s.store.RunTransaction(ctx, func(queries *postgres.Queries) error {
		family, err := queries.LockFamily(ctx, familyID)
		if err != nil {
			return err
		}
		if !family.HasMember(parentUID) {
			return problem.ErrNotFamilyMember
		}
		return update(queries, family)
	})
	if err != nil {
		return err
	}
	s.notifier.Publish(ctx, familyID)
	return nil
}

// lockParent keeps parentUID from joining a family until the transaction ends, and returns the id of its current
// family, if any. To avoid deadlocks, a transaction locks a parent before any family.
func lockParent(ctx context.Context, queries *postgres.Queries, parentUID uuid.UUID) (*uuid.UUID, error) {
	if err := queries.LockParent(ctx, parentUID); err != nil {
		return nil, err
	}
	account, err := queries.GetAccount(ctx, parentUID)
	if postgres.IsNoRows(err) {
		return nil, problem.ErrUnauthenticated
	}
	return account.FamilyID, err
}
