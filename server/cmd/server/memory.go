package main

import (
	"os"
	"runtime/debug"
)

const (
	defaultGCPercent   = 400
	defaultMemoryLimit = 272 << 20
)

// configureGarbageCollector sets defaults for GOGC and GOMEMLIMIT. With Go's own, an idle heap of a few megabytes is
// collected every few dozen pushes, and the memory that open long polls hold is doubled between collections.
func configureGarbageCollector() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimit)
	}
}
