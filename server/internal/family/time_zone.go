package family

import (
	"regexp"
	"time"
	_ "time/tzdata" // The container image has no zone files.

	"tallyberry/server/internal/problem"
)

// zoneNamePattern excludes the other files of a host's zoneinfo directory, such as "localtime" and "posix/UTC".
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// ValidateTimeZone returns an invalid_request problem for field unless name is an IANA time zone name.
func ValidateTimeZone(field, name string) error {
	if zoneNamePattern.MatchString(name) && name != "Local" && name != "Factory" {
		if _, err := time.LoadLocation(name); err == nil {
			return nil
		}
	}
	return problem.NewInvalidField(field, "must be an IANA time zone name")
}
