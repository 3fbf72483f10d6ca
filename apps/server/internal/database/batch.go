package database

import (
	"context"
	"errors"
	"sync"
	"time"
)

// batchTimeout is short, because the next batch waits for the running one.
const batchTimeout = 5 * time.Second

var errLoadPanicked = errors.New("LoadItems panicked")

// Batcher merges concurrent lookups into one query. A lookup that arrives alone runs at once.
// It only joins a batch that has not started, so it sees everything committed before its arrival.
type Batcher[T any] struct {
	// LoadItems fills in the items of one batch.
	LoadItems func(ctx context.Context, items []*T) error

	mutex sync.Mutex
	// latest is the only batch that can still be joined, unless it has started.
	latest *batch[T]
}

type batch[T any] struct {
	items      []*T
	hasStarted bool
	err        error
	done       chan struct{}
}

// LoadItem returns when LoadItems has run on the batch that contains item.
func (b *Batcher[T]) LoadItem(ctx context.Context, item *T) error {
	b.mutex.Lock()
	previous := b.latest
	if previous == nil || previous.hasStarted {
		b.latest = &batch[T]{err: errLoadPanicked, done: make(chan struct{})}
	}
	joined := b.latest
	joined.items = append(joined.items, item)
	b.mutex.Unlock()

	// The caller that creates a batch runs it.
	if joined != previous {
		if previous != nil {
			<-previous.done
		}
		b.runBatch(ctx, joined)
	}
	<-joined.done
	return joined.err
}

func (b *Batcher[T]) runBatch(ctx context.Context, joined *batch[T]) {
	defer close(joined.done)
	b.mutex.Lock()
	items := joined.items
	joined.items, joined.hasStarted = nil, true
	b.mutex.Unlock()

	// The batch also serves other callers, so this caller's cancellation must not end it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), batchTimeout)
	defer cancel()
	joined.err = b.LoadItems(ctx, items)
}
