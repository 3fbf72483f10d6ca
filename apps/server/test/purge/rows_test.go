// Package purge_test checks that account deletion leaves no row and no file behind.
// A feature joins it with a file in this directory that calls registerRows.
package purge_test

import (
	"testing"

	"spindrift/server/test"
	"spindrift/server/test/fakes"
)

// riders is the fixture of the purge tests: target's account is deleted, and other's stays.
type riders struct {
	server *test.Server
	target *test.Client
	other  *test.Client
	google *fakes.IdentityProvider
}

var rowCreators []func(t *testing.T, r riders)

// registerRows adds a function that gives r.target a row in each of a feature's tables, and a file
// of each kind that it stores. It must store no file for r.other.
func registerRows(createRows func(t *testing.T, r riders)) {
	rowCreators = append(rowCreators, createRows)
}
