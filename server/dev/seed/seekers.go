package seed

import (
	"context"
	"fmt"

	"zanat/server/internal/api"
)

type seededSeeker struct {
	account

	Profile api.SeekerProfile `json:"profile"`
	Note    string            `json:"note"`
}

func (s *seeder) createSeekers(ctx context.Context) {
	s.seekers = mustReadDataFile[[]seededSeeker]("data/seekers.json")
	for index := range s.seekers {
		phone := fmt.Sprintf("+355690002%03d", index)
		if index == 0 {
			phone = SeekerPhone
		}
		seeker := &s.seekers[index]
		seeker.account = s.createAccount(ctx, phone, api.RoleSeeker)
		s.call(ctx, seeker.account, "PUT /me/profile", seeker.Profile, nil)
	}
}

// createSavedJobs fills the seeker test login's saved list, including one job that has closed since.
func (s *seeder) createSavedJobs(ctx context.Context) {
	closedJob := s.jobsByTitle["Kamarier/e"]
	s.setAge(48)
	for _, title := range []string{closedJob.Title, "Asistente zyre", "Parukiere", "Bariste, turni i parë"} {
		s.call(ctx, s.seekers[0].account, fmt.Sprintf("PUT /me/saved-jobs/%s", s.jobsByTitle[title].ID), nil, nil)
	}
	s.setAge(1)
	s.call(ctx, closedJob.employer, fmt.Sprintf("POST /jobs/%s/close", closedJob.ID), nil, nil)
}
