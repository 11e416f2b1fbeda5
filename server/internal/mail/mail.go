// Package mail sends transactional email through the operator's SMTP relay.
package mail

import (
	"context"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"zanat/server/internal/config"
)

var optionBySecurity = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Message is one email, with the same content as plain text and as HTML.
type Message struct {
	Recipients []string
	Subject    string
	Text       string
	HTML       string
}

// Mailer delivers email.
type Mailer interface {
	SendMail(ctx context.Context, message Message) error
}

// SMTPMailer is the production Mailer.
type SMTPMailer struct {
	settings config.SMTP
}

// NewSMTPMailer returns a Mailer that opens one connection for each message.
func NewSMTPMailer(settings config.SMTP) *SMTPMailer {
	return &SMTPMailer{settings: settings}
}

// SendMail implements Mailer.
func (m *SMTPMailer) SendMail(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg()
	if err := envelope.FromFormat("Zanat", m.settings.Sender); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := envelope.To(message.Recipients...); err != nil {
		return fmt.Errorf("set recipients: %w", err)
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)
	envelope.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	client, err := gomail.NewClient(m.settings.Host, m.listClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	return client.DialAndSendWithContext(ctx, envelope)
}

func (m *SMTPMailer) listClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(m.settings.Port), optionBySecurity[m.settings.Security]}
	if m.settings.Username == "" {
		return options
	}
	return append(options,
		gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
		gomail.WithUsername(m.settings.Username),
		gomail.WithPassword(m.settings.Password),
	)
}
