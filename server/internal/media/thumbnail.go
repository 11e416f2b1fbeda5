package media

import (
	"image"

	"github.com/disintegration/imaging"

	"zanat/server/internal/api"
)

const (
	squareQuality   = 78
	maxCardQuality  = 70
	minCardQuality  = 40
	cardQualityStep = 6
	// minPhotoToCardRatio is how many times fewer bytes a card thumbnail has than its 1600 px photo.
	minPhotoToCardRatio = 5
)

// A thumbnail is cropped to the shape that the app shows, so none of its bytes are wasted.
var (
	cardSize   = image.Pt(864, 360)
	squareSize = image.Pt(256, 256)
)

// writeCardThumbnail saves bytes by lowering the quality, which shows less than a lower resolution does.
func writeCardThumbnail(directory workDirectory, photo image.Image, photoBytes int) error {
	thumbnail := cropToFill(photo, cardSize)
	isSmallPhoto := max(photo.Bounds().Dx(), photo.Bounds().Dy()) < fullSidePx
	for quality := maxCardQuality; quality >= minCardQuality; quality -= cardQualityStep {
		thumbnailBytes, err := writeJPEG(directory.getVariantPath(api.MediaVariantCard), thumbnail, quality)
		if err != nil || isSmallPhoto || thumbnailBytes*minPhotoToCardRatio <= photoBytes {
			return err
		}
	}
	return nil
}

func writeSquareThumbnail(directory workDirectory, source image.Image) error {
	_, err := writeJPEG(directory.getVariantPath(api.MediaVariantSquare), cropToFill(source, squareSize), squareQuality)
	return err
}

// cropToFill crops the centre of source to the aspect ratio of size, and scales it only downward.
func cropToFill(source image.Image, size image.Point) image.Image {
	sourceSize := source.Bounds().Size()
	cropWidth := min(sourceSize.X, sourceSize.Y*size.X/size.Y)
	cropHeight := max(1, min(sourceSize.Y, sourceSize.X*size.Y/size.X))
	cropped := imaging.CropCenter(source, cropWidth, cropHeight)
	if cropWidth <= size.X {
		return cropped
	}
	return imaging.Resize(cropped, size.X, size.Y, imaging.CatmullRom)
}
