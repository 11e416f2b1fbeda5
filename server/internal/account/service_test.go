package account_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/internal/api"
)

func TestAccountHoldsBothRoles(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	expected := []api.Role{api.RoleSeeker, api.RoleEmployer}

	user.Send(t, "PATCH /me", api.UserUpdate{Roles: &expected}).RequireSuccess(t)

	require.Equal(t, expected, servertest.Decode[api.User](t, user.Send(t, "GET /me", nil)).Roles)
}

func TestUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	expected := servertest.Decode[api.User](t, user.Send(t, "PATCH /me", api.UserUpdate{
		Roles:                &[]api.Role{api.RoleSeeker},
		NotificationSettings: &api.NotificationSettings{Messages: true},
	}))
	expected.Locale = api.LocaleEn

	actual := servertest.Decode[api.User](t, user.Send(t, "PATCH /me", api.UserUpdate{Locale: new(api.LocaleEn)}))

	require.Equal(t, expected, actual)
}

func TestUnknownRoleIsRefused(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)

	user.Send(t, "PATCH /me", api.UserUpdate{Roles: &[]api.Role{"moderator"}}).RequireInvalidField(t, "roles[0]")
}
