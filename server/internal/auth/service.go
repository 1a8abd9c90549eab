// Package auth manages accounts, passwords, recovery codes and sessions.
package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
	"tallyberry/server/internal/throttle"
)

// emailPattern checks only the shape, because the server sends no mail.
var emailPattern = regexp.MustCompile(`^[^@\pZ\pC]+@[^@\pZ\pC]+$`)

var errInvalidCredentials = problem.New(api.ErrorCodeInvalidCredentials, "the email or password is wrong")

// Options configures a [Service].
type Options struct {
	JWTSecret  []byte
	BcryptCost int
	Now        func() time.Time
	Logger     *slog.Logger
}

// Service implements the /auth routes and the credentials of the /account routes.
type Service struct {
	options  Options
	store    *postgres.Store
	notifier *postgres.Notifier
	// dummyPasswordHash is compared when an email is unknown, so that the response takes as long as for a known one.
	dummyPasswordHash string

	signInThrottle       *throttle.Throttle
	confirmationThrottle *throttle.Throttle
	recoveryThrottle     *throttle.Throttle
}

// NewService returns a Service.
func NewService(store *postgres.Store, notifier *postgres.Notifier, options Options) (*Service, error) {
	dummyPasswordHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), options.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash dummy password: %w", err)
	}
	return &Service{
		options:              options,
		store:                store,
		notifier:             notifier,
		dummyPasswordHash:    string(dummyPasswordHash),
		signInThrottle:       throttle.New(api.ErrorCodeInvalidCredentials, options.Now),
		confirmationThrottle: throttle.New(api.ErrorCodeWrongPassword, options.Now),
		recoveryThrottle:     throttle.New(api.ErrorCodeInvalidRecoveryCode, options.Now),
	}, nil
}

// SignUp creates an account and a session.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (api.Session, error) {
	if !emailPattern.MatchString(request.Email) {
		return api.Session{}, problem.NewInvalidField("email", "must have the form name@domain")
	}
	passwordHash, err := s.hashPassword("password", request.Password)
	if err != nil {
		return api.Session{}, err
	}
	var session api.Session
	err = s.store.RunTransaction(ctx, func(queries *postgres.Queries) error {
		parent, err := queries.CreateParent(ctx, normalizeEmail(request.Email), passwordHash)
		if postgres.IsNoRows(err) {
			return problem.New(api.ErrorCodeEmailTaken, "an account with this email exists")
		}
		if err != nil {
			return err
		}
		session, err = s.createSession(ctx, queries, parent)
		return err
	})
	return session, err
}

// SignIn creates a session for the client at address.
func (s *Service) SignIn(ctx context.Context, address string, credentials api.Credentials) (api.Session, error) {
	parent, err := s.VerifyCredentials(ctx, address, credentials)
	if err != nil {
		return api.Session{}, err
	}
	return s.createSession(ctx, s.store.Queries, parent)
}

// VerifyCredentials returns the parent that credentials identify. An unknown email fails like a wrong password.
func (s *Service) VerifyCredentials(
	ctx context.Context, address string, credentials api.Credentials,
) (postgres.Parent, error) {
	email := normalizeEmail(credentials.Email)
	var parent postgres.Parent
	err := s.signInThrottle.RunAttempt(ctx, email, address, func() (err error) {
		parent, err = s.store.GetParentByEmail(ctx, email)
		if postgres.IsNoRows(err) {
			parent.PasswordHash = s.dummyPasswordHash
		} else if err != nil {
			return err
		}
		if !isPasswordCorrect(parent.PasswordHash, credentials.Password) {
			return errInvalidCredentials
		}
		return nil
	})
	return parent, err
}

// GetParent returns the account of parentUID.
func (s *Service) GetParent(ctx context.Context, parentUID uuid.UUID) (api.Parent, error) {
	account, err := s.store.GetAccount(ctx, parentUID)
	if postgres.IsNoRows(err) {
		return api.Parent{}, problem.ErrUnauthenticated
	}
	return account.ToRecord(), err
}

func normalizeEmail(email string) string {
	return strings.ToLower(email)
}
