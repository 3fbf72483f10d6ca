// Package catalog exposes the sports and the trick list generated from packages/catalog.
package catalog

import "github.com/danielgtaylor/huma/v2"

// Sport is one of the four watersports.
type Sport string

// The sports.
const (
	Wake Sport = "wake"
	Kite Sport = "kite"
	Wing Sport = "wing"
	Surf Sport = "surf"
)

// Schema describes Sport as an enum.
func (Sport) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{Type: huma.TypeString, Enum: []any{string(Wake), string(Kite), string(Wing), string(Surf)}}
}
