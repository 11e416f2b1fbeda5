package media

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"image/png"
	"math"
	"os/exec"
	"slices"
	"strconv"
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
}

type probeResult struct {
	Streams []struct {
		CodecName string `json:"codec_name"`
		Width     int    `json:"width"`
		Height    int    `json:"height"`
	} `json:"streams"`
	Format struct {
		DurationS float64 `json:"duration,string"`
		ByteCount int64   `json:"size,string"`
	} `json:"format"`
}

// CheckVideoTools returns an error unless ffmpeg and ffprobe are installed.
func CheckVideoTools(settings config.Media) error {
	for _, toolPath := range []string{settings.FFmpegPath, settings.FFprobePath} {
		if _, err := exec.LookPath(toolPath); err != nil {
			return fmt.Errorf("video needs ffmpeg and ffprobe; install them, or set FFMPEG_PATH and FFPROBE_PATH: %w", err)
		}
	}
	return nil
}

func newVideoProcessor(settings config.Media) videoProcessor {
	return videoProcessor{settings: settings, slots: semaphore.NewWeighted(maxConcurrentVideos)}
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

// remuxVideo copies one video and one audio stream. It drops every tag, GPS included, and keeps the rotation.
func (p videoProcessor) remuxVideo(ctx context.Context, directory workDirectory) error {
	_, err := runTool(ctx, p.settings.FFmpegPath,
		"-xerror", "-protocol_whitelist", "file", "-f", "mov", "-i", directory.getInputPath(),
		"-map", "0:v:0", "-map", "0:a:0?", "-c", "copy", "-map_metadata", "-1", "-map_chapters", "-1",
		"-fs", strconv.Itoa(maxRemuxedBytes), "-movflags", "+faststart",
		"-f", "mp4", directory.getVariantPath(api.MediaVariantFull))
	return err
}

func (p videoProcessor) probeVideo(ctx context.Context, directory workDirectory) (probeResult, error) {
	output, err := runTool(ctx, p.settings.FFprobePath,
		"-select_streams", "v:0", "-show_entries", "stream=codec_name,width,height:format=duration,size",
		"-of", "json", "-f", "mov", directory.getVariantPath(api.MediaVariantFull))
	if err != nil {
		return probeResult{}, err
	}
	var probe probeResult
	err = json.Unmarshal(output, &probe)
	return probe, err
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

// writePoster takes the last keyframe at or before offsetS.
func (p videoProcessor) writePoster(ctx context.Context, directory workDirectory, offsetS float64) error {
	output, err := runTool(ctx, p.settings.FFmpegPath,
		"-threads", "1", "-max_pixels", strconv.Itoa(maxFramePixelCount),
		"-noaccurate_seek", "-ss", fmt.Sprintf("%.3f", offsetS),
		"-f", "mov", "-i", directory.getVariantPath(api.MediaVariantFull),
		"-vf", fmt.Sprintf("setpts=0,scale='min(%[1]d,iw)':'min(%[1]d,ih)':force_original_aspect_ratio=decrease", posterSidePx),
		"-frames:v", "1", "-c:v", "png", "-f", "image2pipe", "-")
	if err != nil {
		return err
	}
	frame, err := png.Decode(bytes.NewReader(output))
	if err != nil {
		return apierror.New(api.ErrorCodeFileDamaged, "the video has no decodable frame")
	}
	_, err = writeJPEG(directory.getVariantPath(api.MediaVariantPoster), frame, posterQuality)
	return errors.Join(err, writeSquareThumbnail(directory, frame))
}

// runTool returns the tool's standard output. A failure status refuses the file, whereas a timeout
// or a signal is the server's fault and lets the client retry.
func runTool(ctx context.Context, toolPath string, arguments ...string) ([]byte, error) {
	output, err := exec.CommandContext(ctx, toolPath, append([]string{"-loglevel", "error"}, arguments...)...).Output()
	var exitError *exec.ExitError
	switch {
	case err == nil:
		return output, nil
	case ctx.Err() == nil && errors.As(err, &exitError) && exitError.Exited():
		return nil, apierror.New(api.ErrorCodeFileDamaged, "the video cannot be read to its end")
	default:
		return nil, fmt.Errorf("run %s: %w", toolPath, errors.Join(err, ctx.Err()))
	}
}

func newVideoTooLargeError() error {
	return apierror.New(api.ErrorCodeVideoTooLarge, "the video exceeds %d bytes", MaxFileBytes)
}
