package testmedia

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
)

// EncodeVideo runs ffmpeg with arguments and returns its output as a MOV file.
func EncodeVideo(ctx context.Context, ffmpegPath string, arguments ...string) ([]byte, error) {
	directory, err := os.MkdirTemp("", "zanat-video-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)
	outputPath := filepath.Join(directory, "video.mov")

	arguments = slices.Concat([]string{"-loglevel", "error"}, arguments, []string{"-pix_fmt", "yuv420p", outputPath})
	if output, err := exec.CommandContext(ctx, ffmpegPath, arguments...).CombinedOutput(); err != nil {
		return nil, fmt.Errorf("run %s: %w: %s", ffmpegPath, err, output)
	}
	return os.ReadFile(outputPath)
}
