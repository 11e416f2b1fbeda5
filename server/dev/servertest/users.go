package servertest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zanat/server/internal/api"
)

// Ids from the reference data.
const (
	CityTirana = 1
	CityDurres = 2
	CityVlore  = 3

	TradeRestaurant = 1
	TradeBarista    = 2
	TradeHotel      = 5
)

// User is a signed-in client.
type User struct {
	Client

	ID    uuid.UUID
	Phone string
}

// GeneratePhone returns a number that this server has not seen.
func (s *Server) GeneratePhone() string {
	return fmt.Sprintf("+35568%07d", s.userCount.Add(1))
}

// SignIn starts a new session for phone.
func (s *Server) SignIn(t testing.TB, phone string) User {
	t.Helper()
	client := s.Anonymous
	user, err := client.API.SignIn(t.Context(), phone, s.Sms.GetLastCode)
	require.NoError(t, err)
	return User{Client: client, ID: user.ID, Phone: phone}
}

// CreateUser returns a new user with no CV and no company.
func (s *Server) CreateUser(t testing.TB) User {
	t.Helper()
	return s.SignIn(t, s.GeneratePhone())
}

// CreateSeeker returns a new user with the CV of BuildProfile.
func (s *Server) CreateSeeker(t testing.TB) User {
	t.Helper()
	seeker := s.CreateUser(t)
	seeker.SaveProfile(t, BuildProfile())
	return seeker
}

// CreateEmployer returns a new user with the company of BuildCompany.
func (s *Server) CreateEmployer(t testing.TB) User {
	t.Helper()
	employer := s.CreateUser(t)
	employer.SaveCompany(t, BuildCompany())
	return employer
}

// BuildProfile returns the smallest complete CV.
func BuildProfile() api.SeekerProfile {
	return api.SeekerProfile{FullName: "Elira Hoxha", CityID: CityTirana}
}

// BuildCompany returns a hotel in Durres.
func BuildCompany() api.CompanyInput {
	return api.CompanyInput{Name: "Hotel Vala", TradeID: TradeHotel, CityID: CityDurres}
}

// SaveProfile replaces the user's CV.
func (u User) SaveProfile(t testing.TB, profile api.SeekerProfile) api.SeekerProfile {
	t.Helper()
	return Decode[api.SeekerProfile](t, u.Send(t, "PUT /me/profile", profile))
}

// SaveCompany replaces the user's company.
func (u User) SaveCompany(t testing.TB, company api.CompanyInput) api.Company {
	t.Helper()
	return Decode[api.Company](t, u.Send(t, "PUT /me/company", company))
}
