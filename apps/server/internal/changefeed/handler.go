package changefeed

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

const initialPageCapacity = 8 << 10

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
		return appendPageEnd([]byte(`{"changes":[`), cursor, false), nil
	}
	if cursor > account.ChangeVersion {
		cursor = 0 // The database was restored from a backup, so the client needs a full pull.
	}

	const query = `
		SELECT kind, entity_id, version, data FROM changes
		WHERE user_id = $1 AND version > $2 AND version <= $3 ORDER BY version LIMIT $4`
	page := append(make([]byte, 0, initialPageCapacity), `{"changes":[`...)
	var kind, id, data pgtype.DriverBytes
	rowCount := 0
	err := p.Reader.ForEachRow(ctx, func(row pgx.Row) (err error) {
		if err := row.Scan(&kind, &id, &cursor, &data); err != nil {
			return err
		}
		entity := []byte(data)
		if entity == nil {
			entity = []byte("null")
		} else if Kind(kind) == profileKind {
			if entity, err = json.Marshal(p.Users.BuildProfile(account)); err != nil {
				return fmt.Errorf("encode profile: %w", err)
			}
		}
		if rowCount > 0 {
			page = append(page, ',')
		}
		rowCount++
		// Kinds and ids need no escaping: they are constants, UUIDs and kebab-case catalogue ids.
		page = fmt.Appendf(page, `{"kind":"%s","id":"%s","version":%d,"data":%s}`, []byte(kind), []byte(id), cursor, entity)
		return nil
	}, query, account.ID.String(), cursor, account.ChangeVersion, limit)
	if err != nil {
		return nil, fmt.Errorf("read changes: %w", err)
	}
	if rowCount < limit {
		cursor = account.ChangeVersion
	}
	return appendPageEnd(page, cursor, cursor < account.ChangeVersion), nil
}

func appendPageEnd(page []byte, cursor int64, hasMore bool) []byte {
	return fmt.Appendf(page, `],"cursor":%d,"hasMore":%t}`, cursor, hasMore)
}
