package auth

import (
	"context"
	"crypto/sha256"
	"strings"

	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
	"tallyberry/server/internal/typedcode"
)

const (
	recoveryCodeGroupCount  = 4
	recoveryCodeGroupLength = 5
)

// CreateRecoveryCode replaces the recovery code of parentUID and returns the new one.
func (s *Service) CreateRecoveryCode(
	ctx context.Context, parentUID uuid.UUID, address, password string,
) (string, error) {
	parent, err := s.ConfirmPassword(ctx, parentUID, address, password)
	if err != nil {
		return "", err
	}
	code := generateRecoveryCode()
	rowCount, err := s.store.SetRecoveryCodeHash(ctx, postgres.SetRecoveryCodeHashParams{
		UID: parentUID, PasswordHash: parent.PasswordHash, RecoveryCodeHash: hashRecoveryCode(code),
	})
	if err != nil {
		return "", err
	}
	if rowCount == 0 {
		return "", errWrongPassword // A concurrent request changed the password.
	}
	return code, nil
}

// RecoverAccount consumes a recovery code, sets a new password and replaces every session with a new one.
func (s *Service) RecoverAccount(
	ctx context.Context, address string, request api.RecoverAccountRequest,
) (api.Session, error) {
	email := normalizeEmail(request.Email)
	var session api.Session
	err := s.recoveryThrottle.RunAttempt(ctx, email, address, func() error {
		newPasswordHash, err := s.hashPassword("newPassword", request.NewPassword)
		if err != nil {
			return err
		}
		session, err = s.consumeRecoveryCode(ctx, postgres.ConsumeRecoveryCodeParams{
			Email: email, RecoveryCodeHash: hashRecoveryCode(request.RecoveryCode), NewPasswordHash: newPasswordHash,
		})
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	// Guesses at the forgotten password must not keep the parent's other devices from signing in.
	s.signInThrottle.ResetAccount(email)
	s.notifier.Publish(ctx, session.Parent.UID)
	return session, nil
}

func (s *Service) consumeRecoveryCode(
	ctx context.Context, params postgres.ConsumeRecoveryCodeParams,
) (api.Session, error) {
	var session api.Session
	err := s.store.RunTransaction(ctx, func(queries *postgres.Queries) error {
		parent, err := queries.ConsumeRecoveryCode(ctx, params)
		if postgres.IsNoRows(err) {
			return problem.New(api.ErrorCodeInvalidRecoveryCode, "the email or recoveryCode is wrong")
		}
		if err != nil {
			return err
		}
		if err := queries.DeleteParentSessions(ctx, parent.UID, nil); err != nil {
			return err
		}
		session, err = s.createSession(ctx, queries, parent)
		return err
	})
	return session, err
}

func generateRecoveryCode() string {
	groups := make([]string, recoveryCodeGroupCount)
	for index := range groups {
		groups[index] = typedcode.Generate(recoveryCodeGroupLength)
	}
	return strings.Join(groups, "-")
}

// hashRecoveryCode needs no salt or key stretching, because a code has 99 random bits.
func hashRecoveryCode(code string) []byte {
	hash := sha256.Sum256([]byte(typedcode.Normalize(code)))
	return hash[:]
}
