package media

import (
	"context"
	"image"
	"net"
	"os"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/testmedia"
	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/config"
)

// countConcurrentDecodes starts 6 photos of one size, and returns how many are being decoded once all wait.
func countConcurrentDecodes(t *testing.T, widthPx, heightPx uint16) (concurrentCount int) {
	t.Helper()
	directory := workDirectory(t.TempDir())
	require.NoError(t, os.WriteFile(directory.getInputPath(), testmedia.BuildJPEGWithDeclaredSize(widthPx, heightPx), 0o600))
	synctest.Test(t, func(t *testing.T) {
		var decodeCount atomic.Int64
		processor := newPhotoProcessor()
		processor.decodeImage = func(string, ...imaging.DecodeOption) (image.Image, error) {
			decodeCount.Add(1)
			<-t.Context().Done()
			return nil, t.Context().Err()
		}
		for range 6 {
			go func() { assert.Error(t, processor.createVariants(t.Context(), directory)) }()
		}
		synctest.Wait()
		concurrentCount = int(decodeCount.Load())
	})
	return concurrentCount
}

func TestAtMostFourPhotosAreDecodedAtOnce(t *testing.T) {
	t.Parallel()

	require.Equal(t, 4, countConcurrentDecodes(t, 64, 48))
}

func TestAtMostFiftyMegapixelsAreDecodedAtOnce(t *testing.T) {
	t.Parallel()

	require.Equal(t, 2, countConcurrentDecodes(t, 5000, 4000))
}

// hangingVideos is a set of uploads whose ffmpeg runs until it is stopped.
type hangingVideos struct {
	startCount atomic.Int64
	results    chan error
}

// startHangingVideos must be called inside synctest.Test, whose simulated time the timeouts follow.
func startHangingVideos(t *testing.T, videoCount int) *hangingVideos {
	t.Helper()
	existingPath, err := os.Executable()
	require.NoError(t, err)
	videos := &hangingVideos{results: make(chan error, videoCount)}
	processor := newVideoProcessor(config.Media{FFmpegPath: existingPath, FFprobePath: existingPath})
	processor.runTool = func(ctx context.Context, _ string, _ ...string) ([]byte, error) {
		videos.startCount.Add(1)
		<-ctx.Done()
		return nil, ctx.Err()
	}
	for range videoCount {
		go func() {
			_, err := processor.createVariants(t.Context(), "")
			videos.results <- err
		}()
	}
	return videos
}

func TestAtMostTwoVideosAreProcessedAtOnce(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		videos := startHangingVideos(t, 3)

		synctest.Wait()

		require.EqualValues(t, 2, videos.startCount.Load())
	})
}

func TestHangingFFmpegTimesOut(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		videos := startHangingVideos(t, 1)

		require.ErrorIs(t, <-videos.results, context.DeadlineExceeded)
	})
}

func TestWaitingVideoStartsAfterOthersTimeOut(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		videos := startHangingVideos(t, 3)

		require.Error(t, <-videos.results)
		require.Error(t, <-videos.results)
		synctest.Wait()

		require.EqualValues(t, 3, videos.startCount.Load())
		require.Empty(t, videos.results, "the wait must not count against the timeout")
	})
}

func TestStoppedFFmpegGivesRetryableError(t *testing.T) {
	t.Parallel()
	ffmpegPath := RequireFFmpeg(t)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	result := make(chan error, 1)
	go func() {
		defer listener.Close()
		_, err := runTool(ctx, ffmpegPath, "-i", "tcp://"+listener.Addr().String(), "-f", "null", "-")
		result <- err
	}()
	// ffmpeg connects, and then waits for input that never arrives.
	connection, err := listener.Accept()
	require.NoError(t, err)
	defer connection.Close()

	cancel()

	require.Equal(t, api.ErrorCodeServiceUnavailable, apierror.BuildProblem(<-result).Code)
}
