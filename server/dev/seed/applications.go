package seed

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"zanat/server/internal/api"
)

const replyDelayHours = 6

func (s *seeder) createApplications(ctx context.Context) {
	s.createTestSeekerApplications(ctx)

	const applied, shortlisted, interview, hired, rejected = api.StageApplied, api.StageShortlisted,
		api.StageInterview, api.StageHired, api.StageRejected
	stagesByTitle := map[string][]api.Stage{
		receptionJobTitle: {
			hired,
			rejected,
			interview,
			shortlisted,
			shortlisted,
			shortlisted,
			applied,
			applied,
			applied,
			applied,
			applied,
		},
		kitchenJobTitle: {rejected, interview, shortlisted, shortlisted, applied, applied},
		driverJobTitle:  {rejected, rejected, hired},

		// These replies give the company of the first feed card its reply badge.
		"Kamarier për verandën": {rejected, interview, shortlisted, shortlisted},
	}
	for index, job := range s.jobs {
		stages, hasListedStages := stagesByTitle[job.Title]
		// Runs of 5 adjacent jobs mostly share a company, which then has enough replies for statistics.
		if !hasListedStages && index/5%3 == 0 && job.ageHours > 4*replyDelayHours {
			stages = []api.Stage{rejected, interview, shortlisted}
		}
		s.createApplicants(ctx, job, stages)
	}
}

func (s *seeder) createTestSeekerApplications(ctx context.Context) {
	seeker := s.seekers[0]
	s.createApplication(ctx, seeker, s.jobsByTitle[receptionJobTitle], api.StageInterview, 8)
	seeker.Note = ""
	s.createApplication(ctx, seeker, s.jobsByTitle["Bariste, turni i parë"], api.StageShortlisted, 30)
	s.createApplication(ctx, seeker, s.jobsByTitle["Operatore në italisht"], api.StageRejected, 250)

	// This view gives the two desired trades equal weight, so the feed alternates between them.
	s.setAge(1)
	s.call(ctx, seeker.account, fmt.Sprintf("POST /jobs/%s/views", s.jobsByTitle["Recepsionist nate"].ID), nil, nil)

	shopJob := s.jobsByTitle["Shitëse"]
	applicationID := s.createApplication(ctx, seeker, shopJob, api.StageApplied, 70)
	s.setAge(24)
	s.call(ctx, shopJob.employer, fmt.Sprintf("POST /applications/%s/views", applicationID), nil, nil)
}

// createApplicants gives job one applicant for each of stages, oldest first. Those still at the
// applied stage arrived today.
func (s *seeder) createApplicants(ctx context.Context, job seededJob, stages []api.Stage) {
	var applicants, otherSeekers []seededSeeker
	for _, seeker := range s.seekers[1:] {
		if slices.Contains(seeker.Profile.DesiredTrades, job.TradeID) {
			applicants = append(applicants, seeker)
		} else {
			seeker.Note = ""
			otherSeekers = append(otherSeekers, seeker)
		}
	}
	applicants = append(applicants, otherSeekers...)
	for index, stage := range stages {
		remainingCount := len(stages) - index
		ageHours := job.ageHours * remainingCount / (len(stages) + 1)
		if stage == api.StageApplied {
			ageHours = 2 * remainingCount
		}
		s.createApplication(ctx, applicants[index], job, stage, ageHours)
	}
}

func (s *seeder) createApplication(
	ctx context.Context,
	seeker seededSeeker,
	job seededJob,
	stage api.Stage,
	ageHours int,
) uuid.UUID {
	input := api.ApplicationInput{ID: getApplicationID(job, seeker), Note: seeker.Note}
	s.setAge(ageHours)
	s.call(ctx, seeker.account, fmt.Sprintf("POST /jobs/%s/views", job.ID), nil, nil)
	s.call(ctx, seeker.account, fmt.Sprintf("POST /jobs/%s/applications", job.ID), input, nil)
	if stage != api.StageApplied {
		s.setAge(ageHours - replyDelayHours)
		s.call(ctx, job.employer, fmt.Sprintf("POST /applications/%s/views", input.ID), nil, nil)
		s.call(ctx, job.employer, fmt.Sprintf("PUT /applications/%s/stage", input.ID), api.StageChange{Stage: stage}, nil)
	}
	return input.ID
}

func getApplicationID(job seededJob, seeker seededSeeker) uuid.UUID {
	return uuid.NewSHA1(job.ID, seeker.userID[:])
}
