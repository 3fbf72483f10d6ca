package mail_test

import (
	"context"
	"crypto/x509"
	"errors"
	"io"
	"net"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"spindrift/server/internal/config"
	"spindrift/server/internal/mail"
)

const rejectedRecipient = "unknown@spindrift.test"

var message = mail.Message{To: "maya@spindrift.test", Subject: "123456 is your code", Text: "Your code is 123456."}

// relaySession requires authentication and passes each message to received.
type relaySession struct {
	isAuthenticated bool
	received        chan string
}

func (*relaySession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (*relaySession) Reset()                   {}
func (*relaySession) Logout() error            { return nil }

func (s *relaySession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.isAuthenticated = username == "user" && password == "password"
		return nil
	}), nil
}

func (s *relaySession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*relaySession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == rejectedRecipient {
		return errors.New("no mailbox for " + recipient)
	}
	return nil
}

func (s *relaySession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.received <- string(content)
	return err
}

func listenOnLoopback(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func newSender(t *testing.T, listener net.Listener, rootCAs *x509.CertPool) *mail.SMTPSender {
	sender, err := mail.NewSMTPSender(config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port,
		Username: "user", Password: "password", From: "Spindrift <codes@spindrift.test>",
	}, rootCAs)
	require.NoError(t, err)
	return sender
}

// startRelay starts a local SMTP server and returns a sender that trusts its certificate.
func startRelay(t *testing.T, supportsTLS bool) (*mail.SMTPSender, chan string) {
	// httptest supplies a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())

	received := make(chan string, 1)
	relay := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &relaySession{received: received}, nil
	}))
	relay.AllowInsecureAuth = true
	if supportsTLS {
		relay.TLSConfig = certificateSource.TLS
	}
	listener := listenOnLoopback(t)
	go func() { _ = relay.Serve(listener) }()
	return newSender(t, listener, rootCAs), received
}

func TestMessageIsDeliveredOverAuthenticatedTLS(t *testing.T) {
	sender, received := startRelay(t, true)

	require.NoError(t, sender.SendMessage(t.Context(), message))

	actual := <-received
	for _, expected := range []string{`From: "Spindrift" <codes@spindrift.test>`, "To: " + message.To, "Subject: " + message.Subject, message.Text} {
		assert.Contains(t, actual, expected)
	}
}

func TestRelayWithoutTLSIsRefused(t *testing.T) {
	sender, _ := startRelay(t, false)

	assert.ErrorContains(t, sender.SendMessage(t.Context(), message), "STARTTLS")
}

func TestErrorOmitsTheRecipient(t *testing.T) {
	sender, _ := startRelay(t, true)

	err := sender.SendMessage(t.Context(), mail.Message{To: rejectedRecipient})

	assert.ErrorContains(t, err, "no mailbox for [recipient]")
}

func TestUnresponsiveRelayTimesOut(t *testing.T) {
	sender := newSender(t, listenOnLoopback(t), nil)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.Error(t, sender.SendMessage(ctx, message))
}

func TestMissingHostIsRefused(t *testing.T) {
	_, err := mail.NewSMTPSender(config.SMTP{From: "codes@spindrift.test"}, nil)

	assert.ErrorContains(t, err, "SMTP_HOST")
}
