package main

import (
	"encoding/json"
	"net/http"
	"path"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"zanat/server/dev/fake"
	"zanat/server/internal/app"
)

// controlServer lets developers and end-to-end tests inspect and drive the fakes.
type controlServer struct {
	app   *app.App
	clock *fake.Clock
	sms   *fake.SmsSender
	push  *fake.PushGateway
}

func (c controlServer) newRouter() http.Handler {
	router := chi.NewRouter()
	router.Get("/sms/{phone}", c.getLastCode)
	router.Get("/pushes/{user_id}", c.listPushes)
	router.Post("/clock/advance", c.advanceClock)
	router.Post("/tasks/run", c.runTasks)
	return router
}

func (c controlServer) getLastCode(writer http.ResponseWriter, request *http.Request) {
	// The decoded path is used because chi leaves a "%2B" in the parameter as it is.
	code := c.sms.GetLastCode(path.Base(request.URL.Path))
	if code == "" {
		http.Error(writer, "no SMS was sent to this number", http.StatusNotFound)
		return
	}
	writeJSON(writer, map[string]string{"code": code})
}

func (c controlServer) listPushes(writer http.ResponseWriter, request *http.Request) {
	userID, err := uuid.Parse(chi.URLParam(request, "user_id"))
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	writeJSON(writer, map[string]any{"items": c.push.ListPushes(userID)})
}

func (c controlServer) advanceClock(writer http.ResponseWriter, request *http.Request) {
	var body struct {
		DurationSeconds int64 `json:"duration_seconds"`
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	c.clock.Advance(time.Duration(body.DurationSeconds) * time.Second)
	writeJSON(writer, map[string]time.Time{"now": c.clock.Now()})
}

func (c controlServer) runTasks(writer http.ResponseWriter, request *http.Request) {
	if err := c.app.RunTasks(request.Context()); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writer.WriteHeader(http.StatusNoContent)
}

func writeJSON(writer http.ResponseWriter, body any) {
	writer.Header().Set("Content-Type", "application/json")
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(body)
}
