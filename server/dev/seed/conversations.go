package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/coder/websocket"

	"zanat/server/dev/apiclient"
	"zanat/server/internal/api"
)

type scriptedMessage struct {
	ageMinutes int
	senderRole api.Role
	body       string
}

// createConversations fills the inboxes of both test logins. A message is read once it is answered.
func (s *seeder) createConversations(ctx context.Context) {
	const seeker, employer, day = api.RoleSeeker, api.RoleEmployer, 24 * 60

	s.createConversation(ctx, s.seekers[0], "Kamarier/e", []scriptedMessage{
		{2*day + 300, seeker, "Përshëndetje! A është ende i lirë vendi?"},
		{2*day + 120, employer, "Sapo gjetëm një person për provë. Ju faleminderit për interesin."},
		{2*day + 100, seeker, "Në rregull, punë të mbarë!"},
	})
	s.createConversation(ctx, s.seekers[0], "Shitëse", []scriptedMessage{
		{day + 20, employer, "E pamë CV-në tuaj. Ju kthejmë përgjigje brenda javës."},
		{day, seeker, "Faleminderit, pres përgjigjen."},
	})
	s.createConversation(ctx, s.seekers[0], "Bariste, turni i parë", []scriptedMessage{
		{96, employer, "Përshëndetje Elira! Na pëlqeu përvoja juaj."},
		{95, employer, "A mund të vini për një provë nesër?"},
	})
	s.createConversation(ctx, s.seekers[0], receptionJobTitle, []scriptedMessage{
		{38, seeker, "Përshëndetje! A përfshihet fjetja për gjithë sezonin?"},
		{20, employer, "Po, dhomë për dy veta pranë hotelit."},
		{12, seeker, "Shumë mirë, faleminderit."},
		{9, employer, "Cila ditë ju përshtatet për intervistën?"},
	})
	s.createConversation(ctx, s.seekers[1], receptionJobTitle, []scriptedMessage{
		{day + 200, seeker, "Mirëdita! Kur fillon sezoni?"},
		{day + 150, employer, "Më 1 maj, me një javë trajnim të paguar."},
		{55, seeker, "Shkëlqyeshëm. A duhet të sjell ndonjë dokument?"},
	})
	s.createConversation(ctx, s.seekers[2], kitchenJobTitle, []scriptedMessage{
		{182, seeker, "Përshëndetje! Cili është orari i punës?"},
		{180, seeker, "A ka transport nga Kavaja?"},
	})
	s.createConversation(ctx, s.seekers[3], kitchenJobTitle, []scriptedMessage{
		{3*day + 45, seeker, "A kërkohet përvojë në kuzhinë?"},
		{3 * day, employer, "Jo, shefi ju mëson gjithçka në javën e parë."},
	})
}

func (s *seeder) createConversation(ctx context.Context, seeker seededSeeker, jobTitle string, messages []scriptedMessage) {
	job := s.jobsByTitle[jobTitle]
	sendersByRole := map[api.Role]account{api.RoleSeeker: seeker.account, api.RoleEmployer: job.employer}
	for _, message := range messages {
		if s.err == nil {
			s.clock.Set(time.Now().Add(-time.Duration(message.ageMinutes) * time.Minute))
			frame := apiclient.BuildMessageFrame(job.ID, seeker.userID, message.body)
			s.err = sendReply(ctx, sendersByRole[message.senderRole], frame)
		}
	}
}

// sendReply sends frame and marks the messages before it as read.
func sendReply(ctx context.Context, sender account, frame api.MessageSendFrame) error {
	socket, err := sender.client.OpenSocket(ctx)
	if err != nil {
		return err
	}
	defer socket.Connection.Close(websocket.StatusNormalClosure, "")

	reply, err := socket.ExchangeFrame(ctx, frame, "message:new")
	if reply.Type == "error" {
		return fmt.Errorf("send message %q: %s", frame.Body, reply.Problem.Detail)
	}
	if err != nil || reply.Conversation.UnreadCount == 0 {
		return err
	}
	_, err = socket.ExchangeFrame(ctx, api.MessageReadFrame{
		Type:           api.MessageReadFrameTypeMessageRead,
		ConversationID: reply.Conversation.ID,
		SequenceNumber: reply.Message.SequenceNumber,
	}, "message:read")
	return err
}
