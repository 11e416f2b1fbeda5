package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"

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

	s.createDeletedUserConversation(ctx)
	s.createConversation(ctx, s.seekers[0], s.jobsByTitle["Shitëse"], []scriptedMessage{
		{day + 20, employer, "E pamë CV-në tuaj. Ju kthejmë përgjigje brenda javës."},
		{day, seeker, "Faleminderit, pres përgjigjen."},
	})
	s.createConversation(ctx, s.seekers[0], s.jobsByTitle["Bariste, turni i parë"], []scriptedMessage{
		{96, employer, "Përshëndetje Elira! Na pëlqeu përvoja juaj."},
		{95, employer, "A mund të vini për një provë nesër?"},
	})
	s.createConversation(ctx, s.seekers[0], s.jobsByTitle[receptionJobTitle], []scriptedMessage{
		{38, seeker, "Përshëndetje! A përfshihet fjetja për gjithë sezonin?"},
		{20, employer, "Po, dhomë për dy veta pranë hotelit."},
		{12, seeker, "Shumë mirë, faleminderit."},
	})
	s.createConversation(ctx, s.seekers[1], s.jobsByTitle[receptionJobTitle], []scriptedMessage{
		{day + 200, seeker, "Mirëdita! Kur fillon sezoni?"},
		{day + 150, employer, "Më 1 maj, me një javë trajnim të paguar."},
		{55, seeker, "Shkëlqyeshëm. A duhet të sjell ndonjë dokument?"},
	})
	s.createConversation(ctx, s.seekers[2], s.jobsByTitle[kitchenJobTitle], []scriptedMessage{
		{182, seeker, "Përshëndetje! Cili është orari i punës?"},
		{180, seeker, "A ka transport nga Kavaja?"},
	})
	s.createConversation(ctx, s.seekers[3], s.jobsByTitle[kitchenJobTitle], []scriptedMessage{
		{3*day + 45, seeker, "A kërkohet përvojë në kuzhinë?"},
		{3 * day, employer, "Jo, shefi ju mëson gjithçka në javën e parë."},
	})
}

func (s *seeder) createDeletedUserConversation(ctx context.Context) {
	const ageHours = 5 * 24
	job := seededJob{employer: s.createAccount(ctx, "+355690001999", api.RoleEmployer)}
	input := api.JobInput{Title: "Kamarier/e", Description: "Shërbim në sallë gjatë fundjavave dhe festave.", Negotiable: true}
	s.setAge(ageHours + 24)
	s.call(ctx, job.employer, "PUT /me/company", api.CompanyInput{Name: "Bar Liqeni", TradeID: 1, CityID: 1}, nil)
	s.call(ctx, job.employer, fmt.Sprintf("PUT /jobs/%s", uuid.New()), input, &job.Job)
	s.call(ctx, job.employer, fmt.Sprintf("POST /jobs/%s/publish", job.ID), nil, nil)
	s.createConversation(ctx, s.seekers[0], job, []scriptedMessage{
		{(ageHours + 2) * 60, api.RoleSeeker, "Përshëndetje! A është ende i lirë vendi?"},
		{ageHours * 60, api.RoleEmployer, "Vendi u plotësua, ju faleminderit."},
		{ageHours*60 - 10, api.RoleSeeker, "Në rregull, punë të mbarë!"},
	})
	s.call(ctx, job.employer, fmt.Sprintf("POST /jobs/%s/close", job.ID), nil, nil)
	s.call(ctx, job.employer, "DELETE /me", nil, nil)
}

func (s *seeder) createConversation(ctx context.Context, seeker seededSeeker, job seededJob, messages []scriptedMessage) {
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
