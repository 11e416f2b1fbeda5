package servertest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/apiclient"
	"zanat/server/internal/api"
)

// ChatUser is a connected user who addresses one conversation.
type ChatUser struct {
	User

	Socket   Socket
	JobID    uuid.UUID
	SeekerID uuid.UUID
}

// OpenChat opens a socket for the conversation of jobID and seekerID.
func (u User) OpenChat(t testing.TB, jobID, seekerID uuid.UUID) ChatUser {
	t.Helper()
	return ChatUser{User: u, Socket: u.OpenSocket(t), JobID: jobID, SeekerID: seekerID}
}

// CreateChatMessage sends one message, which must be accepted, on a socket of its own.
func (u User) CreateChatMessage(t testing.TB, jobID, seekerID uuid.UUID, body string) api.Message {
	t.Helper()
	return u.OpenChat(t, jobID, seekerID).SendMessage(t, body)
}

// TryMessage sends body under a new id, and returns the acknowledgement or the error event.
func (c ChatUser) TryMessage(t testing.TB, body string) apiclient.Event {
	t.Helper()
	return c.Socket.SendMessage(t, apiclient.BuildMessageFrame(c.JobID, c.SeekerID, body))
}

// SendMessage is TryMessage for a message that must be stored.
func (c ChatUser) SendMessage(t testing.TB, body string) api.Message {
	t.Helper()
	reply := c.TryMessage(t, body)
	require.Empty(t, reply.Problem)
	return reply.Message
}

// MarkRead reports that the user has read the conversation up to message.
func (c ChatUser) MarkRead(t testing.TB, message api.Message) {
	t.Helper()
	c.Socket.WriteFrame(t, api.MessageReadFrame{
		Type:           api.MessageReadFrameTypeMessageRead,
		ConversationID: message.ConversationID,
		SequenceNumber: message.SequenceNumber,
	})
}

// RequestConversation asks for the conversation.
func (c ChatUser) RequestConversation(t testing.TB) Response {
	t.Helper()
	return c.Send(t, fmt.Sprintf("GET /jobs/%s/conversations/%s", c.JobID, c.SeekerID), nil)
}

// GetConversation returns the conversation as this user sees it.
func (c ChatUser) GetConversation(t testing.TB) api.Conversation {
	t.Helper()
	return Decode[api.Conversation](t, c.RequestConversation(t))
}

// ListMessages returns the page that query selects, such as "before=51".
func (c ChatUser) ListMessages(t testing.TB, query string) []api.Message {
	t.Helper()
	route := fmt.Sprintf("GET /conversations/%s/messages?%s", c.GetConversation(t).ID, query)
	return Decode[api.MessageList](t, c.Send(t, route, nil)).Items
}

// ChatFixture is an open job whose employer and a seeker, who has not applied, are connected.
type ChatFixture struct {
	Server   *Server
	Job      api.Job
	Employer ChatUser
	Seeker   ChatUser
}

// StartWithChat starts a server and creates a ChatFixture on it.
func StartWithChat(t testing.TB) ChatFixture {
	t.Helper()
	server := Start(t)
	employer, seeker := server.CreateEmployer(t), server.CreateSeeker(t)
	job := employer.PublishJob(t, api.JobInput{})
	return ChatFixture{
		Server:   server,
		Job:      job,
		Employer: employer.OpenChat(t, job.ID, seeker.ID),
		Seeker:   seeker.OpenChat(t, job.ID, seeker.ID),
	}
}
