package mail_test

import (
	"net"
	"net/netip"
	"net/textproto"
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/internal/config"
	"zanat/server/internal/mail"
)

var message = mail.Message{
	Recipients: []string{"moderator@zanat.example"},
	Subject:    "2 new reports",
	Text:       "plain content",
	HTML:       "<p>rich content</p>",
}

// startRelay serves one SMTP connection without TLS. The channel receives the message's data.
func startRelay(t *testing.T, security string) (config.SMTP, <-chan string) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	received := make(chan string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			serveCommands(textproto.NewConn(connection), received)
		}
	}()
	port := int(netip.MustParseAddrPort(listener.Addr().String()).Port())
	return config.SMTP{Host: "127.0.0.1", Port: port, Security: security, Sender: "reports@zanat.example"}, received
}

func serveCommands(connection *textproto.Conn, received chan<- string) {
	defer connection.Close()
	reply := "220 ready"
	for connection.PrintfLine("%s", reply) == nil {
		command, err := connection.ReadLine()
		reply = "250 accepted"
		switch {
		case err != nil:
			return
		case command == "QUIT":
			reply = "221 closing"
		case command == "DATA":
			_ = connection.PrintfLine("354 continue")
			data, _ := connection.ReadDotBytes()
			received <- string(data)
		}
	}
}

func TestRelayReceivesTextAndHTML(t *testing.T) {
	t.Parallel()
	settings, received := startRelay(t, "none")

	require.NoError(t, mail.NewSMTPMailer(settings).SendMail(t.Context(), message))

	actual := <-received
	for _, expected := range []string{settings.Sender, message.Recipients[0], message.Subject, message.Text, message.HTML} {
		require.Contains(t, actual, expected)
	}
}

func TestRelayWithoutEncryptionIsRefused(t *testing.T) {
	t.Parallel()
	settings, _ := startRelay(t, "starttls")

	err := mail.NewSMTPMailer(settings).SendMail(t.Context(), message)

	require.ErrorContains(t, err, "STARTTLS")
}
