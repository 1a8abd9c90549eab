// Package problem defines the coded error that clients receive. Any other error is logged and never sent.
package problem

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"tallyberry/server/api"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:      http.StatusBadRequest,
	api.ErrorCodeUnauthenticated:     http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials:  http.StatusUnauthorized,
	api.ErrorCodeInvalidRecoveryCode: http.StatusUnauthorized,
	api.ErrorCodeWrongPassword:       http.StatusForbidden,
	api.ErrorCodeNotFamilyMember:     http.StatusForbidden,
	api.ErrorCodeNotFound:            http.StatusNotFound,
	api.ErrorCodeInvalidInviteCode:   http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed:    http.StatusMethodNotAllowed,
	api.ErrorCodeEmailTaken:          http.StatusConflict,
	api.ErrorCodeAlreadyInFamily:     http.StatusConflict,
	api.ErrorCodeLastParent:          http.StatusConflict,
	api.ErrorCodeLimitExceeded:       http.StatusConflict,
	api.ErrorCodeAlreadyDecided:      http.StatusConflict,
	api.ErrorCodeInsufficientBalance: http.StatusConflict,
	api.ErrorCodeInvalidTransition:   http.StatusConflict,
	api.ErrorCodeRequestTooLarge:     http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:         http.StatusTooManyRequests,
	api.ErrorCodeInternalError:       http.StatusInternalServerError,
	api.ErrorCodeUnavailable:         http.StatusServiceUnavailable,
}

// Access errors that several packages return.
var (
	ErrUnauthenticated = New(api.ErrorCodeUnauthenticated, "the bearer token is missing, invalid, expired or revoked")
	ErrNotFamilyMember = New(api.ErrorCodeNotFamilyMember, "the parent is not a member of the family")
)

// Error is a failure with a stable code.
type Error struct {
	Code   api.ErrorCode
	Detail string
	// RetryAfter is the time until the next attempt is allowed, or 0 if it does not apply.
	RetryAfter time.Duration
}

// New returns an Error whose detail is formatted as by [fmt.Sprintf].
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewInvalidField returns an invalid_request Error for field, a dotted path such as "record.amount".
func NewInvalidField(field, format string, arguments ...any) *Error {
	return New(api.ErrorCodeInvalidRequest, "%s: %s", field, fmt.Sprintf(format, arguments...))
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// Status returns the HTTP status of the error's code.
func (e *Error) Status() int {
	return statusByCode[e.Code]
}
