package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"zanat/server/internal/api"
)

// The employer test login's company and jobs.
const (
	testCompanyName   = "Hotel Vala"
	receptionJobTitle = "Recepsionist/e për sezonin"
	kitchenJobTitle   = "Ndihmës kuzhinier"
	driverJobTitle    = "Shofer"
	draftJobTitle     = "Barist për pishinën"
)

type companyRecord struct {
	Company api.CompanyInput `json:"company"`
	Jobs    []jobRecord      `json:"jobs"`
}

type jobRecord struct {
	AgeHours int          `json:"age_hours"`
	Job      api.JobInput `json:"job"`
}

type seededJob struct {
	api.Job

	input    api.JobInput
	employer account
	ageHours int
}

func (s *seeder) createCompanies(ctx context.Context) {
	for index, record := range readCompanyRecords() {
		phone := fmt.Sprintf("+355690001%03d", index)
		if record.Company.Name == testCompanyName {
			phone = EmployerPhone
		}
		employer := s.createAccount(ctx, phone, api.RoleEmployer)
		s.call(ctx, employer, "PUT /me/company", record.Company, nil)
		for _, job := range record.Jobs {
			s.createJob(ctx, employer, job)
		}
	}
}

func (s *seeder) createJob(ctx context.Context, employer account, record jobRecord) {
	// The app picks a job's cover from its id, so a stable id keeps screenshots comparable.
	jobID := uuid.NewSHA1(uuid.NameSpaceOID, []byte(record.Job.Title))
	job := seededJob{input: record.Job, employer: employer, ageHours: record.AgeHours}
	s.setAge(record.AgeHours)
	s.call(ctx, employer, fmt.Sprintf("PUT /jobs/%s", jobID), record.Job, &job.Job)
	s.jobsByTitle[job.Title] = job
	if job.Title != draftJobTitle {
		s.call(ctx, employer, fmt.Sprintf("POST /jobs/%s/publish", jobID), nil, nil)
		s.jobs = append(s.jobs, job)
	}
}
