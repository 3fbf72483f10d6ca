package config

import (
	"crypto/hmac"
	"crypto/sha256"
)

// DeriveKey returns a 32-byte key from SecretKey. Each purpose gets an independent key.
func (c Config) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(c.SecretKey))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}
