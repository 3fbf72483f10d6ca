package database

import (
	"fmt"
	"strings"
)

// ListQuery is a short, read-only query in a form that serves many requests with one statement.
type ListQuery struct{ statement string }

// NewListQuery takes parameters such as "viewer_id uuid", which body refers to as request.viewer_id.
//
// The statement has one array for each parameter, and adds the request's position in them as its last
// column. The subquery around each array hides its size, so that PostgreSQL reuses one plan.
// OFFSET 0 makes it run body once for each request, which keeps the order of body's rows.
func NewListQuery(parameters []string, body string) ListQuery {
	names, arrays := make([]string, len(parameters)), make([]string, len(parameters))
	for index, parameter := range parameters {
		name, sqlType, _ := strings.Cut(parameter, " ")
		names[index], arrays[index] = name, fmt.Sprintf("(SELECT $%d::%s[])", index+1, sqlType)
	}
	return ListQuery{statement: fmt.Sprintf(
		"SELECT page.*, position FROM unnest(%s) WITH ORDINALITY request (%s, position), LATERAL (%s OFFSET 0) page",
		strings.Join(arrays, ", "), strings.Join(names, ", "), body)}
}
