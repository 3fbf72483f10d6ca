package httpapi

import (
	"encoding/json"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"spindrift/server/internal/apierror"
)

// Response is the output of an operation that returns only a JSON body.
type Response[T any] struct {
	Body T
}

// OptionalID is a field of a partial update that distinguishes absent from null.
type OptionalID struct {
	IsSet bool
	Value *uuid.UUID
}

// UnmarshalJSON is called only when the field is present.
func (o *OptionalID) UnmarshalJSON(data []byte) error {
	o.IsSet = true
	return json.Unmarshal(data, &o.Value)
}

// Schema describes the field as a nullable UUID.
func (*OptionalID) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{Type: huma.TypeString, Format: "uuid", Nullable: true}
}

// NormalizeName trims value, replaces each run of white space and control characters with one
// space, and checks that the result has minLength to maxLength characters.
func NormalizeName(field, value string, minLength, maxLength int) (string, error) {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	name := strings.Join(strings.FieldsFunc(value, isSeparator), " ")
	if length := utf8.RuneCountInString(name); length < minLength || length > maxLength {
		return "", apierror.New(apierror.InvalidRequest,
			"%s must have %d to %d characters, but has %d", field, minLength, maxLength, length)
	}
	return name, nil
}
