package jobs_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/jobs"
	"spindrift/server/internal/platform"
	"spindrift/server/test"
)

// newRecordingServer registers a job and a sweep that send their id to the returned channel.
func newRecordingServer(t *testing.T, sweepInterval time.Duration) (*test.Server, chan string) {
	handledIDs := make(chan string, 100)
	server := test.NewServer(t, func(options *test.Options) {
		options.BeforeServe = func(p *platform.Platform) {
			p.Jobs.RegisterJob("test:job", func(_ context.Context, id string) error {
				handledIDs <- id
				return nil
			})
			p.Jobs.RegisterSweep("test:sweep", sweepInterval, func(context.Context) error {
				handledIDs <- "sweep"
				return nil
			})
		}
	})
	return server, handledIDs
}

func receiveID(handledIDs chan string) string {
	select {
	case id := <-handledIDs:
		return id
	case <-time.After(30 * time.Second):
		return "timeout"
	}
}

func TestWorkerRunsAnEnqueuedJob(t *testing.T) {
	t.Parallel()
	server, handledIDs := newRecordingServer(t, time.Hour)

	require.NoError(t, server.Jobs.EnqueueJob(t.Context(), "test:job", "42"))

	assert.Equal(t, "42", receiveID(handledIDs))
}

func TestSchedulerRunsASweep(t *testing.T) {
	t.Parallel()
	_, handledIDs := newRecordingServer(t, time.Second)

	assert.Equal(t, "sweep", receiveID(handledIDs))
}

func TestJobWhoseLastAttemptFailsLeavesRedis(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t, func(options *test.Options) {
		options.BeforeServe = func(p *platform.Platform) {
			p.Jobs.RegisterJob("test:job", func(context.Context, string) error { return errors.New("job failed") })
		}
	})

	require.NoError(t, server.Jobs.EnqueueJob(t.Context(), "test:job", "42", asynq.MaxRetry(0), asynq.TaskID("task")))

	inspector := asynq.NewInspectorFromRedisClient(server.Redis)
	assert.Eventually(t, func() bool {
		_, err := inspector.GetTaskInfo(server.Config.RedisNamespace, "task")
		return errors.Is(err, asynq.ErrTaskNotFound)
	}, time.Minute, 20*time.Millisecond)
}

func TestSweepDeletesAJobWhoseLastAttemptPanicked(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t, func(options *test.Options) {
		options.BeforeServe = func(p *platform.Platform) {
			p.Jobs.RegisterJob("test:job", func(context.Context, string) error { panic("job failed") })
		}
	})
	require.NoError(t, server.Jobs.EnqueueJob(t.Context(), "test:job", "42", asynq.MaxRetry(0), asynq.TaskID("task")))
	inspector := asynq.NewInspectorFromRedisClient(server.Redis)
	require.Eventually(t, func() bool {
		task, err := inspector.GetTaskInfo(server.Config.RedisNamespace, "task")
		return err == nil && task.State == asynq.TaskStateArchived
	}, time.Minute, 20*time.Millisecond)

	require.NoError(t, server.Jobs.RunJob(t.Context(), jobs.ArchiveSweep, ""))

	_, err := inspector.GetTaskInfo(server.Config.RedisNamespace, "task")
	assert.ErrorIs(t, err, asynq.ErrTaskNotFound)
}
