package apiclient

import (
	"bytes"
	"context"
	"mime/multipart"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/api"
)

// BuildUploadBody returns the multipart body of POST /media.
func BuildUploadBody(id uuid.UUID, kind api.MediaKind, content []byte) RawBody {
	// Writes to a bytes.Buffer cannot fail.
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	lo.Must0(writer.WriteField("id", id.String()))
	lo.Must0(writer.WriteField("kind", string(kind)))
	filePart := lo.Must(writer.CreateFormFile("file", "upload.jpg"))
	lo.Must(filePart.Write(content))
	lo.Must0(writer.Close())
	return RawBody{ContentType: writer.FormDataContentType(), Content: body.Bytes()}
}

// UploadMedia uploads content under a new id and returns its key.
func (c Client) UploadMedia(ctx context.Context, kind api.MediaKind, content []byte) (string, error) {
	var uploaded api.Media
	err := c.Call(ctx, "POST /media", BuildUploadBody(uuid.New(), kind, content), &uploaded)
	return uploaded.Key, err
}
