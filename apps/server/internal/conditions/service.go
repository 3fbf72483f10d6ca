package conditions

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/clock"
)

const (
	refreshInterval = 30 * time.Minute
	retryInterval   = time.Minute
	retention       = 48 * time.Hour
	loadTimeout     = 15 * time.Second
)

type forecastSnapshot struct {
	LocationKey string             `gorm:"primaryKey"`
	Snapshot    ConditionsSnapshot `gorm:"serializer:json"`
	RefreshAt   time.Time
	ExpiresAt   time.Time
}

type service struct {
	db       *gorm.DB
	clock    clock.Clock
	logger   *slog.Logger
	provider Provider
	loads    singleflight.Group
}

// getSnapshot shares one load between all concurrent requests for a cache key.
func (s *service) getSnapshot(ctx context.Context, location ForecastLocation) (ConditionsSnapshot, error) {
	snapshot, err, _ := s.loads.Do(location.GetCacheKey(), func() (any, error) {
		// The load must outlive the request that started it, because other requests wait for it.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
		defer cancel()
		return s.loadSnapshot(ctx, location)
	})
	return snapshot.(ConditionsSnapshot), err
}

// loadSnapshot returns the cached snapshot while it is fresh, and also when the provider fails.
func (s *service) loadSnapshot(ctx context.Context, location ForecastLocation) (ConditionsSnapshot, error) {
	row := forecastSnapshot{LocationKey: location.GetCacheKey()}
	result := s.db.WithContext(ctx).Where("expires_at > ?", s.clock.Now()).Find(&row)
	if result.Error != nil {
		return ConditionsSnapshot{}, fmt.Errorf("read forecast snapshot: %w", result.Error)
	}
	isCached := result.RowsAffected > 0
	if isCached && s.clock.Now().Before(row.RefreshAt) {
		return row.Snapshot, nil
	}

	forecast, err := s.provider.FetchForecast(ctx, location.RoundToCell())
	now := s.clock.Now()
	if err != nil {
		s.logger.WarnContext(ctx, "forecast fetch failed", "is_cached", isCached, "error", err)
		if !isCached {
			return ConditionsSnapshot{}, apierror.New(apierror.Unavailable, "the forecast is unavailable")
		}
		// Until then, requests get the cached snapshot without waiting for the failing provider.
		return row.Snapshot, s.db.WithContext(ctx).Model(&row).Update("refresh_at", now.Add(retryInterval)).Error
	}

	row.Snapshot = ConditionsSnapshot{Forecast: forecast, FetchedAt: now.UnixMilli()}
	row.RefreshAt, row.ExpiresAt = now.Add(refreshInterval), now.Add(retention)
	return row.Snapshot, s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

func (s *service) deleteExpiredSnapshots(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(&forecastSnapshot{}).Error
}
