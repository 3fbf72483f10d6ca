// Package clips stores, processes, lists and serves riders' videos of tricks.
package clips

import (
	"time"

	"github.com/google/uuid"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/media"
	"spindrift/server/internal/platform"
)

// MaxSizeBytes limits an uploaded file.
const MaxSizeBytes = 50_000_000

const (
	freeClipLimit = 10
	maxDurationS  = 60

	statusUploading  = "uploading"
	statusProcessing = "processing"
	statusReady      = "ready"
	statusFailed     = "failed"
	statusHidden     = "hidden"
	// statusDeleted is reported for a tombstone. No row of clips has it.
	statusDeleted = "deleted"

	reasonTooLong     = "too_long"
	reasonTooLarge    = "too_large"
	reasonUnsupported = "unsupported_format"
)

var errClipNotFound = apierror.New(apierror.NotFound, "clip does not exist")

// ClipRequest names a new clip.
type ClipRequest struct {
	ID      uuid.UUID `json:"id" format:"uuid"`
	TrickID string    `json:"trickId"`
}

// UploadTarget is the state of the caller's clip, and where its file goes.
type UploadTarget struct {
	Status        string `json:"status" enum:"uploading,processing,ready,failed,hidden,deleted"`
	FailureReason string `json:"failureReason,omitempty" enum:"too_long,too_large,unsupported_format"`
	UploadURL     string `json:"uploadUrl" doc:"Relative to the API's address. It takes a PUT while the status is uploading."`
}

// ClipUsage compares the caller's clips with the free limit, which does not apply to a member.
type ClipUsage struct {
	ClipCount int64 `json:"clipCount"`
	FreeLimit int64 `json:"freeLimit"`
}

// Clip is a public clip. Its URLs are relative to the API's address.
type Clip struct {
	ID          string  `json:"id" format:"uuid"`
	TrickID     string  `json:"trickId"`
	DurationS   int     `json:"durationS"`
	CreatedAt   int64   `json:"createdAt"`
	PosterURL   string  `json:"posterUrl"`
	UserID      string  `json:"userId" format:"uuid"`
	DisplayName string  `json:"displayName"`
	AvatarURL   *string `json:"avatarUrl"`

	publishOrder int64
}

// PlayableClip is a Clip with its video.
type PlayableClip struct {
	Clip
	VideoURL string `json:"videoUrl"`
}

// ClipPage holds clips, newest first.
type ClipPage struct {
	Clips      []Clip `json:"clips"`
	NextCursor *int64 `json:"nextCursor" doc:"Null on the last page."`
}

type clipRow struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	TrickID         string
	Status          string
	FailureReason   *string
	DurationS       int
	SizeBytes       int64
	CreatedAt       time.Time
	StatusChangedAt time.Time
}

func (clipRow) TableName() string { return "clips" }

func (r clipRow) getSourceName() string { return r.ID.String() + ".upload" }
func (r clipRow) getVideoName() string  { return r.ID.String() + ".mp4" }
func (r clipRow) getPosterName() string { return r.ID.String() + ".jpg" }

type service struct {
	*platform.Platform
	files *media.Store
}
