package socialsignin

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/platform"
	"spindrift/server/internal/user"
)

// The names of the job that exchanges a grant's code and revokes it on request, and of its sweep.
const (
	AppleGrantJob   = "socialsignin:process-apple-grant"
	AppleGrantSweep = "socialsignin:sweep-apple-grants"
)

const (
	// authorizationCodeLifetime is set by Apple.
	authorizationCodeLifetime = 5 * time.Minute
	// maxRevocationAge keeps a failing revocation within the 30 days of account erasure.
	maxRevocationAge   = 14 * 24 * time.Hour
	grantSweepInterval = 10 * time.Minute
	// grantSweepTimeout keeps the sweep from occupying the workers while Apple is unreachable.
	grantSweepTimeout = time.Minute
)

type appleGrant struct {
	ID                    uuid.UUID
	Subject               string
	ClientID              string
	EncryptedCode         []byte
	CodeExpiresAt         time.Time
	EncryptedRefreshToken []byte
	RevocationRequestedAt *time.Time
}

// appleGrants keeps the refresh tokens that account deletion must revoke. Only its job and its
// sweep call Apple, and they hold no lock meanwhile, so no request waits for Apple.
type appleGrants struct {
	*platform.Platform
	issuer string
	// client is nil when the operator has configured no private key.
	client *AppleClient
	cipher secretCipher
}

func registerAppleGrants(p *platform.Platform, providers []Provider) *appleGrants {
	g := &appleGrants{Platform: p, cipher: mustCreateCipher(p.Config.DeriveKey("apple-grant"))}
	for _, provider := range providers {
		if provider.Name == Apple {
			g.issuer, g.client = provider.Issuer, provider.AppleClient
		}
	}
	p.Jobs.RegisterJob(AppleGrantJob, g.processGrant)
	p.Jobs.RegisterSweep(AppleGrantSweep, grantSweepInterval, g.sweepGrants)
	return g
}

// storeCode keeps an earlier refresh token until code has been exchanged.
func (g *appleGrants) storeCode(ctx context.Context, userID uuid.UUID, verified identity, code string) error {
	if code == "" || g.client == nil || verified.issuer != g.issuer {
		return nil
	}
	const query = `
		INSERT INTO apple_grants (id, subject, client_id, encrypted_code, code_expires_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (subject, client_id) DO UPDATE
		SET encrypted_code = excluded.encrypted_code, code_expires_at = excluded.code_expires_at
		RETURNING id`
	return g.Users.RunWrite(ctx, userID, func(tx *user.Tx) error {
		return g.writeGrants(tx, query, uuid.New(), verified.subject, verified.clientID,
			g.cipher.encryptSecret(code, verified.subject), g.Clock.Now().Add(authorizationCodeLifetime))
	})
}

func (g *appleGrants) requestRevocation(tx *user.Tx) error {
	const query = `
		UPDATE apple_grants SET revocation_requested_at = $1
		WHERE subject IN (SELECT subject FROM social_identities WHERE user_id = $2 AND issuer = $3)
		RETURNING id`
	return g.writeGrants(tx, query, g.Clock.Now(), tx.User.ID, g.issuer)
}

// cancelRevocation is for an identity that signs up again. Apple has one authorization for a
// subject and an app, so revoking the old token would also end the new account's.
func (g *appleGrants) cancelRevocation(db *gorm.DB, verified identity) error {
	if verified.issuer != g.issuer {
		return nil
	}
	return db.Model(&appleGrant{}).Where("subject = ?", verified.subject).Update("revocation_requested_at", nil).Error
}

// writeGrants runs query, and enqueues the job after the commit for each id that it returns.
func (g *appleGrants) writeGrants(tx *user.Tx, query string, arguments ...any) error {
	var grantIDs []string
	if err := tx.DB.Raw(query, arguments...).Scan(&grantIDs).Error; err != nil {
		return fmt.Errorf("write Apple grants: %w", err)
	}
	tx.OnCommit(func(ctx context.Context) {
		for _, grantID := range grantIDs {
			g.Jobs.TryEnqueueJob(ctx, AppleGrantJob, grantID)
		}
	})
	return nil
}

func (g *appleGrants) processGrant(ctx context.Context, id string) error {
	if g.client == nil {
		return nil
	}
	if err := g.exchangePendingCode(ctx, id); err != nil {
		return err
	}
	return g.revokeIfRequested(ctx, id)
}

// exchangePendingCode keeps a refused code until it expires, because a concurrent run may have
// consumed it and be about to store its token.
func (g *appleGrants) exchangePendingCode(ctx context.Context, id string) error {
	db := g.DB.WithContext(ctx)
	var grant appleGrant
	if result := db.Find(&grant, "id = ? AND encrypted_code IS NOT NULL", id); result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if g.Clock.Now().Before(grant.CodeExpiresAt) {
		code, err := g.cipher.decryptSecret(grant.EncryptedCode, grant.Subject)
		if err != nil {
			return err
		}
		refreshToken, err := g.client.exchangeCode(ctx, grant.ClientID, code)
		if err != nil {
			return err
		}
		encryptedToken := g.cipher.encryptSecret(refreshToken, grant.Subject)
		if err := db.Model(&grant).Update("encrypted_refresh_token", encryptedToken).Error; err != nil {
			return fmt.Errorf("store Apple refresh token: %w", err)
		}
	}
	// A later sign-in may have replaced the code.
	return db.Model(&grant).Where("encrypted_code = ?", grant.EncryptedCode).Update("encrypted_code", nil).Error
}

func (g *appleGrants) revokeIfRequested(ctx context.Context, id string) error {
	const condition = "id = ? AND revocation_requested_at IS NOT NULL AND encrypted_code IS NULL"
	db := g.DB.WithContext(ctx)
	var grant appleGrant
	if result := db.Find(&grant, condition, id); result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if grant.EncryptedRefreshToken != nil {
		refreshToken, err := g.cipher.decryptSecret(grant.EncryptedRefreshToken, grant.Subject)
		if err != nil {
			return err
		}
		if err := g.client.revokeToken(ctx, grant.ClientID, refreshToken); err != nil {
			return err
		}
	}
	// The condition keeps the row of a rider who signed up again during the call.
	return db.Delete(&appleGrant{}, condition, id).Error
}

// sweepGrants continues past a grant that fails. The random order lets each sweep that times out
// reach other grants.
func (g *appleGrants) sweepGrants(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, grantSweepTimeout)
	defer cancel()
	db := g.DB.WithContext(ctx)
	overdue := db.Delete(&appleGrant{}, "revocation_requested_at <= ?", g.Clock.Now().Add(-maxRevocationAge))
	if overdue.Error != nil {
		return fmt.Errorf("delete overdue Apple grants: %w", overdue.Error)
	}
	if overdue.RowsAffected > 0 {
		g.Logger.ErrorContext(ctx, "Apple grants were deleted without revocation", "grant_count", overdue.RowsAffected)
	}

	var grantIDs []string
	err := db.Model(&appleGrant{}).Where("encrypted_code IS NOT NULL OR revocation_requested_at IS NOT NULL").
		Order("random()").Pluck("id", &grantIDs).Error
	if err != nil {
		return fmt.Errorf("list pending Apple grants: %w", err)
	}
	for _, grantID := range grantIDs {
		if ctx.Err() != nil {
			break
		}
		err = errors.Join(err, g.processGrant(ctx, grantID))
	}
	return err
}
