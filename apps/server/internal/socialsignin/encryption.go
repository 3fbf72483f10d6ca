package socialsignin

import (
	"crypto/aes"
	"crypto/cipher"
	"fmt"
)

// secretCipher encrypts provider credentials with AES-256-GCM. A ciphertext is bound to its subject.
type secretCipher struct {
	aead cipher.AEAD
}

// mustCreateCipher panics unless key has an AES key size, which Config.DeriveKey guarantees.
func mustCreateCipher(key []byte) secretCipher {
	block, err := aes.NewCipher(key)
	if err != nil {
		panic(err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		panic(err)
	}
	return secretCipher{aead: aead}
}

func (c secretCipher) encryptSecret(secret, subject string) []byte {
	// NewGCMWithRandomNonce generates the nonce and requires an empty one.
	return c.aead.Seal(nil, nil, []byte(secret), []byte(subject))
}

func (c secretCipher) decryptSecret(ciphertext []byte, subject string) (string, error) {
	secret, err := c.aead.Open(nil, nil, ciphertext, []byte(subject))
	if err != nil {
		return "", fmt.Errorf("decrypt credential, possibly stored under another SECRET_KEY: %w", err)
	}
	return string(secret), nil
}
