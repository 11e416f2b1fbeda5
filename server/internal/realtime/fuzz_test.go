package realtime

import (
	"context"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server"
	"zanat/server/internal/api"
)

// recordingChat keeps the frames that pass the decoder.
type recordingChat struct {
	Chat

	frames []any
}

func (c *recordingChat) SendMessage(_ context.Context, frame api.MessageSendFrame) (api.Message, error) {
	c.frames = append(c.frames, frame)
	return api.Message{}, nil
}

func (c *recordingChat) MarkMessagesRead(_ context.Context, frame api.MessageReadFrame) error {
	c.frames = append(c.frames, frame)
	return nil
}

// FuzzDecodeFrame checks that a frame is refused as the client's error, or else matches openapi.yaml.
func FuzzDecodeFrame(f *testing.F) {
	const id = `"0b6f4f0e-5d0c-4a53-9f6b-0d1f6f1d2c3a"`
	f.Add([]byte(`{"type":"message:send","id":` + id + `,"job_id":` + id + `,"seeker_id":` + id + `,"body":" Tung\ud83d "}`))
	f.Add([]byte(`{"type":"message:read","conversation_id":` + id + `,"sequence_number":1}`))
	f.Add([]byte(`{"type":"ping","id":null}`))
	f.Add([]byte(`[{"type":1}`))
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	require.NoError(f, err)

	f.Fuzz(func(t *testing.T, content []byte) {
		chat := &recordingChat{}
		hub := Hub{options: Options{Chat: chat}}

		reply := hub.buildReply(t.Context(), content)

		if event, isProblem := reply.(api.ProblemEvent); isProblem {
			require.Less(t, event.Problem.Status, http.StatusInternalServerError)
		}
		for _, frame := range chat.frames {
			var value any
			require.NoError(t, json.Unmarshal(lo.Must(json.Marshal(frame)), &value))
			require.NoError(t, contract.Components.Schemas["ClientFrame"].Value.VisitJSON(value))
		}
	})
}
