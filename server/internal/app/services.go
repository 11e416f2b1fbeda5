package app

import (
	"gocloud.dev/blob"

	"zanat/server/internal/account"
	"zanat/server/internal/alert"
	"zanat/server/internal/application"
	"zanat/server/internal/auth"
	"zanat/server/internal/chat"
	"zanat/server/internal/company"
	"zanat/server/internal/config"
	"zanat/server/internal/feed"
	"zanat/server/internal/job"
	"zanat/server/internal/media"
	"zanat/server/internal/moderation"
	"zanat/server/internal/notification"
	"zanat/server/internal/postgres"
	"zanat/server/internal/profile"
	"zanat/server/internal/search"
)

// An embedded field takes its type's name, so each Service needs an alias to be embedded.
type (
	accountService      = account.Service
	alertService        = alert.Service
	applicationService  = application.Service
	authService         = auth.Service
	chatService         = chat.Service
	companyService      = company.Service
	feedService         = feed.Service
	jobService          = job.Service
	mediaService        = media.Service
	moderationService   = moderation.Service
	notificationService = notification.Service
	profileService      = profile.Service
	searchService       = search.Service
)

// services implements api.StrictServerInterface through the methods of its embedded services.
type services struct {
	*accountService
	*alertService
	*applicationService
	*authService
	*chatService
	*companyService
	*feedService
	*jobService
	*mediaService
	*moderationService
	*notificationService
	*profileService
	*searchService
}

func newServices(database *postgres.Database, bucket *blob.Bucket, settings config.Server, dependencies Dependencies) services {
	clock := dependencies.Clock
	return services{
		accountService:      account.NewService(database, clock),
		alertService:        alert.NewService(database, clock),
		applicationService:  application.NewService(database, clock),
		authService:         auth.NewService(database, clock, settings, dependencies.SmsSender, dependencies.GenerateCode),
		chatService:         chat.NewService(database, clock),
		companyService:      company.NewService(database, clock),
		feedService:         feed.NewService(database, clock),
		jobService:          job.NewService(database, clock),
		mediaService:        media.NewService(database, clock, bucket, settings.Media),
		moderationService:   moderation.NewService(database, clock, dependencies.Mailer, settings.Website),
		notificationService: notification.NewService(database, clock, dependencies.NewPushGateway(database)),
		profileService:      profile.NewService(database, clock),
		searchService:       search.NewService(database, clock),
	}
}
