package media_test

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"zanat/server/dev/servertest"
	"zanat/server/dev/testmedia"
	"zanat/server/internal/api"
)

func TestPhotoVariantHasItsSize(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	testCases := map[string]struct {
		input    image.Point
		variant  api.MediaVariant
		expected image.Point
	}{
		"landscape":      {image.Pt(2000, 1000), api.MediaVariantFull, image.Pt(1600, 800)},
		"portrait":       {image.Pt(1000, 2000), api.MediaVariantFull, image.Pt(800, 1600)},
		"small":          {image.Pt(300, 200), api.MediaVariantFull, image.Pt(300, 200)},
		"card":           {image.Pt(900, 1200), api.MediaVariantCard, image.Pt(864, 360)},
		"square":         {image.Pt(640, 480), api.MediaVariantSquare, image.Pt(256, 256)},
		"small card":     {image.Pt(240, 240), api.MediaVariantCard, image.Pt(240, 100)},
		"one-pixel card": {image.Pt(1, 1), api.MediaVariantCard, image.Pt(1, 1)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			uploaded := user.UploadMedia(t, api.MediaKindPhoto, testmedia.BuildJPEG(testCase.input.X, testCase.input.Y))

			require.Equal(t, testCase.expected, downloadImage(t, user, uploaded.Key, testCase.variant).Bounds().Size())
		})
	}
}

func TestCardThumbnailIsAtMostFifthOfPhoto(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	artwork, err := testmedia.DecodeArtwork("construction-1")
	require.NoError(t, err)
	photo := testmedia.EncodeJPEG(imaging.Resize(artwork, 1600, 900, imaging.Lanczos))

	key := user.UploadMedia(t, api.MediaKindPhoto, photo).Key

	thumbnail := user.Send(t, "GET /media/"+key+"?variant=card", nil)
	thumbnail.RequireSuccess(t)
	require.LessOrEqual(t, len(thumbnail.Body), len(user.DownloadMedia(t, key).Body)/5)
}

func TestRotatedPhotoIsStoredUpright(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)

	uploaded := user.UploadMedia(t, api.MediaKindPhoto, testmedia.AddExif(testmedia.BuildJPEG(64, 48)))

	require.Equal(t, image.Pt(48, 64), downloadImage(t, user, uploaded.Key, api.MediaVariantFull).Bounds().Size())
}

func TestPhotoIsServedWithoutMetadata(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	uploaded := user.UploadMedia(t, api.MediaKindPhoto, testmedia.AddExif(testmedia.BuildJPEG(64, 48)))

	response := user.DownloadMedia(t, uploaded.Key)

	response.RequireSuccess(t)
	require.NotContains(t, string(response.Body), "Exif")
	require.NotContains(t, string(response.Body), testmedia.Position)
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	t.Parallel()
	user := servertest.Start(t).CreateUser(t)
	var logo bytes.Buffer
	require.NoError(t, png.Encode(&logo, image.NewNRGBA(image.Rect(0, 0, 16, 16))))

	uploaded := user.UploadMedia(t, api.MediaKindPhoto, logo.Bytes())

	actual := downloadImage(t, user, uploaded.Key, api.MediaVariantSquare).At(8, 8)
	require.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(actual))
}
