package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
)

// createInterviews invites the reception job's applicants at the interview stage. The seeker test
// login has not answered yet, and the other applicant has confirmed.
func (s *seeder) createInterviews(ctx context.Context) {
	job := s.jobsByTitle[receptionJobTitle]
	var page api.ApplicantPage
	s.call(ctx, job.employer, fmt.Sprintf("GET /jobs/%s/applications?status=interview", job.ID), nil, &page)

	s.clock.Set(time.Now().Add(-5 * time.Minute))
	for _, seeker := range s.seekers[1:] {
		if slices.ContainsFunc(page.Items, func(item api.Application) bool { return item.SeekerID == seeker.userID }) {
			interviewID := s.scheduleInterview(ctx, job, seeker, getInterviewTime(12, 0))
			answer := api.InterviewAnswerInput{Answer: api.InterviewAnswerConfirmed}
			s.call(ctx, seeker.account, fmt.Sprintf("PUT /interviews/%s/answer", interviewID), answer, nil)
		}
	}
	s.scheduleInterview(ctx, job, s.seekers[0], getInterviewTime(10, 30))
}

func (s *seeder) scheduleInterview(ctx context.Context, job seededJob, seeker seededSeeker, startsAt time.Time) uuid.UUID {
	input := api.InterviewInput{StartsAt: startsAt, Location: "Te recepsioni, Plazh, Durrës"}
	var application api.Application
	s.call(ctx, job.employer, fmt.Sprintf("PUT /applications/%s/interview", getApplicationID(job, seeker)), input, &application)
	if s.err != nil {
		return uuid.Nil
	}
	return application.Interview.ID
}

// getInterviewTime returns hour and minute in Albania, three days from today.
func getInterviewTime(hour, minute int) time.Time {
	year, month, day := time.Now().In(clock.AlbaniaZone).Date()
	return time.Date(year, month, day+3, hour, minute, 0, 0, clock.AlbaniaZone)
}
