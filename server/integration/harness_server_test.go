package integration

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tallyberry/server/internal/app"
)

const (
	jwtSecret = "a test secret of at least 32 bytes"
	// waitTimeout is shorter than a long poll, so that a poll which only times out fails its test.
	waitTimeout  = 12 * time.Second
	pollInterval = 5 * time.Millisecond
)

type testServer struct {
	baseURL  string
	client   *http.Client
	database *testDatabase
	logs     logBuffer
	// clockOffset is added to the time at which the server started. The server's clock does not run by itself.
	clockOffset atomic.Int64
	stop        func() error
}

// startServer returns once the port is open. Requests wait until the database is migrated.
func startServer(database *testDatabase, overrides ...func(*app.Options)) (*testServer, error) {
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	server := &testServer{
		baseURL:  "http://" + listener.Addr().String(),
		client:   &http.Client{Transport: &http.Transport{}},
		database: database,
	}
	startedAt := time.Now()
	options := app.Options{
		DatabaseURL:    database.buildPoolURL(),
		JWTSecret:      []byte(jwtSecret),
		TrustedProxies: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")},
		BcryptCost:     bcrypt.MinCost,
		Now:            func() time.Time { return startedAt.Add(time.Duration(server.clockOffset.Load())) },
		Logger:         slog.New(slog.NewJSONHandler(&server.logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
	}
	for _, override := range overrides {
		override(&options)
	}

	ctx, cancel := context.WithCancel(context.Background())
	exitErrors := make(chan error, 1)
	go func() {
		defer listener.Close()
		exitErrors <- app.Run(ctx, listener, options)
	}()
	server.stop = sync.OnceValue(func() error {
		server.client.CloseIdleConnections()
		cancel()
		return <-exitErrors
	})
	return server, nil
}

// newServer returns a server on database that is stopped after the test.
func newServer(t *testing.T, database *testDatabase, overrides ...func(*app.Options)) *testServer {
	t.Helper()
	server, err := startServer(database, overrides...)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.stop()) })
	return server
}

func (s *testServer) advanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

type logBuffer struct {
	mutex   sync.Mutex
	builder strings.Builder
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.String()
}

// waitUntil calls condition on the test's goroutine, so that no call outlives the test.
func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	timeout, ticks := time.After(waitTimeout), time.Tick(pollInterval)
	for !condition() {
		select {
		case <-ticks:
		case <-timeout:
			t.Fatalf("condition is still false after %s", waitTimeout)
		}
	}
}

// runConcurrently calls operation count times, each in its own goroutine, and returns the results by index.
func runConcurrently[Result any](count int, operation func(index int) Result) []Result {
	results := make([]Result, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = operation(index) })
	}
	group.Wait()
	return results
}

func countValues[Value comparable](values []Value) map[Value]int {
	counts := map[Value]int{}
	for _, value := range values {
		counts[value]++
	}
	return counts
}
