// Package syncer implements the sync protocol: pushing a device's changes and pulling a family's records.
package syncer

import (
	"log/slog"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
)

// Service implements the /sync routes.
type Service struct {
	store    *postgres.Store
	notifier *postgres.Notifier
	decoder  *decoder
	logger   *slog.Logger
	shutdown <-chan struct{}
}

// NewService returns a Service. Closing shutdown makes current and future long polls return at once.
func NewService(
	store *postgres.Store, notifier *postgres.Notifier, logger *slog.Logger, shutdown <-chan struct{},
) (*Service, error) {
	decoder, err := newDecoder()
	if err != nil {
		return nil, err
	}
	return &Service{store: store, notifier: notifier, decoder: decoder, logger: logger, shutdown: shutdown}, nil
}

// newEmptyRecords returns records whose lists encode as [] rather than null.
func newEmptyRecords() api.Records {
	return api.Records{
		Members:      []api.Member{},
		Children:     []api.Child{},
		Tasks:        []api.Task{},
		Rewards:      []api.Reward{},
		HouseRules:   []api.HouseRule{},
		Transactions: []api.Transaction{},
	}
}
