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

// gallery is a set of photos that jobs of one employer share.
type gallery struct {
	jobs         []seededJob
	artworkNames []string
	keys         []string
}

// createMedia uploads everything concurrently, since encoding is the slowest part of the seed.
func (s *seeder) createMedia(ctx context.Context, settings config.Media) {
	s.setAge(0)
	receptionJob := s.jobsByTitle[receptionJobTitle]
	reception := &gallery{
		jobs:         []seededJob{receptionJob},
		artworkNames: []string{"hotel-1", "hotel-2", "hotel-3", "restaurant-1"},
	}
	kitchen := &gallery{jobs: []seededJob{s.jobsByTitle[kitchenJobTitle]}, artworkNames: []string{"restaurant-2"}}
	galleries := append(listTradeGalleries(s.jobs), reception, kitchen)

	var uploads errgroup.Group
	for _, gallery := range galleries {
		uploads.Go(func() error { return gallery.uploadPhotos(ctx) })
	}
	var videoKey string
	if media.CheckVideoTools(settings) == nil {
		uploads.Go(func() (err error) {
			videoKey, err = uploadVideo(ctx, receptionJob.employer, settings.FFmpegPath)
			return err
		})
	}
	if s.err = uploads.Wait(); s.err != nil {
		return
	}

	if videoKey != "" {
		reception.keys = append(reception.keys, videoKey)
	}
	for _, gallery := range galleries {
		s.attachGallery(ctx, gallery)
	}
	s.setCompanyCover(ctx, receptionJob.employer, reception.keys[1])
}

// listTradeGalleries selects one employer in each trade: the one whose job in it is newest.
func listTradeGalleries(allJobs []seededJob) []*gallery {
	var galleries []*gallery
	for tradeID, jobs := range lo.GroupBy(allJobs, func(job seededJob) int { return job.TradeID }) {
		newestJob := slices.MinFunc(jobs, func(left, right seededJob) int { return left.ageHours - right.ageHours })
		galleries = append(galleries, &gallery{
			jobs:         lo.Filter(jobs, func(job seededJob, _ int) bool { return job.EmployerID == newestJob.EmployerID }),
			artworkNames: testmedia.ListArtworkNames(tradeID),
		})
	}
	return galleries
}

func (g *gallery) uploadPhotos(ctx context.Context) error {
	for _, name := range g.artworkNames {
		artwork, err := testmedia.DecodeArtwork(name)
		if err != nil {
			return err
		}
		key, err := g.jobs[0].employer.client.UploadMedia(ctx, api.MediaKindPhoto, testmedia.EncodeJPEG(artwork))
		if err != nil {
			return err
		}
		g.keys = append(g.keys, key)
	}
	return nil
}

// uploadVideo uploads a 42 s pan across the hotel's pool.
func uploadVideo(ctx context.Context, owner account, ffmpegPath string) (string, error) {
	const panFilter = "scale=854:480,loop=-1:1,setpts=N/10/TB,crop=640:360:'107+107*sin(t/3)'"
	video, err := testmedia.EncodeVideo(ctx, ffmpegPath,
		"-framerate", "10", "-i", testmedia.GetArtworkPath("hotel-2"),
		"-vf", panFilter, "-frames:v", "420", "-preset", "ultrafast")
	if err != nil {
		return "", err
	}
	return owner.client.UploadMedia(ctx, api.MediaKindVideo, video)
}

func (s *seeder) attachGallery(ctx context.Context, gallery *gallery) {
	keys := gallery.keys
	for _, job := range gallery.jobs {
		job.input.MediaKeys = keys
		s.call(ctx, job.employer, fmt.Sprintf("PUT /jobs/%s", job.ID), job.input, nil)
		// The employer's next job gets another cover.
		keys = slices.Concat(keys[1:], keys[:1])
	}
}

func (s *seeder) setCompanyCover(ctx context.Context, employer account, key string) {
	var company api.CompanyInput
	s.call(ctx, employer, "GET /me/company", nil, &company)
	company.CoverKey = &key
	s.call(ctx, employer, "PUT /me/company", company, nil)
}
