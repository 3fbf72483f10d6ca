package auth

import (
	"context"

	"github.com/jackc/pgx/v5"

	"spindrift/server/internal/database"
	"spindrift/server/internal/user"
)

// tokenLookup is what the database says about the claims of one token.
type tokenLookup struct {
	principal      Principal
	hasUser        bool
	hasAuthSession bool
}

// The subqueries around $1 and $2 hide the batch's size, so that PostgreSQL reuses one plan.
const lookupQuery = `
	SELECT position, email, display_name, avatar_key, sports, home_spot_id, travel_mode, units, is_onboarded,
		notify_crew_messages, show_message_previews, is_moderator, paid_until, points, change_version, created_at,
		EXISTS (SELECT FROM auth_sessions WHERE id = auth_session_id)
	FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[])) WITH ORDINALITY AS claims (user_id, auth_session_id, position)
	JOIN users ON id = user_id AND deleted_at IS NULL`

func (t *Tokens) loadLookups(ctx context.Context, lookups []*tokenLookup) error {
	userIDs, authSessionIDs := make([][16]byte, len(lookups)), make([][16]byte, len(lookups))
	for index, lookup := range lookups {
		userIDs[index], authSessionIDs[index] = lookup.principal.User.ID, lookup.principal.AuthSessionID
	}
	return database.ForEachRow(ctx, t.pool, func(row pgx.Row) error {
		var position int
		var u user.User
		var hasAuthSession bool
		err := row.Scan(
			&position, &u.Email, &u.DisplayName, &u.AvatarKey, &u.Sports, database.ScanNullableUUID(&u.HomeSpotID),
			&u.TravelMode, &u.Units, &u.IsOnboarded, &u.NotifyCrewMessages, &u.ShowMessagePreviews, &u.IsModerator,
			&u.PaidUntil, &u.Points, &u.ChangeVersion, &u.CreatedAt, &hasAuthSession)
		if err != nil {
			return err
		}
		lookup := lookups[position-1]
		u.ID = lookup.principal.User.ID
		lookup.principal.User, lookup.hasUser, lookup.hasAuthSession = u, true, hasAuthSession
		return nil
	}, lookupQuery, userIDs, authSessionIDs)
}
