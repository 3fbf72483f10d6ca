// Package jobs runs background jobs and periodic sweeps on asynq.
//
// Delivery is at least once and an enqueue cannot join a SQL transaction. So a job takes only an
// id, is idempotent, and has a sweep behind it that finds the pending work in PostgreSQL.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/hibiken/asynq"
)

// ArchiveSweep deletes the tasks that asynq has archived.
const ArchiveSweep = "jobs:delete-archived"

const (
	workerCount   = 4
	maxRetryCount = 8
	pollInterval  = 200 * time.Millisecond
	// enqueueTimeout is the longest that a request waits for an unreachable Redis.
	enqueueTimeout = 3 * time.Second
)

// Queue registers, enqueues and runs jobs.
type Queue struct {
	name       string
	connection asynq.RedisConnOpt
	client     *asynq.Client
	mux        *asynq.ServeMux
	sweeps     map[string]time.Duration
	logger     *slog.Logger
}

// New returns the queue with the given name. It connects on first use.
func New(redisURL, name string, logger *slog.Logger) (*Queue, error) {
	connection, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	q := &Queue{
		name:       name,
		connection: connection,
		client:     asynq.NewClient(connection),
		mux:        asynq.NewServeMux(),
		sweeps:     map[string]time.Duration{},
		logger:     logger,
	}
	q.RegisterSweep(ArchiveSweep, time.Hour, q.deleteArchivedTasks)
	return q, nil
}

// RegisterJob sets the handler of jobName. A handler that returns an error is retried with backoff.
func (q *Queue) RegisterJob(jobName string, handler func(ctx context.Context, id string) error) {
	q.mux.HandleFunc(jobName, func(ctx context.Context, task *asynq.Task) error {
		return handler(ctx, string(task.Payload()))
	})
}

// RegisterSweep makes every server instance enqueue handler once per interval.
func (q *Queue) RegisterSweep(sweepName string, interval time.Duration, handler func(ctx context.Context) error) {
	q.sweeps[sweepName] = interval
	q.mux.HandleFunc(sweepName, func(ctx context.Context, _ *asynq.Task) error { return handler(ctx) })
}

// EnqueueJob schedules jobName for id. Call it after the transaction has committed.
func (q *Queue) EnqueueJob(ctx context.Context, jobName, id string, options ...asynq.Option) error {
	task := asynq.NewTask(jobName, []byte(id), asynq.Queue(q.name), asynq.MaxRetry(maxRetryCount))
	if _, err := q.client.EnqueueContext(ctx, task, options...); err != nil {
		return fmt.Errorf("enqueue job %s: %w", jobName, err)
	}
	return nil
}

// TryEnqueueJob is EnqueueJob for a request, which must succeed without Redis. It logs a failure
// and leaves the work to the job's sweep.
func (q *Queue) TryEnqueueJob(ctx context.Context, jobName, id string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	if err := q.EnqueueJob(ctx, jobName, id); err != nil {
		q.logger.WarnContext(ctx, "job is left to its sweep", "job", jobName, "error", err)
	}
}

// RunJob runs a job synchronously, without Redis. A sweep ignores id.
func (q *Queue) RunJob(ctx context.Context, jobName, id string) error {
	return q.mux.ProcessTask(ctx, asynq.NewTask(jobName, []byte(id)))
}

// RunWorkers processes jobs and schedules sweeps until ctx is cancelled.
func (q *Queue) RunWorkers(ctx context.Context) error {
	logger := asynqLogger{q.logger}
	scheduler := asynq.NewScheduler(q.connection, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	for sweepName, interval := range q.sweeps {
		task := asynq.NewTask(sweepName, nil, asynq.Queue(q.name), asynq.MaxRetry(0))
		if _, err := scheduler.Register("@every "+interval.String(), task); err != nil {
			return fmt.Errorf("schedule sweep %s: %w", sweepName, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	workers := asynq.NewServer(q.connection, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{q.name: 1},
		TaskCheckInterval: pollInterval,
		Logger:            logger,
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			q.logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}),
	})
	if err := workers.Start(asynq.HandlerFunc(q.processTask)); err != nil {
		return fmt.Errorf("start workers: %w", err)
	}
	defer workers.Shutdown()

	<-ctx.Done()
	return nil
}

// processTask discards a task whose last attempt fails, and leaves its work to the sweep. asynq's
// archive would keep the payload and the error, which can hold a deleted user's id.
func (q *Queue) processTask(ctx context.Context, task *asynq.Task) error {
	err := q.mux.ProcessTask(ctx, task)
	retryCount, _ := asynq.GetRetryCount(ctx)
	retryLimit, _ := asynq.GetMaxRetry(ctx)
	if err != nil && retryCount >= retryLimit {
		return fmt.Errorf("%w: %w", err, asynq.RevokeTask)
	}
	return err
}

// deleteArchivedTasks covers the last attempts that processTask cannot discard: those that end in
// a panic, a timeout or a crash. asynq trims its archive only when it adds a task.
func (q *Queue) deleteArchivedTasks(context.Context) error {
	inspector := asynq.NewInspector(q.connection)
	defer inspector.Close()
	// After Redis has lost its data, the queue is unlisted until an instance starts.
	queueNames, err := inspector.Queues()
	if err != nil || !slices.Contains(queueNames, q.name) {
		return err
	}
	_, err = inspector.DeleteAllArchivedTasks(q.name)
	return err
}

// Close releases the connection that EnqueueJob uses.
func (q *Queue) Close() error { return q.client.Close() }

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l asynqLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
