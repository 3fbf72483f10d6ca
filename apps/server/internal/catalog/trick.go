package catalog

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"

	"spindrift/server/internal/apierror"
)

// Band is a trick's difficulty.
type Band string

// The bands, easiest first.
const (
	Grom     Band = "grom"
	Am       Band = "am"
	Advanced Band = "advanced"
	Pro      Band = "pro"
)

// Weight returns the points of a landed trick in the band.
func (b Band) Weight() float64 {
	switch b {
	case Grom:
		return 1
	case Am:
		return 3
	case Advanced:
		return 6
	case Pro:
		return 10
	default:
		return 0
	}
}

// Trick is the part of a catalogue entry that the server needs.
type Trick struct {
	ID          string `json:"id"`
	Sport       Sport  `json:"sport"`
	Band        Band   `json:"band"`
	EarlyAccess bool   `json:"earlyAccess"`
}

//go:embed tricks.gen.json
var tricksJSON []byte

var tricks, trickByID = mustLoadTricks()

func mustLoadTricks() ([]Trick, map[string]Trick) {
	var list []Trick
	if err := json.Unmarshal(tricksJSON, &list); err != nil {
		panic(fmt.Errorf("decode tricks.gen.json: %w", err))
	}
	index := make(map[string]Trick, len(list))
	for _, trick := range list {
		index[trick.ID] = trick
	}
	return list, index
}

// ListTricks returns every trick.
func ListTricks() []Trick { return slices.Clone(tricks) }

// GetBand returns the band of trickID. An unknown trick has the empty band, which weighs 0.
func GetBand(trickID string) Band { return trickByID[trickID].Band }

// FindTrick returns the trick, or the error unknown_trick.
func FindTrick(trickID string) (Trick, error) {
	trick, isKnown := trickByID[trickID]
	if !isKnown {
		return Trick{}, apierror.New(apierror.UnknownTrick, "trick %.80q is not in the catalogue", trickID)
	}
	return trick, nil
}

// FindSportTrick is FindTrick that also refuses a trick of another sport.
func FindSportTrick(trickID string, sport Sport) (Trick, error) {
	trick, err := FindTrick(trickID)
	if err == nil && trick.Sport != sport {
		return Trick{}, apierror.New(apierror.InvalidRequest, "trick %s is not a %s trick", trickID, sport)
	}
	return trick, err
}

// CheckAccess returns subscription_required for an early-access trick and a free user.
func (t Trick) CheckAccess(isPaid bool) error {
	if t.EarlyAccess && !isPaid {
		return apierror.New(apierror.SubscriptionRequired, "trick %s is in an early-access deck", t.ID)
	}
	return nil
}
