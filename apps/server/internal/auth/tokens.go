// Package auth issues, verifies, renews and revokes bearer tokens.
package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/clock"
	"spindrift/server/internal/database"
	"spindrift/server/internal/user"
)

const (
	// TokenLifetime outlasts an off-season, during which a rider may not open the app.
	TokenLifetime = 365 * 24 * time.Hour
	// RenewalAge is the age from which a token in use is renewed.
	RenewalAge = 7 * 24 * time.Hour

	claimsCacheSize = 10_000
)

var errInvalidToken = apierror.New(apierror.Unauthorized, "bearer token is missing, invalid, expired or revoked")

// Principal is the authenticated caller.
type Principal struct {
	User user.User
	// AuthSessionID is the auth_sessions row of the device. It stays the same across renewals.
	AuthSessionID uuid.UUID

	expiresAt time.Time
}

// SignInResult is the response to a successful sign-in.
type SignInResult struct {
	Token   string       `json:"token"`
	Profile user.Profile `json:"profile"`
}

type authSession struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Tokens manages bearer tokens.
type Tokens struct {
	// OnRevoke is set at registration by the feature that holds connections open.
	OnRevoke func(ctx context.Context, authSessionID uuid.UUID)

	db     *gorm.DB
	pool   *sql.DB
	users  *user.Store
	clock  clock.Clock
	key    []byte
	parser *jwt.Parser
	// claimsByToken holds the tokens whose signature has been verified. It says nothing about revocation.
	claimsByToken *lru.Cache[string, authSession]
	lookups       database.Batcher[tokenLookup]
}

// NewTokens returns Tokens that signs with key.
func NewTokens(db *gorm.DB, pool *sql.DB, users *user.Store, clock clock.Clock, key []byte) *Tokens {
	// Authenticate checks the expiry itself, so that an expired token still reports account_deleted.
	parser := jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithoutClaimsValidation())
	claimsByToken, _ := lru.New[string, authSession](claimsCacheSize) // It fails only for a size below 1.
	t := &Tokens{db: db, pool: pool, users: users, clock: clock, key: key, parser: parser, claimsByToken: claimsByToken}
	t.lookups.LoadItems = t.loadLookups
	return t
}

// IssueToken signs the user in on a new device.
func (t *Tokens) IssueToken(ctx context.Context, userID uuid.UUID) (SignInResult, error) {
	session := authSession{ID: uuid.New(), UserID: userID, ExpiresAt: t.clock.Now().Add(TokenLifetime)}
	token, err := t.signToken(session)
	if err != nil {
		return SignInResult{}, err
	}
	result := SignInResult{Token: token}
	err = t.users.RunWrite(ctx, userID, func(tx *user.Tx) error {
		result.Profile = t.users.BuildProfile(tx.User)
		return tx.DB.Create(&session).Error
	})
	return result, err
}

// Authenticate verifies token and reads its user and auth session, so revocation is immediate.
func (t *Tokens) Authenticate(ctx context.Context, token string) (*Principal, error) {
	claims, err := t.parseToken(token)
	if err != nil {
		return nil, errInvalidToken
	}
	lookup := &tokenLookup{principal: Principal{User: user.User{ID: claims.UserID}, AuthSessionID: claims.ID, expiresAt: claims.ExpiresAt}}
	switch err := t.lookups.LoadItem(ctx, lookup); {
	case err != nil:
		return nil, fmt.Errorf("load token user: %w", err)
	case !lookup.hasUser:
		return nil, user.ErrDeleted
	case !lookup.hasAuthSession || !t.clock.Now().Before(claims.ExpiresAt):
		return nil, errInvalidToken
	}
	return &lookup.principal, nil
}

// RevokeTokens revokes every token of one device.
func (t *Tokens) RevokeTokens(ctx context.Context, authSessionID uuid.UUID) error {
	if err := t.db.WithContext(ctx).Delete(&authSession{}, "id = ?", authSessionID).Error; err != nil {
		return fmt.Errorf("delete auth session: %w", err)
	}
	t.OnRevoke(ctx, authSessionID)
	return nil
}

// DeleteExpiredSessions removes the auth sessions whose newest token has expired.
func (t *Tokens) DeleteExpiredSessions(ctx context.Context) error {
	return t.db.WithContext(ctx).Delete(&authSession{}, "expires_at <= ?", t.clock.Now()).Error
}

func (t *Tokens) isRenewalDue(principal *Principal) bool {
	return principal.expiresAt.Sub(t.clock.Now()) <= TokenLifetime-RenewalAge
}

// renewToken leaves the previous token valid until it expires, because the response can be lost.
func (t *Tokens) renewToken(ctx context.Context, principal *Principal) (string, error) {
	session := authSession{ID: principal.AuthSessionID, UserID: principal.User.ID, ExpiresAt: t.clock.Now().Add(TokenLifetime)}
	if err := t.db.WithContext(ctx).Model(&session).Update("expires_at", session.ExpiresAt).Error; err != nil {
		return "", fmt.Errorf("extend auth session: %w", err)
	}
	return t.signToken(session)
}

func (t *Tokens) signToken(session authSession) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.UserID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(t.key)
}

// parseToken verifies the signature and returns the claims.
func (t *Tokens) parseToken(token string) (authSession, error) {
	if session, isCached := t.claimsByToken.Get(token); isCached {
		return session, nil
	}
	var claims jwt.RegisteredClaims
	if _, err := t.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return t.key, nil }); err != nil {
		return authSession{}, err
	}
	if claims.ExpiresAt == nil {
		return authSession{}, jwt.ErrTokenRequiredClaimMissing
	}
	userID, userIDErr := uuid.Parse(claims.Subject)
	sessionID, sessionIDErr := uuid.Parse(claims.ID)
	if err := errors.Join(userIDErr, sessionIDErr); err != nil {
		return authSession{}, err
	}
	session := authSession{ID: sessionID, UserID: userID, ExpiresAt: claims.ExpiresAt.Time}
	t.claimsByToken.Add(token, session)
	return session, nil
}
