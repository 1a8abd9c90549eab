package integration

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// maxConnections keeps parallel tests well below PostgreSQL's default max_connections.
const maxConnections = 4

var adminDatabaseURL = cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://localhost:5432/postgres?sslmode=disable")

type testDatabase struct {
	name string
	url  url.URL
}

func createDatabase() (*testDatabase, error) {
	adminURL, err := url.Parse(adminDatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	database := &testDatabase{name: "tallyberry_test_" + strings.ToLower(rand.Text()), url: *adminURL}
	database.url.Path = "/" + database.name
	return database, executeAsAdmin("CREATE DATABASE " + database.name)
}

// newDatabase returns an empty database that is dropped after the test.
func newDatabase(t *testing.T) *testDatabase {
	t.Helper()
	database, err := createDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.drop()) })
	return database
}

func (d *testDatabase) drop() error {
	return executeAsAdmin("DROP DATABASE " + d.name + " WITH (FORCE)")
}

func (d *testDatabase) buildPoolURL() string {
	poolURL := d.url
	query := poolURL.Query()
	query.Set("pool_max_conns", strconv.Itoa(maxConnections))
	poolURL.RawQuery = query.Encode()
	return poolURL.String()
}

func (d *testDatabase) connect(t *testing.T) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), d.url.String())
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close(context.Background()) })
	return connection
}

// holdLocks runs statement in a transaction. The returned function commits it once another one waits for its locks.
func (d *testDatabase) holdLocks(t *testing.T, statement string, arguments ...any) (commit func()) {
	t.Helper()
	const query = "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND transactionid = pg_current_xact_id()::xid)"
	transaction, err := d.connect(t).Begin(t.Context())
	require.NoError(t, err)
	_, err = transaction.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
	return func() {
		waitUntil(t, func() bool { return queryValue[bool](t, transaction.Conn(), query) })
		require.NoError(t, transaction.Commit(t.Context()))
	}
}

func (d *testDatabase) terminateConnections(t *testing.T) {
	t.Helper()
	const query = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user"
	require.NoError(t, executeAsAdmin(query, d.name))
}

// startOutage closes every connection and refuses new ones until the returned function is called.
func (d *testDatabase) startOutage(t *testing.T) (endOutage func()) {
	t.Helper()
	require.NoError(t, executeAsAdmin("ALTER DATABASE "+d.name+" ALLOW_CONNECTIONS false"))
	d.terminateConnections(t)
	return func() { require.NoError(t, executeAsAdmin("ALTER DATABASE "+d.name+" ALLOW_CONNECTIONS true")) }
}

func listNonEmptyTables(t *testing.T, connection *pgx.Conn) []string {
	t.Helper()
	tables := queryValue[[]string](t, connection, `
		SELECT array_agg(tablename::text ORDER BY tablename) FROM pg_tables
		WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`)
	return slices.DeleteFunc(tables, func(table string) bool {
		return queryValue[int](t, connection, "SELECT count(*) FROM "+table) == 0
	})
}

func queryValue[Value any](t *testing.T, connection *pgx.Conn, query string) Value {
	t.Helper()
	var value Value
	assert.NoError(t, connection.QueryRow(t.Context(), query).Scan(&value))
	return value
}

func executeAsAdmin(statement string, arguments ...any) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, adminDatabaseURL)
	if err != nil {
		return fmt.Errorf("connect to TEST_DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement, arguments...)
	return err
}
