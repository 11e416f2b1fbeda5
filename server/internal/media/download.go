package media

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"time"

	"gocloud.dev/gcerrors"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/db"
	"zanat/server/internal/session"
)

// The files never change. The lifetime is short so that hiding a job reaches shared caches within
// minutes, and the ETag makes each revalidation a response without a body.
const (
	publicCacheControl    = "public, max-age=300"
	privateCacheControl   = "private, no-cache"
	moderatorCacheControl = "no-store"
)

// ServeMedia writes the upload with key, in the variant that the query names, if the caller may read it.
// It writes nothing when it returns an error.
func (s *Service) ServeMedia(writer http.ResponseWriter, request *http.Request, key string) error {
	objectName, err := resolveObjectName(request, key)
	if err != nil {
		return err
	}
	ctx := request.Context()
	access, err := s.database.GetUploadAccess(ctx, db.GetUploadAccessParams{Key: key, ViewerID: session.GetUserID(ctx)})
	switch {
	case err != nil:
		return fmt.Errorf("get upload access: %w", err)
	case access.IsPublic:
		return s.serveObject(writer, request, objectName, publicCacheControl)
	case access.HasPrivateAccess:
		return s.serveObject(writer, request, objectName, privateCacheControl)
	default:
		return apierror.ErrNotFound
	}
}

// ServeMediaToModerator is ServeMedia without the access check. The caller must have authenticated a moderator.
func (s *Service) ServeMediaToModerator(writer http.ResponseWriter, request *http.Request, key string) error {
	objectName, err := resolveObjectName(request, key)
	if err != nil {
		return err
	}
	exists, err := s.database.HasUpload(request.Context(), key)
	if err != nil {
		return fmt.Errorf("check upload: %w", err)
	}
	if !exists {
		return apierror.ErrNotFound
	}
	return s.serveObject(writer, request, objectName, moderatorCacheControl)
}

func resolveObjectName(request *http.Request, key string) (string, error) {
	variant := cmp.Or(api.MediaVariant(request.URL.Query().Get("variant")), api.MediaVariantFull)
	if !keyPattern.MatchString(key) || !slices.Contains(listVariants(key), variant) {
		return "", apierror.ErrNotFound
	}
	return getObjectName(key, variant), nil
}

func (s *Service) serveObject(writer http.ResponseWriter, request *http.Request, objectName, cacheControl string) error {
	reader, err := s.bucket.NewReader(request.Context(), objectName, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return apierror.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("open bucket object: %w", err)
	}
	defer reader.Close()
	writer.Header().Set("Content-Type", getContentType(objectName))
	writer.Header().Set("Cache-Control", cacheControl)
	writer.Header().Set("ETag", strconv.Quote(objectName))
	http.ServeContent(writer, request, "", time.Time{}, reader)
	return nil
}
