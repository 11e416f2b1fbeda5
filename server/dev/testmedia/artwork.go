package testmedia

import (
	"fmt"
	"image"
	"os"
	"path/filepath"
	"runtime"

	"golang.org/x/image/webp"
)

const artworkCountPerTrade = 3

// artworkPrefixes is in the order of the trade ids.
var artworkPrefixes = []string{
	"restaurant", "cafe", "retail", "delivery", "hotel", "beauty", "construction", "warehouse", "call-centre", "office",
}

// ListArtworkNames returns the names of the app's covers for a trade, such as "hotel-1".
func ListArtworkNames(tradeID int) []string {
	names := make([]string, artworkCountPerTrade)
	for index := range names {
		names[index] = fmt.Sprintf("%s-%d", artworkPrefixes[tradeID-1], index+1)
	}
	return names
}

// GetArtworkPath returns the path of one of the app's covers, in the repository that this package was built from.
func GetArtworkPath(name string) string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "../../../mobile/assets/trades", name+".webp")
}

// DecodeArtwork returns the pixels of one of the app's covers.
func DecodeArtwork(name string) (image.Image, error) {
	file, err := os.Open(GetArtworkPath(name))
	if err != nil {
		return nil, err
	}
	defer file.Close()
	artwork, err := webp.Decode(file)
	// Lossy WebP has limited-range samples, which image.YCbCr would show as washed-out colours.
	if planes, isLossy := artwork.(*image.YCbCr); isLossy {
		expandRange(planes.Y, 16, 235)
		expandRange(planes.Cb, 16, 240)
		expandRange(planes.Cr, 16, 240)
	}
	return artwork, err
}

func expandRange(samples []uint8, minimum, maximum int) {
	span := maximum - minimum
	for index, sample := range samples {
		offset := min(max(int(sample)-minimum, 0), span)
		samples[index] = uint8((offset*255 + span/2) / span)
	}
}
