package postgres

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	notificationChannel = "tallyberry_changes"
	commandTimeout      = 5 * time.Second
	pingInterval        = 15 * time.Second
	reconnectDelay      = 500 * time.Millisecond
)

// Notifier signals subscribers on every replica, through LISTEN and NOTIFY. A topic is the id of a family whose rows
// changed, or the uid of a parent whose sessions were revoked. A signal carries no data and can be spurious.
type Notifier struct {
	pool   *pgxpool.Pool
	logger *slog.Logger

	mutex       sync.Mutex
	subscribers map[string]map[chan struct{}]bool
}

// NewNotifier returns a Notifier that delivers signals while [Notifier.Listen] runs.
func NewNotifier(store *Store, logger *slog.Logger) *Notifier {
	return &Notifier{pool: store.pool, logger: logger, subscribers: map[string]map[chan struct{}]bool{}}
}

// Publish signals the subscribers of topic. Call it after the commit, because NOTIFY inside a transaction serializes
// all commits on one lock. A failure is only logged: the change is stored, and the next pull reads it.
func (n *Notifier) Publish(ctx context.Context, topic uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), commandTimeout)
	defer cancel()
	if _, err := n.pool.Exec(ctx, "SELECT pg_notify($1, $2)", notificationChannel, topic.String()); err != nil {
		n.logger.WarnContext(ctx, "notification failed", "error", err)
	}
}

// Subscribe returns a channel that is signaled after any of topics is published. Unreceived signals are coalesced.
func (n *Notifier) Subscribe(topics ...uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	keys := uuid.UUIDs(topics).Strings()

	n.mutex.Lock()
	defer n.mutex.Unlock()
	for _, key := range keys {
		if n.subscribers[key] == nil {
			n.subscribers[key] = map[chan struct{}]bool{}
		}
		n.subscribers[key][subscriber] = true
	}
	return subscriber, func() { n.removeSubscriber(subscriber, keys) }
}

// Listen delivers notifications until ctx ends, and reconnects when its connection fails.
func (n *Notifier) Listen(ctx context.Context) {
	for {
		err := n.listenOnNewConnection(ctx)
		if ctx.Err() != nil {
			return
		}
		n.logger.WarnContext(ctx, "notification listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (n *Notifier) listenOnNewConnection(ctx context.Context) error {
	connectContext, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(connectContext, n.pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	if _, err := connection.Exec(connectContext, "LISTEN "+notificationChannel); err != nil {
		return err
	}
	// Notifications sent while there was no listener are lost, so every subscriber must read again.
	n.signalAll()

	for {
		if err := n.deliverNotification(ctx, connection); err != nil {
			// Whatever closed this connection has probably closed the pooled ones too.
			n.pool.Reset()
			return err
		}
	}
}

// deliverNotification waits for one notification. After pingInterval without one it pings instead, which detects a
// half-open connection.
func (n *Notifier) deliverNotification(ctx context.Context, connection *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, pingInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitContext)
	if pgconn.Timeout(err) {
		pingContext, cancelPing := context.WithTimeout(ctx, commandTimeout)
		defer cancelPing()
		return connection.Ping(pingContext)
	}
	if err != nil {
		return err
	}

	n.mutex.Lock()
	defer n.mutex.Unlock()
	signalSubscribers(n.subscribers[notification.Payload])
	return nil
}

func (n *Notifier) signalAll() {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	for _, subscribers := range n.subscribers {
		signalSubscribers(subscribers)
	}
}

func (n *Notifier) removeSubscriber(subscriber chan struct{}, keys []string) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	for _, key := range keys {
		delete(n.subscribers[key], subscriber)
		if len(n.subscribers[key]) == 0 {
			delete(n.subscribers, key)
		}
	}
}

func signalSubscribers(subscribers map[chan struct{}]bool) {
	for subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
