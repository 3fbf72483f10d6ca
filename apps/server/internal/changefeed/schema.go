package changefeed

import (
	"reflect"
	"strings"

	"github.com/danielgtaylor/huma/v2"
)

const (
	schemaPrefix    = "#/components/schemas/"
	unionSchemaName = "Change"
)

// DescribeKind adds kind, whose data has the type T, to the Change union in the OpenAPI file.
func DescribeKind[T any](api huma.API, kind Kind) {
	registry := api.OpenAPI().Components.Schemas
	schemas := registry.Map()
	name := strings.ToUpper(string(kind[:1])) + string(kind[1:]) + unionSchemaName
	schemas[name] = &huma.Schema{
		Type:     huma.TypeObject,
		Required: []string{"kind", "id", "version", "data"},
		Properties: map[string]*huma.Schema{
			"kind":    {Type: huma.TypeString, Enum: []any{string(kind)}},
			"id":      {Type: huma.TypeString},
			"version": {Type: huma.TypeInteger, Format: "int64"},
			"data": {
				Description: "Null for a tombstone.",
				OneOf:       []*huma.Schema{registry.Schema(reflect.TypeFor[T](), true, ""), {Type: huma.TypeNull}},
			},
		},
	}
	if schemas[unionSchemaName] == nil {
		schemas[unionSchemaName] = &huma.Schema{}
	}
	schemas[unionSchemaName].OneOf = append(schemas[unionSchemaName].OneOf, &huma.Schema{Ref: schemaPrefix + name})
}

func describePage(api huma.API) *huma.Response {
	const name = "ChangePage"
	api.OpenAPI().Components.Schemas.Map()[name] = &huma.Schema{
		Type:     huma.TypeObject,
		Required: []string{"changes", "cursor", "hasMore"},
		Properties: map[string]*huma.Schema{
			"changes": {Type: huma.TypeArray, Items: &huma.Schema{Ref: schemaPrefix + unionSchemaName}},
			"cursor":  {Type: huma.TypeInteger, Format: "int64"},
			"hasMore": {Type: huma.TypeBoolean},
		},
	}
	return &huma.Response{
		Description: "OK",
		Content:     map[string]*huma.MediaType{"application/json": {Schema: &huma.Schema{Ref: schemaPrefix + name}}},
	}
}
