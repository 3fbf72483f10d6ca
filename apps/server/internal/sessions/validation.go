package sessions

import (
	"time"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/catalog"
)

const (
	maxNameLength   = 60
	maxAttemptCount = 2000
	maxDuration     = 48 * time.Hour
	// maxClockSkew is how far a device's clock can be ahead of the server's.
	maxClockSkew = 24 * time.Hour
	// timeTolerance is how far a point or attempt can be outside its session, because GPS time,
	// the phone's clock and the watch's clock differ.
	timeTolerance = time.Hour
)

var earliestStart = time.Date(2000, time.January, 1, 0, 0, 0, 0, time.UTC)

// validateUpload checks the rules that the JSON schema cannot express.
func validateUpload(upload SessionUpload, now time.Time) error {
	if err := upload.validateTimes(now); err != nil {
		return err
	}
	for index, point := range upload.Track {
		if !upload.containsTime(point.T) {
			return apierror.New(apierror.InvalidRequest, "track[%d].t is outside the session", index)
		}
		if (point.Lat == nil) != (point.Lon == nil) {
			return apierror.New(apierror.InvalidRequest, "track[%d] must have both lat and lon, or neither", index)
		}
	}
	for _, attempt := range upload.Attempts {
		if err := upload.validateAttempt(attempt.AttemptFields); err != nil {
			return err
		}
	}
	return nil
}

func (s SessionFields) validateTimes(now time.Time) error {
	switch {
	case s.StartedAt < earliestStart.UnixMilli():
		return apierror.New(apierror.InvalidRequest, "startedAt %d is before the year %d", s.StartedAt, earliestStart.Year())
	case s.EndedAt < s.StartedAt:
		return apierror.New(apierror.InvalidRequest, "endedAt %d is before startedAt %d", s.EndedAt, s.StartedAt)
	case s.EndedAt > now.Add(maxClockSkew).UnixMilli():
		return apierror.New(apierror.InvalidRequest, "endedAt %d is in the future", s.EndedAt)
	case s.EndedAt-s.StartedAt > maxDuration.Milliseconds():
		return apierror.New(apierror.InvalidRequest, "session is longer than %.0f hours", maxDuration.Hours())
	}
	return nil
}

func (s SessionFields) validateAttempt(attempt AttemptFields) error {
	if _, err := catalog.FindSportTrick(attempt.TrickID, s.Sport); err != nil {
		return err
	}
	if !s.containsTime(float64(attempt.At)) {
		return apierror.New(apierror.InvalidRequest, "attempt time %d is outside the session", attempt.At)
	}
	if (attempt.Lat == nil) != (attempt.Lon == nil) {
		return apierror.New(apierror.InvalidRequest, "attempt must have both lat and lon, or neither")
	}
	return nil
}

func (s SessionFields) containsTime(epochMs float64) bool {
	toleranceMs := timeTolerance.Milliseconds()
	return epochMs >= float64(s.StartedAt-toleranceMs) && epochMs <= float64(s.EndedAt+toleranceMs)
}
