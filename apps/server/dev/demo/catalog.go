package demo

import (
	"cmp"
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"

	"spindrift/server/internal/catalog"
)

//go:embed prerequisites.gen.json
var openTricksJSON []byte

// trick has the prerequisites, which the production server's list omits.
type trick struct {
	ID              string
	Sport           catalog.Sport
	Band            catalog.Band
	PrerequisiteIDs []string
	DeckOrder       int
}

// loadTricks returns a sport's open tricks, sorted by band and then by deck.
func loadTricks(sport catalog.Sport) ([]trick, error) {
	var tricks []trick
	if err := json.Unmarshal(openTricksJSON, &tricks); err != nil {
		return nil, fmt.Errorf("decode prerequisites.gen.json: %w", err)
	}
	tricks = slices.DeleteFunc(tricks, func(entry trick) bool { return entry.Sport != sport })
	slices.SortStableFunc(tricks, func(a, b trick) int {
		return cmp.Or(cmp.Compare(a.Band.Weight(), b.Band.Weight()), cmp.Compare(a.DeckOrder, b.DeckOrder))
	})
	return tricks, nil
}
