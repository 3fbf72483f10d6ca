// Package userdata is where each feature declares how its data is counted, exported and deleted.
// The deletion and export packages run what is registered here.
package userdata

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/user"
)

// CountKind names a figure on the app's deletion screen.
type CountKind string

// The figures of the deletion screen.
const (
	SessionCount CountKind = "sessions"
	CardCount    CountKind = "cards"
	SpotCount    CountKind = "spots"
	PlanCount    CountKind = "plans"
	ClipCount    CountKind = "clips"
	CrewCount    CountKind = "crews"
)

// Count is a query that returns one integer. Its parameter $1 is the user id.
type Count struct {
	Kind  CountKind
	Query string
}

// ExportFunc calls writeItem with each of the user's items, which it must not collect in memory.
type ExportFunc func(db *gorm.DB, userID uuid.UUID, writeItem func(item any) error) error

// ExportSection is a top-level array of the JSON export.
type ExportSection struct {
	Name   string
	Export ExportFunc
}

// Step is an idempotent action on a user who is already marked as deleted.
type Step func(ctx context.Context, userID uuid.UUID) error

// Registry is filled while the features register, and is read-only afterwards.
type Registry struct {
	DeletionSteps    []func(tx *user.Tx) error
	AfterCommitSteps []Step
	PurgeSteps       []Step
	ExportSections   []ExportSection
	Counts           []Count
}

// RegisterDeletionStep runs step in the transaction of DELETE /me, before tx.User is anonymised.
// It is for changes that other riders must see at once. An error cancels the deletion.
func (r *Registry) RegisterDeletionStep(step func(tx *user.Tx) error) {
	r.DeletionSteps = append(r.DeletionSteps, step)
}

// RegisterAfterCommitStep runs step once after DELETE /me has committed. An error is only logged.
func (r *Registry) RegisterAfterCommitStep(step Step) {
	r.AfterCommitSteps = append(r.AfterCommitSteps, step)
}

// RegisterPurgeStep runs step in the purge job, before the users row and the rows that cascade from
// it are deleted. It is for files, and for rows without a foreign key. An error repeats the job.
func (r *Registry) RegisterPurgeStep(step Step) { r.PurgeSteps = append(r.PurgeSteps, step) }

// RegisterCount adds a figure to the deletion screen. The parameter $1 of query is the user id.
func (r *Registry) RegisterCount(kind CountKind, query string) {
	r.Counts = append(r.Counts, Count{Kind: kind, Query: query})
}

// RegisterExportSection adds the array name to the export.
func (r *Registry) RegisterExportSection(name string, export ExportFunc) {
	r.ExportSections = append(r.ExportSections, ExportSection{Name: name, Export: export})
}
