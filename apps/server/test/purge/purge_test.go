package purge_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/deletion"
	"spindrift/server/test"
)

const allTablesQuery = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"

// userTablesQuery lists the tables with a foreign key to users or a column named like one.
const userTablesQuery = `
	SELECT conrelid::regclass::text FROM pg_constraint WHERE contype = 'f' AND confrelid = 'users'::regclass
	UNION
	SELECT table_name::text FROM information_schema.columns
	WHERE table_schema = 'public' AND column_name LIKE '%user_id'`

func createRiders(t *testing.T) riders {
	server, google := test.NewServerWithGoogle(t)
	r := riders{server: server, target: server.CreateRider(), other: server.CreateRider(), google: google}
	for _, createRows := range rowCreators {
		createRows(t, r)
	}
	return r
}

func (r riders) deleteAndPurge(t *testing.T) {
	r.target.Delete("/me").RequireSuccess()
	require.NoError(t, r.server.Jobs.RunJob(t.Context(), deletion.PurgeJob, r.target.UserID.String()))
}

func (r riders) listTables(t *testing.T, query string) []string {
	var tables []string
	require.NoError(t, r.server.DB.Raw(query).Scan(&tables).Error)
	require.NotEmpty(t, tables)
	return tables
}

// listTargetRows searches the text of whole rows, so it also finds an id inside JSON or a file key.
func (r riders) listTargetRows(t *testing.T, table string) []string {
	var rows []string
	query := "SELECT line FROM (SELECT item::text AS line FROM " + table + " item) lines WHERE strpos(line, ?) > 0 OR strpos(line, ?) > 0"
	require.NoError(t, r.server.DB.Raw(query, r.target.UserID.String(), r.target.Email).Scan(&rows).Error)
	return rows
}

func TestEveryTableThatRefersToAUserIsExercised(t *testing.T) {
	r := createRiders(t)

	for _, table := range r.listTables(t, userTablesQuery) {
		assert.NotEmpty(t, r.listTargetRows(t, table), "no function of registerRows creates a row in table %s", table)
	}
}

func TestPurgeLeavesNoRowThatRefersToTheUser(t *testing.T) {
	r := createRiders(t)

	r.deleteAndPurge(t)

	for _, table := range r.listTables(t, allTablesQuery) {
		assert.Empty(t, r.listTargetRows(t, table), "table %s", table)
	}
}

func TestPurgeLeavesNoFile(t *testing.T) {
	r := createRiders(t)
	require.NotEmpty(t, r.server.ListMediaFiles())

	r.deleteAndPurge(t)

	assert.Empty(t, r.server.ListMediaFiles())
}

func TestPurgeLeavesNoReportAboutTheUsersClip(t *testing.T) {
	r := createRiders(t)

	r.deleteAndPurge(t)

	var reportCount int64
	require.NoError(t, r.server.DB.Table("reports").Where("target_type = 'clip'").Count(&reportCount).Error)
	assert.Zero(t, reportCount)
}

func TestEveryExportSectionRunsOnAFullAccount(t *testing.T) {
	r := createRiders(t)

	actual := test.DecodeBody[map[string]any](r.target.Get("/me/export"))

	for _, section := range r.server.UserData.ExportSections {
		assert.Contains(t, actual, section.Name)
	}
}
