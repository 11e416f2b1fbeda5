package media

import (
	"context"
	"math"
	"slices"
	"time"

	"golang.org/x/sync/semaphore"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/config"
)

const (
	// A clip that a phone recorded with a limit of 60 s can measure slightly more.
	maxVideoDurationS   = 60.5
	maxFramePixelCount  = 4096 * 4096
	maxConcurrentVideos = 2
	videoTimeout        = time.Minute
	// A sample table can list the same bytes many times, so remuxing can multiply a file's size.
	maxRemuxedBytes = MaxFileBytes + 1<<20

	posterSidePx  = 960
	posterQuality = 70
	// The first frame of a recording is often dark or blurred.
	posterOffsetS = 1.0
)

// Both Android and iOS play these. The server never transcodes.
var acceptedCodecs = []string{"h264", "hevc"}

type videoProcessor struct {
	settings config.Media
	slots    *semaphore.Weighted
	runTool  func(ctx context.Context, toolPath string, arguments ...string) ([]byte, error)
}

func newVideoProcessor(settings config.Media) videoProcessor {
	return videoProcessor{settings: settings, slots: semaphore.NewWeighted(maxConcurrentVideos), runTool: runTool}
}

// createVariants probes the remuxed file and not the input, whose header can claim any duration.
func (p videoProcessor) createVariants(ctx context.Context, directory workDirectory) (durationS int, err error) {
	if CheckVideoTools(p.settings) != nil {
		return 0, apierror.New(api.ErrorCodeVideoUnavailable, "ffmpeg is not installed on the server")
	}
	if err := p.slots.Acquire(ctx, 1); err != nil {
		return 0, err
	}
	defer p.slots.Release(1)
	ctx, cancel := context.WithTimeout(ctx, videoTimeout)
	defer cancel()

	if err := p.remuxVideo(ctx, directory); err != nil {
		return 0, err
	}
	probe, err := p.probeVideo(ctx, directory)
	if err != nil {
		return 0, err
	}
	if err := checkVideo(probe); err != nil {
		return 0, err
	}
	err = p.writePoster(ctx, directory, min(posterOffsetS, probe.Format.DurationS/2))
	return max(1, int(math.RoundToEven(probe.Format.DurationS))), err
}

func checkVideo(probe probeResult) error {
	if len(probe.Streams) == 0 {
		return apierror.New(api.ErrorCodeFileDamaged, "the file has no video frames")
	}
	stream := probe.Streams[0]
	switch {
	case probe.Format.DurationS > maxVideoDurationS:
		return apierror.New(api.ErrorCodeVideoTooLong, "the video lasts %.1f s, more than %.1f s",
			probe.Format.DurationS, maxVideoDurationS)
	case probe.Format.ByteCount >= maxRemuxedBytes:
		return newVideoTooLargeError()
	case !slices.Contains(acceptedCodecs, stream.CodecName):
		return apierror.New(api.ErrorCodeFileUnsupported, "the codec is %s, not one of %v", stream.CodecName, acceptedCodecs)
	case stream.Width*stream.Height > maxFramePixelCount:
		return apierror.New(api.ErrorCodeFileUnsupported, "a frame has more than %d pixels", maxFramePixelCount)
	default:
		return nil
	}
}

func newVideoTooLargeError() error {
	return apierror.New(api.ErrorCodeVideoTooLarge, "the video exceeds %d bytes", MaxFileBytes)
}
