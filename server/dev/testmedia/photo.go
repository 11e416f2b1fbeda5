// Package testmedia provides the photos and videos that tests, the seed and the benchmark upload.
package testmedia

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"slices"

	"github.com/disintegration/imaging"
	"github.com/samber/lo"
)

// Position is the GPS position, in ISO 6709 form, that tagged files carry.
const Position = "+41.3275+019.8187/"

// BuildJPEG returns a blue photo.
func BuildJPEG(widthPx, heightPx int) []byte {
	return EncodeJPEG(imaging.New(widthPx, heightPx, color.NRGBA{R: 36, G: 86, B: 214, A: 255}))
}

// EncodeJPEG returns source at a camera's quality.
func EncodeJPEG(source image.Image) []byte {
	var output bytes.Buffer
	lo.Must0(jpeg.Encode(&output, source, &jpeg.Options{Quality: 92}))
	return output.Bytes()
}

// AddExif returns photo with an Exif segment that holds Position and a rotation of 90° clockwise.
func AddExif(photo []byte) []byte {
	const (
		tiffHeader       = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"
		orientationEntry = "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
		payload          = tiffHeader + "\x00\x01" + orientationEntry + "\x00\x00\x00\x00" + Position
	)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(photo[:2], segmentHeader, []byte(payload), photo[2:])
}

// BuildJPEGWithDeclaredSize returns a small photo whose header claims the given dimensions.
func BuildJPEGWithDeclaredSize(widthPx, heightPx uint16) []byte {
	photo := BuildJPEG(16, 16)
	_, frameHeader, _ := bytes.Cut(photo, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(frameHeader[3:], heightPx)
	binary.BigEndian.PutUint16(frameHeader[5:], widthPx)
	return photo
}
