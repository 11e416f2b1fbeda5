package metrics

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"zanat/server/internal/clock"
	"zanat/server/internal/postgres"
)

// Shorter than Prometheus's default scrape timeout of 10 seconds.
const backlogQueryTimeout = 5 * time.Second

var (
	poolConnections    = describeMetric("zanat_pool_connections", "Open database connections in the pool.", "state")
	poolMaxConnections = describeMetric("zanat_pool_max_connections", "Size limit of the pool.")
	poolWaitSeconds    = describeMetric("zanat_pool_wait_seconds_total", "Time spent waiting for a database connection.")
	backlogSize        = describeMetric("zanat_notification_backlog", "Undelivered notifications of all replicas.")
	backlogAgeSeconds  = describeMetric("zanat_notification_backlog_age_seconds", "Age of the oldest undelivered notification.")
)

func describeMetric(name, help string, labelNames ...string) *prometheus.Desc {
	return prometheus.NewDesc(name, help, labelNames, nil)
}

type poolCollector struct {
	pool *pgxpool.Pool
}

func (c poolCollector) Describe(descriptions chan<- *prometheus.Desc) {
	prometheus.DescribeByCollect(c, descriptions)
}

func (c poolCollector) Collect(samples chan<- prometheus.Metric) {
	state := c.pool.Stat()
	samples <- prometheus.MustNewConstMetric(poolConnections, prometheus.GaugeValue, float64(state.AcquiredConns()), "acquired")
	samples <- prometheus.MustNewConstMetric(poolConnections, prometheus.GaugeValue, float64(state.IdleConns()), "idle")
	samples <- prometheus.MustNewConstMetric(poolMaxConnections, prometheus.GaugeValue, float64(state.MaxConns()))
	samples <- prometheus.MustNewConstMetric(poolWaitSeconds, prometheus.CounterValue, state.EmptyAcquireWaitTime().Seconds())
}

type backlogCollector struct {
	database *postgres.Database
	clock    clock.Clock
}

func (c backlogCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- backlogSize
	descriptions <- backlogAgeSeconds
}

func (c backlogCollector) Collect(samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), backlogQueryTimeout)
	defer cancel()
	now := c.clock.Now()
	backlog, err := c.database.GetNotificationBacklog(ctx, now)
	if err != nil {
		samples <- prometheus.NewInvalidMetric(backlogSize, err)
		return
	}
	age := now.Sub(backlog.OldestCreatedAt).Truncate(time.Second)
	samples <- prometheus.MustNewConstMetric(backlogSize, prometheus.GaugeValue, float64(backlog.NotificationCount))
	samples <- prometheus.MustNewConstMetric(backlogAgeSeconds, prometheus.GaugeValue, age.Seconds())
}
