package auth

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
)

// maxPasswordBytes is the length beyond which bcrypt ignores its input.
const maxPasswordBytes = 72

var errWrongPassword = problem.New(api.ErrorCodeWrongPassword, "the password is wrong")

// ConfirmPassword returns the signed-in parent if password is theirs. Its failures are counted apart from those of
// sign-in, which anyone who knows the email can cause.
func (s *Service) ConfirmPassword(
	ctx context.Context, parentUID uuid.UUID, address, password string,
) (postgres.Parent, error) {
	var parent postgres.Parent
	err := s.confirmationThrottle.RunAttempt(ctx, parentUID.String(), address, func() (err error) {
		parent, err = s.store.GetParent(ctx, parentUID)
		switch {
		case postgres.IsNoRows(err):
			return problem.ErrUnauthenticated
		case err != nil:
			return err
		case !isPasswordCorrect(parent.PasswordHash, password):
			return errWrongPassword
		default:
			return nil
		}
	})
	return parent, err
}

// ChangePassword sets a new password and revokes every session except that of identity.
func (s *Service) ChangePassword(
	ctx context.Context, identity Identity, address string, request api.ChangePasswordRequest,
) error {
	parent, err := s.ConfirmPassword(ctx, identity.ParentUID, address, request.CurrentPassword)
	if err != nil {
		return err
	}
	newPasswordHash, err := s.hashPassword("newPassword", request.NewPassword)
	if err != nil {
		return err
	}
	err = s.store.RunTransaction(ctx, func(queries *postgres.Queries) error {
		rowCount, err := queries.ReplacePasswordHash(ctx, postgres.ReplacePasswordHashParams{
			UID: parent.UID, PasswordHash: parent.PasswordHash, NewPasswordHash: newPasswordHash,
		})
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return errWrongPassword // A concurrent request changed the password.
		}
		return queries.DeleteParentSessions(ctx, parent.UID, &identity.SessionID)
	})
	if err != nil {
		return err
	}
	s.notifier.Publish(ctx, parent.UID)
	return nil
}

// hashPassword returns an invalid_request problem for field if bcrypt would truncate password.
func (s *Service) hashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", problem.NewInvalidField(field, "must be at most %d bytes of UTF-8", maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.BcryptCost)
	return string(hash), err
}

func isPasswordCorrect(passwordHash, password string) bool {
	err := bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password))
	return err == nil && len(password) <= maxPasswordBytes
}
