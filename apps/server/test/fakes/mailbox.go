// Package fakes holds the stand-ins that tests and the dev entry point share.
package fakes

import (
	"context"
	"regexp"
	"sync"

	"spindrift/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailbox is a mail.Sender that keeps the last sign-in code of each recipient.
type Mailbox struct {
	codeByRecipient sync.Map
}

// SendMessage stores the code in message.
func (m *Mailbox) SendMessage(_ context.Context, message mail.Message) error {
	m.codeByRecipient.Store(message.To, codePattern.FindString(message.Text))
	return nil
}

// GetCode returns the last code sent to email, or the empty string.
func (m *Mailbox) GetCode(email string) string {
	value, _ := m.codeByRecipient.Load(email)
	code, _ := value.(string)
	return code
}
