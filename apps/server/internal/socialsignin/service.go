// Package socialsignin exchanges an OpenID Connect ID token from Google or Apple for a bearer token.
package socialsignin

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/ratelimit"
	"spindrift/server/internal/user"
)

const nonceLifetime = 10 * time.Minute

// InvalidIDToken is not a 401, which would make the app discard its token.
var InvalidIDToken = apierror.DefineCode("invalid_id_token", http.StatusBadRequest)

type signInNonce struct {
	Nonce     string
	ExpiresAt time.Time
}

type socialIdentity struct {
	Issuer  string
	Subject string
	UserID  uuid.UUID
}

type service struct {
	*platform.Platform
	verifiers   map[ProviderName]*providerVerifier
	appleGrants *appleGrants
}

func (s *service) createNonce(ctx context.Context, network string) (string, error) {
	if err := s.countRequest(ctx, "sign-in-nonces-per-ip", network); err != nil {
		return "", err
	}
	row := signInNonce{Nonce: rand.Text(), ExpiresAt: s.Clock.Now().Add(nonceLifetime)}
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return "", fmt.Errorf("store nonce: %w", err)
	}
	return row.Nonce, nil
}

func (s *service) signIn(ctx context.Context, request SocialSignIn, network string) (auth.SignInResult, error) {
	verifier, isConfigured := s.verifiers[request.Provider]
	if !isConfigured {
		return auth.SignInResult{}, apierror.New(apierror.NotFound, "provider %s is not configured", request.Provider)
	}
	if err := s.countRequest(ctx, "id-tokens-per-ip", network); err != nil {
		return auth.SignInResult{}, err
	}
	verified, err := verifier.verifyToken(ctx, request.IDToken)
	if err != nil {
		s.Logger.WarnContext(ctx, "ID token was refused", "provider", request.Provider, "error", err)
		return auth.SignInResult{}, apierror.New(InvalidIDToken, "idToken could not be verified")
	}
	if err := s.consumeNonce(ctx, verified.nonce); err != nil {
		return auth.SignInResult{}, err
	}
	userID, err := s.findOrLinkUser(ctx, verified)
	if err != nil {
		return auth.SignInResult{}, err
	}
	if err := s.appleGrants.storeCode(ctx, userID, verified, request.AuthorizationCode); err != nil {
		s.Logger.WarnContext(ctx, "Apple authorization code was not stored", "error", err)
	}
	return s.Tokens.IssueToken(ctx, userID)
}

func (s *service) consumeNonce(ctx context.Context, nonce string) error {
	result := s.DB.WithContext(ctx).Delete(&signInNonce{}, "nonce = ? AND expires_at > ?", nonce, s.Clock.Now())
	if result.Error != nil {
		return fmt.Errorf("consume nonce: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.New(InvalidIDToken, "nonce of idToken is unknown, expired or already used")
	}
	return nil
}

// findOrLinkUser links a new identity to the user with its verified email, or to a new user.
func (s *service) findOrLinkUser(ctx context.Context, verified identity) (uuid.UUID, error) {
	row := socialIdentity{Issuer: verified.issuer, Subject: verified.subject}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// Without the lock, concurrent first sign-ins without an email would each create a user.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?), hashtext(?))", row.Issuer, row.Subject).Error; err != nil {
			return err
		}
		existing := tx.Where("issuer = ? AND subject = ?", row.Issuer, row.Subject).Find(&row)
		if existing.Error != nil || existing.RowsAffected > 0 {
			return existing.Error
		}
		// The upsert locks the user's row, so the account cannot be deleted before the link commits.
		if row.UserID, err = user.NewStore(tx, s.Clock).FindOrCreateUser(ctx, verified.email); err != nil {
			return err
		}
		if err := s.appleGrants.cancelRevocation(tx, verified); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("link identity: %w", err)
	}
	return row.UserID, nil
}

func (s *service) detachIdentities(tx *user.Tx) error {
	if err := s.appleGrants.requestRevocation(tx); err != nil {
		return err
	}
	if err := tx.WhereOwned().Delete(&socialIdentity{}).Error; err != nil {
		return fmt.Errorf("detach social identities: %w", err)
	}
	return nil
}

func (s *service) deleteExpiredNonces(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&signInNonce{}, "expires_at <= ?", s.Clock.Now()).Error
}

func (s *service) countRequest(ctx context.Context, ruleName, network string) error {
	rule := ratelimit.Rule{Name: ruleName, Limit: s.Config.SignInCodesPerIP, Window: time.Hour, FailsClosed: true}
	return s.Limiter.CountRequest(ctx, rule, network)
}
