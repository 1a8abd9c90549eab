// Package integration tests the server through HTTP, on the PostgreSQL server at TEST_DATABASE_URL.
package integration

import (
	"errors"
	"log"
	"testing"
)

// sharedServer serves every test that needs no server or database of its own.
var sharedServer *testServer

func TestMain(m *testing.M) {
	if err := runWithSharedServer(m); err != nil {
		log.Fatal(err)
	}
}

func runWithSharedServer(m *testing.M) (err error) {
	database, err := createDatabase()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.drop()) }()

	if sharedServer, err = startServer(database); err != nil {
		return err
	}
	m.Run()
	return sharedServer.stop()
}
