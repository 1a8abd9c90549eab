package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
)

const (
	tokenLifetime   = 90 * 24 * time.Hour
	tokenRenewalAge = 24 * time.Hour
	cleanupInterval = time.Hour
)

var signingMethod = jwt.SigningMethodHS256

// Identity describes the session of an authenticated request.
type Identity struct {
	SessionID uuid.UUID
	ParentUID uuid.UUID
	// FamilyID is the parent's family at the time of authentication, or nil.
	FamilyID *uuid.UUID

	tokenIssuedAt time.Time
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// RequireFamily returns the id of the parent's family. It returns a not_family_member problem if the parent has none,
// or if requestedID is set and names another.
func (i Identity) RequireFamily(requestedID *uuid.UUID) (uuid.UUID, error) {
	if i.FamilyID == nil || (requestedID != nil && *requestedID != *i.FamilyID) {
		return uuid.Nil, problem.ErrNotFamilyMember
	}
	return *i.FamilyID, nil
}

// Authenticate returns the identity of token, if it is valid and its session has not been revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.options.JWTSecret, nil },
		jwt.WithValidMethods([]string{signingMethod.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.options.Now),
	)
	if err != nil || claims.IssuedAt == nil {
		return Identity{}, problem.ErrUnauthenticated
	}
	access, err := s.store.GetSessionAccess(ctx, claims.SessionID)
	if postgres.IsNoRows(err) {
		return Identity{}, problem.ErrUnauthenticated
	}
	if err != nil {
		return Identity{}, err
	}
	return Identity{
		SessionID:     claims.SessionID,
		ParentUID:     access.ParentUID,
		FamilyID:      access.FamilyID,
		tokenIssuedAt: claims.IssuedAt.Time,
	}, nil
}

// RenewToken extends the session of identity and returns a new token for it, or nil if its token is recent.
// The previous token stays valid until it expires, because the response may never arrive.
func (s *Service) RenewToken(ctx context.Context, identity Identity) (*string, error) {
	now := s.options.Now()
	if now.Sub(identity.tokenIssuedAt) <= tokenRenewalAge {
		return nil, nil
	}
	if err := s.store.ExtendSession(ctx, identity.SessionID, now.Add(tokenLifetime)); err != nil {
		return nil, err
	}
	token, err := s.signToken(identity.SessionID, now)
	return &token, err
}

// SignOut revokes the session of identity.
func (s *Service) SignOut(ctx context.Context, identity Identity) error {
	if err := s.store.DeleteSession(ctx, identity.SessionID); err != nil {
		return err
	}
	s.notifier.Publish(ctx, identity.ParentUID)
	return nil
}

// RunSessionCleanup deletes expired sessions at once and then periodically, until ctx ends.
func (s *Service) RunSessionCleanup(ctx context.Context) {
	for {
		if err := s.store.DeleteExpiredSessions(ctx, s.options.Now()); err != nil && ctx.Err() == nil {
			s.options.Logger.WarnContext(ctx, "session cleanup failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(cleanupInterval):
		}
	}
}

func (s *Service) createSession(
	ctx context.Context, queries *postgres.Queries, parent postgres.Parent,
) (api.Session, error) {
	now := s.options.Now()
	account, err := queries.GetAccount(ctx, parent.UID)
	if err != nil && !postgres.IsNoRows(err) {
		return api.Session{}, err
	}
	sessionID, err := queries.CreateSession(ctx, postgres.CreateSessionParams{
		UID: parent.UID, PasswordHash: parent.PasswordHash, ExpiresAt: now.Add(tokenLifetime),
	})
	if postgres.IsNoRows(err) {
		return api.Session{}, errInvalidCredentials // A concurrent request changed the password or deleted the account.
	}
	if err != nil {
		return api.Session{}, err
	}
	token, err := s.signToken(sessionID, now)
	return api.Session{Token: token, Parent: account.ToRecord()}, err
}

func (s *Service) signToken(sessionID uuid.UUID, issuedAt time.Time) (string, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			IssuedAt:  jwt.NewNumericDate(issuedAt),
			ExpiresAt: jwt.NewNumericDate(issuedAt.Add(tokenLifetime)),
		},
		SessionID: sessionID,
	}
	return jwt.NewWithClaims(signingMethod, claims).SignedString(s.options.JWTSecret)
}
