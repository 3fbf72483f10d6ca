package database_test

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/database"
)

func TestItemsThatArriveDuringALoadShareTheNextOne(t *testing.T) {
	var batchSizes []int
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		batcher := database.Batcher[int]{LoadItems: func(_ context.Context, items []*int) error {
			batchSizes = append(batchSizes, len(items))
			<-release
			return nil
		}}
		for range 4 {
			go func() { assert.NoError(t, batcher.LoadItem(t.Context(), new(int))) }()
			synctest.Wait()
		}
		close(release)
	})

	assert.Equal(t, []int{1, 3}, batchSizes)
}

func TestFailedLoadDoesNotAffectTheNextOne(t *testing.T) {
	loadErr := errors.New("connection lost")
	batcher := database.Batcher[int]{LoadItems: func(context.Context, []*int) error { return loadErr }}
	require.ErrorIs(t, batcher.LoadItem(t.Context(), new(int)), loadErr)

	loadErr = nil

	assert.NoError(t, batcher.LoadItem(t.Context(), new(int)))
}

func TestCancelledCallerDoesNotCancelTheLoad(t *testing.T) {
	batcher := database.Batcher[int]{LoadItems: func(ctx context.Context, _ []*int) error { return ctx.Err() }}
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.NoError(t, batcher.LoadItem(ctx, new(int)))
}

func TestPanickedLoadDoesNotBlockTheNextOne(t *testing.T) {
	batcher := database.Batcher[int]{LoadItems: func(context.Context, []*int) error { panic("load failed") }}
	require.Panics(t, func() { _ = batcher.LoadItem(t.Context(), new(int)) })

	batcher.LoadItems = func(context.Context, []*int) error { return nil }

	assert.NoError(t, batcher.LoadItem(t.Context(), new(int)))
}
