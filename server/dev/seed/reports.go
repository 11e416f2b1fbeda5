package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
	"zanat/server/internal/moderation"
	"zanat/server/internal/postgres"
)

const scamEmployerPhone = "+355690003000"

type reportData struct {
	ScamCompany companyRecord  `json:"scam_company"`
	Reports     []reportRecord `json:"reports"`
}

type reportRecord struct {
	JobTitle string           `json:"job_title"`
	AgeHours int              `json:"age_hours"`
	Reason   api.ReportReason `json:"reason"`
	Note     *string          `json:"note"`
}

// createReports fills the console's queue. It adds one scam job, old enough to rank low in the feed.
func (s *seeder) createReports(ctx context.Context) {
	data := mustReadDataFile[reportData]("data/reports.json")
	employer := s.createAccount(ctx, scamEmployerPhone, api.RoleEmployer)
	s.call(ctx, employer, "PUT /me/company", data.ScamCompany.Company, nil)
	for _, job := range data.ScamCompany.Jobs {
		s.createJob(ctx, employer, job)
	}
	for index, record := range data.Reports {
		s.setAge(record.AgeHours)
		s.call(ctx, s.seekers[index+1].account, "POST /reports", api.ReportInput{
			ID:         uuid.New(),
			TargetKind: api.ReportTargetKindJob,
			TargetID:   s.jobsByTitle[record.JobTitle].ID,
			Reason:     record.Reason,
			Note:       record.Note,
		}, nil)
	}
	s.createReportedConversation(ctx, s.seekers[1], s.jobs[len(s.jobs)-1])
}

// createReportedConversation has seeker report a message from the employer of job, and block them.
func (s *seeder) createReportedConversation(ctx context.Context, seeker seededSeeker, job seededJob) {
	s.createConversation(ctx, seeker, job, []scriptedMessage{
		{260, api.RoleSeeker, "Përshëndetje, në cilin qytet është puna?"},
		{250, api.RoleEmployer, "Dërgo sot 30 000 lekë dhe foton e kartës, pastaj të tregojmë gjithçka."},
	})
	var conversation api.Conversation
	s.call(ctx, seeker.account, fmt.Sprintf("GET /jobs/%s/conversations/%s", job.ID, seeker.userID), nil, &conversation)
	s.call(ctx, seeker.account, "POST /reports", api.ReportInput{
		ID:         uuid.New(),
		TargetKind: api.ReportTargetKindMessage,
		TargetID:   lo.FromPtr(conversation.LastMessage).ID,
		Reason:     api.ReportReasonAsksForMoney,
	}, nil)
	s.call(ctx, seeker.account, fmt.Sprintf("PUT /me/blocks/%s", job.employer.userID), nil, nil)
}

// AddModerator gives the moderator test login access to the console of a migrated database.
func AddModerator(ctx context.Context, databaseURL string) error {
	database, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	return moderation.AddModerator(ctx, database.Queries, ModeratorPhone, "moderator@zanat.example")
}
