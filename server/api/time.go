package api

import (
	"errors"
	"time"
)

// timestampLayout is the format of JavaScript's Date.toISOString. Its fixed width lets devices compare
// timestamps as strings.
const timestampLayout = "2006-01-02T15:04:05.000Z"

var (
	errInvalidTimestamp = errors.New("expected an RFC 3339 time in the years 1 to 9999")
	errInvalidDate      = errors.New("expected a calendar date as YYYY-MM-DD")
)

// Timestamp is the `date-time` format: an instant with millisecond precision.
type Timestamp time.Time

// MarshalText implements [encoding.TextMarshaler].
func (t Timestamp) MarshalText() ([]byte, error) {
	return time.Time(t).UTC().AppendFormat(nil, timestampLayout), nil
}

// UnmarshalText implements [encoding.TextUnmarshaler].
func (t *Timestamp) UnmarshalText(text []byte) error {
	parsed, err := time.Parse(time.RFC3339, string(text))
	if err != nil || !hasSupportedYear(parsed) {
		return errInvalidTimestamp
	}
	*t = Timestamp(parsed.UTC().Truncate(time.Millisecond))
	return nil
}

// Date is the `date` format: a calendar day, held as its midnight in UTC.
type Date time.Time

// MarshalText implements [encoding.TextMarshaler].
func (d Date) MarshalText() ([]byte, error) {
	return time.Time(d).AppendFormat(nil, time.DateOnly), nil
}

// UnmarshalText implements [encoding.TextUnmarshaler].
func (d *Date) UnmarshalText(text []byte) error {
	parsed, err := time.Parse(time.DateOnly, string(text))
	if err != nil || !hasSupportedYear(parsed) {
		return errInvalidDate
	}
	*d = Date(parsed)
	return nil
}

// hasSupportedYear checks the year in UTC, because an offset can move a valid input to a year that has no
// four-digit form.
func hasSupportedYear(t time.Time) bool {
	year := t.UTC().Year()
	return year >= 1 && year <= 9999
}
