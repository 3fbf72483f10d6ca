package demo

import (
	"cmp"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"runtime"
	"slices"

	"spindrift/server/internal/catalog"
)

// trick has the prerequisites, which the server's generated list omits.
type trick struct {
	ID              string
	Band            catalog.Band
	PrerequisiteIDs []string
	deckOrder       int
}

type deck struct {
	Order       int
	EarlyAccess bool
	Sets        []struct{ Tricks []trick }
}

// loadTricks reads a sport's open decks from the source tree, sorted by band and then by deck.
func loadTricks(sport catalog.Sport) ([]trick, error) {
	_, sourcePath, _, _ := runtime.Caller(0)
	directory := filepath.Join(filepath.Dir(sourcePath), "../../../../packages/catalog/data", string(sport))
	files, err := os.ReadDir(directory)
	if err != nil {
		return nil, err
	}
	var tricks []trick
	for _, file := range files {
		content, err := os.ReadFile(filepath.Join(directory, file.Name()))
		if err != nil {
			return nil, err
		}
		var deck deck
		if err := json.Unmarshal(content, &deck); err != nil {
			return nil, fmt.Errorf("decode deck %s: %w", file.Name(), err)
		}
		if deck.EarlyAccess {
			continue
		}
		for _, set := range deck.Sets {
			for _, entry := range set.Tricks {
				entry.deckOrder = deck.Order
				tricks = append(tricks, entry)
			}
		}
	}
	slices.SortStableFunc(tricks, func(a, b trick) int {
		return cmp.Or(cmp.Compare(a.Band.Weight(), b.Band.Weight()), cmp.Compare(a.deckOrder, b.deckOrder))
	})
	return tricks, nil
}
