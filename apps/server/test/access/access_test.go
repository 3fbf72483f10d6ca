// Package access_test checks the access rules of every operation in openapi.yaml.
// A feature joins it with a file in this directory that calls registerPublic and registerIsolation.
package access_test

import (
	"maps"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/platform"
	"spindrift/server/test"
)

// riders is the fixture of an isolation check: nonOwner tries to read or change owner's data.
type riders struct {
	server   *test.Server
	owner    *test.Client
	nonOwner *test.Client
}

type isolationCheck func(t *testing.T, r riders)

var (
	publicOperationIDs []string
	isolationChecks    = map[string]isolationCheck{}
	pathParameter      = regexp.MustCompile(`\{\w+\}`)
)

// registerPublic lists operations that need no token.
func registerPublic(operationIDs ...string) {
	publicOperationIDs = append(publicOperationIDs, operationIDs...)
}

// registerIsolation sets the check that an operation gives no access to another rider's data.
func registerIsolation(operationID string, check isolationCheck) {
	isolationChecks[operationID] = check
}

type operation struct {
	ID       string `yaml:"operationId"`
	Security *[]any `yaml:"security"`
	method   string
	path     string
}

func loadOperations(t *testing.T) []operation {
	content, err := os.ReadFile("../../openapi.yaml")
	require.NoError(t, err)
	var document struct {
		Paths map[string]map[string]operation
	}
	require.NoError(t, yaml.Unmarshal(content, &document))

	var operations []operation
	for path, operationByMethod := range document.Paths {
		for method, entry := range operationByMethod {
			entry.method, entry.path = strings.ToUpper(method), path
			operations = append(operations, entry)
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func TestEveryRouteIsInTheOpenAPIFile(t *testing.T) {
	var expected, actual []string
	for _, operation := range loadOperations(t) {
		expected = append(expected, operation.method+" "+strings.NewReplacer("{", ":", "}", "").Replace(operation.path))
	}
	// Fiber changes its routes when it starts to listen, so they are read before that.
	var routes []fiber.Route
	test.NewServer(t, func(options *test.Options) {
		options.BeforeServe = func(p *platform.Platform) { routes = p.Router.GetRoutes(true) }
	})
	for _, route := range routes {
		if route.Method != http.MethodHead {
			actual = append(actual, route.Method+" "+route.Path)
		}
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestOnlyListedOperationsAreDocumentedAsPublic(t *testing.T) {
	var actual []string
	for _, operation := range loadOperations(t) {
		if operation.Security != nil && len(*operation.Security) == 0 {
			actual = append(actual, operation.ID)
		}
	}

	assert.ElementsMatch(t, publicOperationIDs, actual)
}

func TestEveryOtherOperationNeedsAValidToken(t *testing.T) {
	server := test.NewServer(t)
	revoked, deleted := server.CreateRider(), server.CreateRider()
	revoked.Post("/auth/sign-out", nil).RequireSuccess()
	deleted.SetUserColumn("deleted_at", server.Clock.Now())

	for _, operation := range loadOperations(t) {
		if slices.Contains(publicOperationIDs, operation.ID) {
			continue
		}
		t.Log(operation.ID)
		path := pathParameter.ReplaceAllString(operation.path, uuid.NewString())
		server.NewClient("").Send(operation.method, path, nil).RequireError(apierror.Unauthorized)
		revoked.Send(operation.method, path, nil).RequireError(apierror.Unauthorized)
		deleted.Send(operation.method, path, nil).RequireError(apierror.AccountDeleted)
	}
}

func TestEveryOtherOperationHasAnIsolationCheck(t *testing.T) {
	var expected []string
	for _, operation := range loadOperations(t) {
		if !slices.Contains(publicOperationIDs, operation.ID) {
			expected = append(expected, operation.ID)
		}
	}

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(isolationChecks)))
}

func TestRidersAreIsolated(t *testing.T) {
	for operationID, check := range isolationChecks {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			server := test.NewServer(t)
			check(t, riders{server: server, owner: server.CreateRider(), nonOwner: server.CreateRider()})
		})
	}
}

// assertOwnerUnchanged checks that intrude leaves the owner's rows in every table as they were.
func (r riders) assertOwnerUnchanged(t *testing.T, intrude func()) {
	t.Helper()
	expected := r.dumpOwnerRows(t)
	intrude()
	assert.Equal(t, expected, r.dumpOwnerRows(t))
}

func (r riders) dumpOwnerRows(t *testing.T) map[string][]string {
	var tables []string
	const tableQuery = `SELECT table_name FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name = 'user_id'`
	require.NoError(t, r.server.DB.Raw(tableQuery).Scan(&tables).Error)
	ownerColumnByTable := map[string]string{"users": "id"}
	for _, table := range tables {
		ownerColumnByTable[table] = "user_id"
	}

	rowsByTable := map[string][]string{}
	for table, column := range ownerColumnByTable {
		var rows []string
		query := "SELECT owned::text FROM " + table + " owned WHERE " + column + " = ? ORDER BY 1"
		require.NoError(t, r.server.DB.Raw(query, r.owner.UserID).Scan(&rows).Error)
		rowsByTable[table] = rows
	}
	return rowsByTable
}
