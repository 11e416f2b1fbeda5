package seed

import (
	"context"
	"fmt"
	"slices"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"zanat/server/dev/testmedia"
	"zanat/server/internal/api"
	"zanat/server/internal/config"
	"zanat/server/internal/media"
)

// createGalleries gives photos to one employer in each trade: the one whose job in it is newest.
func (s *seeder) createGalleries(ctx context.Context) {
	s.setAge(0)
	for tradeID, jobs := range lo.GroupBy(s.jobs, func(job seededJob) int { return job.TradeID }) {
		employer := slices.MinFunc(jobs, func(left, right seededJob) int { return left.ageHours - right.ageHours }).employer
		keys := s.uploadArtwork(ctx, employer, testmedia.ListArtworkNames(tradeID)...)
		for _, job := range jobs {
			if job.employer.userID == employer.userID {
				s.attachMedia(ctx, job, keys)
				// The employer's next job gets another cover.
				keys = slices.Concat(keys[1:], keys[:1])
			}
		}
	}
}

func (s *seeder) createTestCompanyMedia(ctx context.Context, settings config.Media) {
	receptionJob := s.jobsByTitle[receptionJobTitle]
	employer := receptionJob.employer
	keys := s.uploadArtwork(ctx, employer, "hotel-1", "hotel-2", "hotel-3", "restaurant-1")
	if media.CheckVideoTools(settings) == nil {
		keys = append(keys, s.uploadVideo(ctx, employer, "hotel-2", settings.FFmpegPath))
	}
	s.attachMedia(ctx, receptionJob, keys)
	s.attachMedia(ctx, s.jobsByTitle[kitchenJobTitle], s.uploadArtwork(ctx, employer, "restaurant-2"))

	var company api.CompanyInput
	s.call(ctx, employer, "GET /me/company", nil, &company)
	company.CoverKey = &keys[1]
	s.call(ctx, employer, "PUT /me/company", company, nil)
}

func (s *seeder) attachMedia(ctx context.Context, job seededJob, keys []string) {
	job.input.MediaKeys = keys
	s.call(ctx, job.employer, fmt.Sprintf("PUT /jobs/%s", job.ID), job.input, nil)
}

func (s *seeder) uploadArtwork(ctx context.Context, owner account, names ...string) []string {
	keys := make([]string, len(names))
	if s.err != nil {
		return keys
	}
	var group errgroup.Group
	for index, name := range names {
		group.Go(func() error {
			artwork, err := testmedia.DecodeArtwork(name)
			if err != nil {
				return err
			}
			keys[index], err = owner.client.UploadMedia(ctx, api.MediaKindPhoto, testmedia.EncodeJPEG(artwork))
			return err
		})
	}
	s.err = group.Wait()
	return keys
}

// uploadVideo uploads a 42 s pan across the artwork with artworkName.
func (s *seeder) uploadVideo(ctx context.Context, owner account, artworkName, ffmpegPath string) (key string) {
	if s.err != nil {
		return ""
	}
	var video []byte
	video, s.err = testmedia.EncodeVideo(ctx, ffmpegPath,
		"-framerate", "10", "-i", testmedia.GetArtworkPath(artworkName),
		"-vf", "scale=854:480,loop=-1:1,setpts=N/10/TB,crop=640:360:'107+107*sin(t/3)'", "-frames:v", "420", "-preset", "ultrafast")
	if s.err == nil {
		key, s.err = owner.client.UploadMedia(ctx, api.MediaKindVideo, video)
	}
	return key
}
