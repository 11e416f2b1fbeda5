package media

import (
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"os"

	"github.com/google/uuid"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
)

const (
	// MaxFileBytes is the size limit of an uploaded file.
	MaxFileBytes  = 50 << 20
	maxFieldBytes = 64
)

type uploadForm struct {
	clientID uuid.UUID
	kind     api.MediaKind
	// fileBytes is nil until the file part is read.
	fileBytes *int64
}

// readUploadForm streams the file part to filePath. The parts may come in any order.
func readUploadForm(reader *multipart.Reader, filePath string) (uploadForm, error) {
	var form uploadForm
	for !form.exceedsSizeLimit() {
		part, err := reader.NextPart()
		// A wrapped io.EOF means that the body ended before its closing boundary.
		if errors.Is(err, io.EOF) && errors.Unwrap(err) == nil {
			break
		}
		if err == nil {
			err = form.readPart(part, filePath)
		}
		if err != nil {
			return uploadForm{}, classifyReadError(err)
		}
	}
	return form, form.checkFields()
}

func (f *uploadForm) readPart(part *multipart.Part, filePath string) error {
	if part.FormName() == "file" {
		byteCount, err := copyToFile(io.LimitReader(part, MaxFileBytes+1), filePath)
		f.fileBytes = &byteCount
		return err
	}
	value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes))
	if err != nil {
		return err
	}
	switch part.FormName() {
	case "kind":
		f.kind = api.MediaKind(value)
	case "id":
		if f.clientID, err = uuid.ParseBytes(value); err != nil {
			return apierror.NewInvalidField("id", "uuid")
		}
	}
	return nil
}

func (f *uploadForm) exceedsSizeLimit() bool {
	return f.fileBytes != nil && *f.fileBytes > MaxFileBytes
}

func (f *uploadForm) checkFields() error {
	switch {
	case f.exceedsSizeLimit() && f.kind == api.MediaKindPhoto:
		return apierror.New(api.ErrorCodeBodyTooLarge, "the photo exceeds %d bytes", MaxFileBytes)
	case f.exceedsSizeLimit():
		return newVideoTooLargeError()
	case f.clientID == uuid.Nil:
		return apierror.NewInvalidField("id", "required")
	case !f.kind.Valid():
		return apierror.NewInvalidField("kind", "enum")
	case f.fileBytes == nil:
		return apierror.NewInvalidField("file", "required")
	case *f.fileBytes == 0:
		return apierror.New(api.ErrorCodeFileEmpty, "the file has 0 bytes")
	default:
		return nil
	}
}

func copyToFile(source io.Reader, filePath string) (int64, error) {
	file, err := os.Create(filePath)
	if err != nil {
		return 0, err
	}
	byteCount, err := io.Copy(file, source)
	return byteCount, errors.Join(err, file.Close())
}

// classifyReadError blames the multipart syntax for any error that is not from the connection or the disk.
func classifyReadError(err error) error {
	var apiError *apierror.Error
	var diskError *fs.PathError
	if errors.As(err, &apiError) || errors.As(err, &diskError) {
		return err
	}
	return apierror.New(api.ErrorCodeMalformedRequest, "the multipart body is invalid: %v", err)
}
