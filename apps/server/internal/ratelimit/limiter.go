// Package ratelimit counts requests in fixed windows in Redis, across server instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/clock"
)

const (
	failOpenTimeout   = 250 * time.Millisecond
	failClosedTimeout = 3 * time.Second
)

// Rule allows Limit requests per subject in each Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
	// FailsClosed refuses requests while Redis is unavailable. Use it against guessing.
	FailsClosed bool
}

// Limiter enforces rules.
type Limiter struct {
	redis     *redis.Client
	namespace string
	clock     clock.Clock
	logger    *slog.Logger
}

// New returns a Limiter whose Redis keys start with namespace.
func New(client *redis.Client, namespace string, clock clock.Clock, logger *slog.Logger) *Limiter {
	return &Limiter{redis: client, namespace: namespace, clock: clock, logger: logger}
}

// CountRequest counts one request by subject, and returns rate_limited when it exceeds the rule.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	timeout := failOpenTimeout
	if rule.FailsClosed {
		timeout = failClosedTimeout
	}
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()

	now := l.clock.Now()
	windowStart := now.Truncate(rule.Window)
	// The subject is hashed because it can be an email or IP address.
	key := fmt.Sprintf("%s:rate:%s:%d:%x", l.namespace, rule.Name, windowStart.Unix(), sha256.Sum256([]byte(subject)))
	pipeline := l.redis.TxPipeline()
	requestCount := pipeline.Incr(ctx, key)
	pipeline.Expire(ctx, key, rule.Window)
	if _, err := pipeline.Exec(ctx); err != nil {
		l.logger.WarnContext(ctx, "rate limit check failed", "rule", rule.Name, "error", err)
		if rule.FailsClosed {
			return apierror.New(apierror.Unavailable, "rate limiter is unavailable")
		}
		return nil
	}
	if requestCount.Val() > int64(rule.Limit) {
		err := apierror.New(apierror.RateLimited, "%s is limited to %d requests per %s", rule.Name, rule.Limit, rule.Window)
		err.RetryAfter = windowStart.Add(rule.Window).Sub(now)
		return err
	}
	return nil
}
