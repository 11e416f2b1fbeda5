package servertest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"zanat/server/internal/api"
)

// PersonalDataFixture is a seeker and an employer who have used every feature with each other. A
// feature that stores personal data adds it here, which extends the erasure, access and log tests.
type PersonalDataFixture struct {
	ApplicationFixture

	Draft           api.Job
	Alert           api.Alert
	DeviceToken     uuid.UUID
	CvPhotoKey      string
	SeekerMessage   api.Message
	EmployerMessage api.Message
	Interview       api.Interview
	// SeekerValues and EmployerValues are the stored texts that account deletion must erase.
	SeekerValues   []string
	EmployerValues []string
}

// StartWithPersonalData starts a server and creates a PersonalDataFixture on it.
func StartWithPersonalData(t testing.TB) PersonalDataFixture {
	t.Helper()
	server := Start(t)
	f := PersonalDataFixture{DeviceToken: uuid.New()}
	f.Server, f.Employer, f.Seeker = server, server.CreateUser(t), server.CreateUser(t)
	f.Seeker.RegisterDevice(t, f.DeviceToken)
	f.Employer.RegisterDevice(t, uuid.New())
	f.createEmployerData(t)
	f.createSeekerData(t)

	f.SeekerMessage = f.Seeker.CreateChatMessage(t, f.Job.ID, f.Seeker.ID, "A është ende i lirë vendi?")
	f.EmployerMessage = f.Employer.CreateChatMessage(t, f.Job.ID, f.Seeker.ID, "Po, eja nesër për intervistë.")
	f.Seeker.ReportJob(t, f.Job.ID)
	f.Seeker.ReportMessage(t, f.EmployerMessage.ID)
	f.Employer.ReportMessage(t, f.SeekerMessage.ID)
	server.RunTasks(t)
	// This notification stays in the queue.
	f.Interview = f.Employer.ScheduleInterview(t, f.Application.ID, StartTime.AddDate(0, 0, 3))
	f.EmployerValues = append(f.EmployerValues, f.Interview.Location)
	return f
}

func (f *PersonalDataFixture) createEmployerData(t testing.TB) {
	t.Helper()
	company := BuildCompany()
	company.About, company.LogoKey = "Hotel familjar buzë detit.", new(f.Employer.UploadPhoto(t))
	f.Employer.SaveCompany(t, company)
	f.Job = f.Employer.PublishJob(t, api.JobInput{MediaKeys: []string{f.Employer.UploadPhoto(t)}})
	f.Draft = f.Employer.CreateDraft(t, BuildJob(api.JobInput{Title: "Roje plazhi"}))
	// A report keeps a copy of the text of f.Job, so the erased text is that of another job.
	otherJob := f.Employer.PublishJob(t, api.JobInput{
		Title:        "Kopshtar sezonal",
		Area:         "Rruga Taulantia",
		Description:  "Kujdesi për oborrin dhe palmat, nga prilli në tetor.",
		Requirements: "Dy vjet përvojë",
		Lat:          new(41.31234),
		Lng:          new(19.44321),
	})
	f.EmployerValues = []string{
		f.Employer.Phone, company.Name, company.About, *company.LogoKey, *f.Job.CoverKey, f.Draft.Title,
		otherJob.Title, otherJob.Area, otherJob.Description, otherJob.Requirements, fmt.Sprint(*otherJob.Lat),
	}
}

func (f *PersonalDataFixture) createSeekerData(t testing.TB) {
	t.Helper()
	f.CvPhotoKey = f.Seeker.UploadPhoto(t)
	experience := api.Experience{
		Title:      "Arkëtare",
		Employer:   "Market Ylli",
		StartMonth: types.Date{Time: StartTime.AddDate(-1, 0, 0)},
	}
	profile := BuildProfile()
	profile.PhotoKey, profile.Skills, profile.Experiences = &f.CvPhotoKey, []string{"Latte art"}, []api.Experience{experience}
	f.Seeker.SaveProfile(t, profile)
	f.Application = f.Seeker.ApplyToJob(t, f.Job.ID)
	f.Seeker.Send(t, fmt.Sprintf("PUT /me/saved-jobs/%s", f.Job.ID), nil).RequireSuccess(t)
	f.Alert = f.Seeker.CreateAlert(t, api.AlertInput{
		Query:    "floktare",
		RadiusKm: new(api.RadiusKm(5)),
		Lat:      new(41.32765),
		Lng:      new(19.81876),
	})
	f.SeekerValues = []string{
		f.Seeker.Phone, profile.FullName, profile.Skills[0], experience.Title, experience.Employer, f.CvPhotoKey,
		f.Application.Note, f.Alert.Query, fmt.Sprint(*f.Alert.Lat), f.DeviceToken.String(),
	}
}
