package media

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"image/png"
	"os/exec"
	"strconv"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/config"
)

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

// remuxVideo copies one video and one audio stream. It drops every tag, GPS included, and keeps the rotation.
func (p videoProcessor) remuxVideo(ctx context.Context, directory workDirectory) error {
	_, err := p.runTool(ctx, p.settings.FFmpegPath,
		"-xerror", "-protocol_whitelist", "file", "-f", "mov", "-i", directory.getInputPath(),
		"-map", "0:v:0", "-map", "0:a:0?", "-c", "copy", "-map_metadata", "-1", "-map_chapters", "-1",
		"-fs", strconv.Itoa(maxRemuxedBytes), "-movflags", "+faststart",
		"-f", "mp4", directory.getVariantPath(api.MediaVariantFull))
	return err
}

func (p videoProcessor) probeVideo(ctx context.Context, directory workDirectory) (probeResult, error) {
	output, err := p.runTool(ctx, p.settings.FFprobePath,
		"-select_streams", "v:0", "-show_entries", "stream=codec_name,width,height:format=duration,size",
		"-of", "json", "-f", "mov", directory.getVariantPath(api.MediaVariantFull))
	if err != nil {
		return probeResult{}, err
	}
	var probe probeResult
	err = json.Unmarshal(output, &probe)
	return probe, err
}

// writePoster takes the last keyframe at or before offsetS.
func (p videoProcessor) writePoster(ctx context.Context, directory workDirectory, offsetS float64) error {
	output, err := p.runTool(ctx, p.settings.FFmpegPath,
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
