// Package mail sends email.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"io"
	"net"
	netmail "net/mail"
	"net/smtp"
	"strconv"
	"strings"
	"time"

	"gopkg.in/gomail.v2"

	"spindrift/server/internal/config"
)

const sendTimeout = 15 * time.Second

// Message is a plain-text email to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers messages.
type Sender interface {
	SendMessage(ctx context.Context, message Message) error
}

// SMTPSender delivers through a relay that supports STARTTLS.
type SMTPSender struct {
	settings config.SMTP
	from     *netmail.Address
	rootCAs  *x509.CertPool
}

// NewSMTPSender validates settings. A nil rootCAs selects the system's certificate authorities.
func NewSMTPSender(settings config.SMTP, rootCAs *x509.CertPool) (*SMTPSender, error) {
	if settings.Host == "" {
		return nil, errors.New("SMTP_HOST must be set")
	}
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an email address: %w", err)
	}
	return &SMTPSender{settings: settings, from: from, rootCAs: rootCAs}, nil
}

// SendMessage delivers message. Its error omits the recipient, so it can be logged.
func (s *SMTPSender) SendMessage(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	email := gomail.NewMessage()
	email.SetAddressHeader("From", s.from.Address, s.from.Name)
	email.SetHeader("To", message.To)
	email.SetHeader("Subject", message.Subject)
	email.SetBody("text/plain", message.Text)

	// gomail's own dialer has no I/O deadline and treats STARTTLS as optional.
	err := gomail.Send(gomail.SendFunc(func(_ string, _ []string, content io.WriterTo) error {
		return s.transmitMessage(ctx, message.To, content)
	}), email)
	if err != nil {
		return errors.New(strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}

func (s *SMTPSender) transmitMessage(ctx context.Context, recipient string, content io.WriterTo) error {
	address := net.JoinHostPort(s.settings.Host, strconv.Itoa(s.settings.Port))
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
	if err != nil {
		return err
	}
	// The caller always cancels ctx, so this closes the connection on success and on timeout.
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := smtp.NewClient(connection, s.settings.Host)
	if err != nil {
		return err
	}
	if err := client.StartTLS(&tls.Config{ServerName: s.settings.Host, RootCAs: s.rootCAs}); err != nil {
		return fmt.Errorf("STARTTLS: %w", err)
	}
	if s.settings.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.settings.Username, s.settings.Password, s.settings.Host)); err != nil {
			return fmt.Errorf("AUTH: %w", err)
		}
	}
	if err := client.Mail(s.from.Address); err != nil {
		return fmt.Errorf("MAIL: %w", err)
	}
	if err := client.Rcpt(recipient); err != nil {
		return fmt.Errorf("RCPT: %w", err)
	}
	writer, err := client.Data()
	if err != nil {
		return fmt.Errorf("DATA: %w", err)
	}
	if _, err := content.WriteTo(writer); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	_ = client.Quit() // The relay has already accepted the message.
	return nil
}
