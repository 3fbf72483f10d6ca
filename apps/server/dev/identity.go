package main

import (
	"github.com/gofiber/fiber/v3"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/clock"
	"spindrift/server/internal/socialsignin"
	"spindrift/server/test/fakes"
)

// identityProviders are the stand-ins for Apple and Google.
type identityProviders []*fakes.IdentityProvider

// startIdentityProviders starts providers that run until the process exits.
func startIdentityProviders() (identityProviders, error) {
	var providers identityProviders
	for _, name := range []socialsignin.ProviderName{socialsignin.Apple, socialsignin.Google} {
		provider, err := fakes.StartIdentityProvider(name, clock.System{})
		if err != nil {
			return nil, err
		}
		providers = append(providers, provider)
	}
	return providers, nil
}

func (providers identityProviders) listSettings() []socialsignin.Provider {
	var settings []socialsignin.Provider
	for _, provider := range providers {
		settings = append(settings, provider.Provider)
	}
	return settings
}

// serveIDToken handles POST /dev/id-tokens, which stands for the provider's consent screen.
func (providers identityProviders) serveIDToken(c fiber.Ctx) error {
	var request struct {
		Provider socialsignin.ProviderName `json:"provider"`
		Claims   map[string]any            `json:"claims"`
	}
	if err := c.Bind().JSON(&request); err != nil {
		return apierror.New(apierror.InvalidRequest, "%v", err)
	}
	for _, provider := range providers {
		if provider.Name == request.Provider {
			return sendAuthorization(c, provider, request.Claims)
		}
	}
	return apierror.New(apierror.NotFound, "provider %s has no stand-in", request.Provider)
}

func sendAuthorization(c fiber.Ctx, provider *fakes.IdentityProvider, claims map[string]any) error {
	idToken, err := provider.SignIDToken(claims)
	if err != nil {
		return err
	}
	authorization := fiber.Map{"idToken": idToken}
	if provider.AppleAPI != nil {
		subject, _ := claims["sub"].(string)
		authorization["authorizationCode"] = provider.AppleAPI.IssueCode(subject, provider.ClientIDs[0])
	}
	return c.JSON(authorization)
}
