// Package media stores riders' files under MEDIA_DIRECTORY and serves them by signed URL.
//
// Each rider has one directory. A file is written in the temporary directory and then renamed into
// the rider's under the rider's row lock, so no file can appear after the account is deleted.
package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"spindrift/server/internal/clock"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

// SweepName is the sweep that removes the temporary files of a crashed process.
const SweepName = "media:sweep"

const (
	directoryMode       = 0o750
	maxTemporaryFileAge = time.Hour
	signedURLCacheSize  = 20_000
)

// Store is the media directory and the key that signs its URLs.
type Store struct {
	directory  string
	signingKey []byte
	// signedURLs saves signing the same avatars and posters for each rider who lists them.
	signedURLs *lru.Cache[urlKey, string]
	clock      clock.Clock
}

// Register returns the store, and adds its sweep and its step of the account purge.
func Register(p *platform.Platform) *Store {
	signedURLs, _ := lru.New[urlKey, string](signedURLCacheSize) // It fails only for a size below 1.
	store := &Store{directory: p.Config.MediaDirectory, signingKey: p.Config.DeriveKey("media-url"), signedURLs: signedURLs, clock: p.Clock}
	p.Jobs.RegisterSweep(SweepName, time.Hour, store.removeStaleTemporaryFiles)
	p.UserData.RegisterPurgeStep(func(_ context.Context, userID uuid.UUID) error {
		return os.RemoveAll(store.GetPath(userID, ""))
	})
	return store
}

// CheckDirectory returns an error unless directory is set and writable.
func CheckDirectory(directory string) error {
	if directory == "" {
		return errors.New("MEDIA_DIRECTORY must be set")
	}
	store := Store{directory: directory}
	if err := store.UseTemporaryDirectory(func(string) error { return nil }); err != nil {
		return fmt.Errorf("MEDIA_DIRECTORY must be writable: %w", err)
	}
	return nil
}

// GetPath returns the path of a rider's file. name must not come from a request.
func (s *Store) GetPath(userID uuid.UUID, name string) string {
	return filepath.Join(s.directory, "riders", userID.String(), name)
}

func (s *Store) getTemporaryRoot() string { return filepath.Join(s.directory, "tmp") }

// UseTemporaryDirectory calls use with a new directory on the media volume, and then removes it.
func (s *Store) UseTemporaryDirectory(use func(directory string) error) error {
	if err := os.MkdirAll(s.getTemporaryRoot(), directoryMode); err != nil {
		return err
	}
	directory, err := os.MkdirTemp(s.getTemporaryRoot(), "")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	return use(directory)
}

// MoveFile makes the temporary file at sourcePath the locked rider's file with the given name.
func (s *Store) MoveFile(tx *user.Tx, sourcePath, name string) error {
	if err := flushFile(sourcePath); err != nil {
		return err
	}
	if err := os.MkdirAll(s.GetPath(tx.User.ID, ""), directoryMode); err != nil {
		return err
	}
	return os.Rename(sourcePath, s.GetPath(tx.User.ID, name))
}

func flushFile(path string) error {
	file, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

// RemoveFiles removes those of a rider's named files that exist.
func (s *Store) RemoveFiles(userID uuid.UUID, names ...string) error {
	for _, name := range names {
		if err := os.Remove(s.GetPath(userID, name)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

func (s *Store) removeStaleTemporaryFiles(context.Context) error {
	entries, err := os.ReadDir(s.getTemporaryRoot())
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	for _, entry := range entries {
		// Modification times come from the system clock, not from s.clock.
		if info, infoErr := entry.Info(); infoErr == nil && time.Since(info.ModTime()) > maxTemporaryFileAge {
			err = errors.Join(err, os.RemoveAll(filepath.Join(s.getTemporaryRoot(), entry.Name())))
		}
	}
	return err
}
