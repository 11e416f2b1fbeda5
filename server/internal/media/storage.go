package media

import (
	"context"
	"crypto/rand"
	"fmt"
	"os"
	"path"
	"path/filepath"
	"regexp"
	"strings"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"
	"gocloud.dev/gcerrors"

	"zanat/server/internal/api"
)

// A key ends in its file's extension, because iOS plays only a URL that ends in ".mp4".
const (
	photoExtension = ".jpg"
	videoExtension = ".mp4"
)

var (
	keyPattern = regexp.MustCompile(`^[a-z2-7]+\.(jpg|mp4)$`)

	extensionByKind        = map[api.MediaKind]string{api.MediaKindPhoto: photoExtension, api.MediaKindVideo: videoExtension}
	contentTypeByExtension = map[string]string{photoExtension: "image/jpeg", videoExtension: "video/mp4"}
	variantsByExtension    = map[string][]api.MediaVariant{
		photoExtension: {api.MediaVariantFull, api.MediaVariantCard, api.MediaVariantSquare},
		videoExtension: {api.MediaVariantFull, api.MediaVariantPoster, api.MediaVariantSquare},
	}
)

// OpenBucket opens a file:// or s3:// bucketURL. The caller must close the bucket.
func OpenBucket(ctx context.Context, bucketURL string) (*blob.Bucket, error) {
	var openers blob.URLMux
	openers.RegisterBucket(s3blob.Scheme, &s3blob.URLOpener{})
	openers.RegisterBucket(fileblob.Scheme, &fileblob.URLOpener{Options: fileblob.Options{
		CreateDir: true,
		// A rename from the system's temporary directory fails when the bucket is on another volume.
		NoTempDir: true,
		Metadata:  fileblob.MetadataDontWrite,
	}})
	bucket, err := openers.OpenBucket(ctx, bucketURL)
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_BUCKET_URL: %w", err)
	}
	return bucket, nil
}

// workDirectory is the temporary directory that holds one upload and its variants during processing.
type workDirectory string

func (d workDirectory) getInputPath() string {
	return filepath.Join(string(d), "input")
}

func (d workDirectory) getVariantPath(variant api.MediaVariant) string {
	return filepath.Join(string(d), string(variant))
}

func generateKey(kind api.MediaKind) string {
	return strings.ToLower(rand.Text()) + extensionByKind[kind]
}

func listVariants(key string) []api.MediaVariant {
	return variantsByExtension[path.Ext(key)]
}

// getObjectName starts the name with two characters of key, which keeps a file bucket's directories small.
func getObjectName(key string, variant api.MediaVariant) string {
	name := path.Join(key[:2], key)
	if variant == api.MediaVariantFull {
		return name
	}
	return name + "." + string(variant) + photoExtension
}

func getContentType(objectName string) string {
	return contentTypeByExtension[path.Ext(objectName)]
}

func (s *Service) writeFiles(ctx context.Context, key string, directory workDirectory) error {
	for _, variant := range listVariants(key) {
		if err := s.writeObject(ctx, getObjectName(key, variant), directory.getVariantPath(variant)); err != nil {
			return fmt.Errorf("write variant %s: %w", variant, err)
		}
	}
	return nil
}

func (s *Service) writeObject(ctx context.Context, objectName, sourcePath string) error {
	source, err := os.Open(sourcePath)
	if err != nil {
		return err
	}
	defer source.Close()
	// The S3 driver buffers one part in memory for each concurrent request.
	return s.bucket.Upload(
		ctx,
		objectName,
		source,
		&blob.WriterOptions{ContentType: getContentType(objectName), MaxConcurrency: 1},
	)
}

func (s *Service) deleteFiles(ctx context.Context, key string) error {
	for _, variant := range listVariants(key) {
		err := s.bucket.Delete(ctx, getObjectName(key, variant))
		if err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return fmt.Errorf("delete variant %s: %w", variant, err)
		}
	}
	return nil
}
