package changefeed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"github.com/jackc/pgx/v5/pgtype"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/database"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

var listChangesQuery = database.NewListQuery([]string{"user_id uuid", "cursor bigint", "last_version bigint", "row_limit int"}, `
	SELECT kind, entity_id, version, data FROM changes
	WHERE user_id = request.user_id AND version > request.cursor AND version <= request.last_version
	ORDER BY version LIMIT request.row_limit`)

type listChangesInput struct {
	Cursor int64 `query:"cursor" minimum:"0" doc:"The cursor of the previous page, or 0."`
	Limit  int   `query:"limit" minimum:"1" maximum:"1000" default:"500"`
}

type listChangesOutput struct {
	ContentType string `header:"Content-Type" hidden:"true"`
	Body        []byte
}

// Register adds GET /sync.
func Register(p *platform.Platform) {
	DescribeKind[user.Profile](p.API, profileKind)
	huma.Register(p.API, huma.Operation{
		OperationID: "listChanges", Method: http.MethodGet, Path: "/sync",
		Summary: "List the changes after a cursor",
		Description: "Each entity appears once, at its latest version, so an attempt can precede its session. " +
			"A session's tombstone implies those of its attempts.",
		Responses: map[string]*huma.Response{"200": describePage(p.API)},
	}, func(ctx context.Context, input *listChangesInput) (*listChangesOutput, error) {
		page, err := encodePage(ctx, p, &auth.GetPrincipal(ctx).User, input.Cursor, input.Limit)
		return &listChangesOutput{ContentType: "application/json", Body: page}, err
	})
}

// encodePage returns a ChangePage. It copies the stored JSON instead of decoding and encoding it.
// The page ends at account.ChangeVersion, so account is as recent as any profile change in it.
func encodePage(ctx context.Context, p *platform.Platform, account *user.User, cursor int64, limit int) ([]byte, error) {
	if cursor == account.ChangeVersion {
		return joinPage(nil, cursor, false), nil
	}
	if cursor > account.ChangeVersion {
		cursor = 0 // The database was restored from a backup, so the client needs a full pull.
	}

	var kind, id, data pgtype.DriverBytes
	arguments, destinations := []any{account.ID, cursor, account.ChangeVersion, limit}, []any{&kind, &id, &cursor, &data}
	changes, err := database.QueryRows(ctx, p.Reader, listChangesQuery, arguments, destinations, func() (change []byte, err error) {
		entity := []byte(data)
		if entity == nil {
			entity = []byte("null")
		} else if Kind(kind) == profileKind {
			if entity, err = json.Marshal(p.Users.BuildProfile(account)); err != nil {
				return nil, fmt.Errorf("encode profile: %w", err)
			}
		}
		// Kinds and ids need no escaping: they are constants, UUIDs and kebab-case catalogue ids.
		return fmt.Appendf(nil, `{"kind":"%s","id":"%s","version":%d,"data":%s}`, []byte(kind), []byte(id), cursor, entity), nil
	})
	if err != nil {
		return nil, fmt.Errorf("read changes: %w", err)
	}
	if len(changes) < limit {
		cursor = account.ChangeVersion
	}
	return joinPage(changes, cursor, cursor < account.ChangeVersion), nil
}

func joinPage(changes [][]byte, cursor int64, hasMore bool) []byte {
	return fmt.Appendf(nil, `{"changes":[%s],"cursor":%d,"hasMore":%t}`, bytes.Join(changes, []byte(",")), cursor, hasMore)
}
