// Package metrics exposes the state of one server instance to Prometheus.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"zanat/server/internal/clock"
	"zanat/server/internal/postgres"
)

// Registry holds the metrics of one instance. It is not global, because tests run many instances in a process.
type Registry struct {
	// Handler serves GET /metrics.
	Handler http.Handler

	requestDuration *prometheus.HistogramVec
}

// NewRegistry returns a Registry that reads database and countSockets on each scrape.
func NewRegistry(database *postgres.Database, clock clock.Clock, countSockets func() int) *Registry {
	requestDuration := prometheus.NewHistogramVec(
		prometheus.HistogramOpts{Name: "zanat_http_request_duration_seconds", Help: "Duration of HTTP requests."},
		[]string{"route", "status"},
	)
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		requestDuration,
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "zanat_sockets", Help: "Authenticated WebSockets on this replica."},
			func() float64 { return float64(countSockets()) },
		),
		poolCollector{pool: database.Pool},
		backlogCollector{database: database, clock: clock},
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)

	router := http.NewServeMux()
	// While the database is unreachable, a scrape lacks only the backlog.
	router.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return &Registry{Handler: router, requestDuration: requestDuration}
}

// RecordRequest counts a finished request. route must come from a bounded set, such as the route patterns.
func (r *Registry) RecordRequest(route string, status int, duration time.Duration) {
	r.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}
