package media

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"os"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
)

const (
	maxInputPixelCount = 50_000_000
	// Resampling allocates memory in proportion to the length of a side, however few pixels the image has.
	maxInputSidePx      = 20_000
	maxConcurrentPhotos = 4

	fullSidePx  = 1600
	fullQuality = 86
)

type photoProcessor struct {
	// pixelBudget bounds the decoded pixels in memory across all requests.
	pixelBudget *semaphore.Weighted
	decodeImage func(filePath string, options ...imaging.DecodeOption) (image.Image, error)
}

func newPhotoProcessor() photoProcessor {
	return photoProcessor{pixelBudget: semaphore.NewWeighted(maxInputPixelCount), decodeImage: imaging.Open}
}

// createVariants re-encodes the input upright. The JPEG encoder writes no metadata.
func (p photoProcessor) createVariants(ctx context.Context, directory workDirectory) error {
	pixelCount, err := readPixelCount(directory.getInputPath())
	if err != nil {
		return err
	}
	reservedPixelCount := max(pixelCount, maxInputPixelCount/maxConcurrentPhotos)
	if err := p.pixelBudget.Acquire(ctx, reservedPixelCount); err != nil {
		return err
	}
	defer p.pixelBudget.Release(reservedPixelCount)

	input, err := p.decodeImage(directory.getInputPath(), imaging.AutoOrientation(true))
	if err != nil {
		return apierror.New(api.ErrorCodeFileDamaged, "the image cannot be decoded: %v", err)
	}
	photo := imaging.Fit(input, fullSidePx, fullSidePx, imaging.CatmullRom)
	photoBytes, err := writeJPEG(directory.getVariantPath(api.MediaVariantFull), photo, fullQuality)
	if err != nil {
		return err
	}
	return errors.Join(writeCardThumbnail(directory, photo, photoBytes), writeSquareThumbnail(directory, photo))
}

// readPixelCount reads only the image's header, and refuses dimensions above the limits.
func readPixelCount(filePath string) (int64, error) {
	file, err := os.Open(filePath)
	if err != nil {
		return 0, err
	}
	defer file.Close()
	header, _, err := image.DecodeConfig(file)
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return 0, apierror.New(api.ErrorCodeFileDamaged, "the image header is invalid")
	}
	if pixelCount > maxInputPixelCount || max(header.Width, header.Height) > maxInputSidePx {
		return 0, apierror.New(api.ErrorCodePhotoTooLarge, "the image is %dx%d; the limits are %d pixels and %d a side",
			header.Width, header.Height, maxInputPixelCount, maxInputSidePx)
	}
	return pixelCount, nil
}

// writeJPEG draws source on white, since JPEG would turn a logo's transparent pixels black.
func writeJPEG(filePath string, source image.Image, quality int) (byteCount int, err error) {
	canvas := image.NewRGBA(source.Bounds())
	draw.Draw(canvas, canvas.Rect, image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Rect, source, canvas.Rect.Min, draw.Over)

	var output bytes.Buffer
	if err := jpeg.Encode(&output, canvas, &jpeg.Options{Quality: quality}); err != nil {
		return 0, err
	}
	return output.Len(), os.WriteFile(filePath, output.Bytes(), 0o600)
}
