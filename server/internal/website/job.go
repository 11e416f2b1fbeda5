package website

import (
	"fmt"
	"net/http"
	"strings"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/db"
	"zanat/server/internal/webpage"
)

var iconByBenefit = map[string]string{
	"accommodation": "bed",
	"meals":         "restaurant",
	"transport":     "bus",
	"insurance":     "shield-checkmark",
}

type jobPage struct {
	db.GetPublishedJobRow

	URL       string
	CoverPath string
	// ThumbnailPath is the image of a link preview.
	ThumbnailPath string
	// Summary is the line under the title in a link preview.
	Summary string
	Posting jsonObject
}

func (w website) showJob(writer http.ResponseWriter, request *http.Request) error {
	jobID, err := webpage.ParsePathID(request)
	if err != nil {
		return err
	}
	job, err := w.Database.GetPublishedJob(request.Context(), db.GetPublishedJobParams{ID: jobID, Now: w.Clock.Now()})
	if err != nil {
		return fmt.Errorf("get job %s: %w", jobID, err)
	}
	if job.State == db.JobStateHidden {
		return apierror.ErrNotFound
	}
	return w.site.Render(writer, request, http.StatusOK, "job", jobPage{
		GetPublishedJobRow: job,
		URL:                w.Settings.BuildURL("/j/" + job.ID.String()),
		CoverPath:          getCoverPath(job, "full"),
		ThumbnailPath:      getCoverPath(job, "card"),
		Summary:            buildSummary(job, webpage.NegotiateLocale(request)),
		Posting:            buildJobPosting(job),
	})
}

func getCoverPath(job db.GetPublishedJobRow, variant string) string {
	if job.CoverKey == "" {
		return webpage.GetTradeCoverPath(job.TradeID, job.ID)
	}
	return "/media/" + job.CoverKey + "?variant=" + variant
}

func buildSummary(job db.GetPublishedJobRow, locale api.Locale) string {
	var headline string
	switch pay := webpage.FormatPay(locale, job.PayMin, job.PayMax); {
	case job.State == db.JobStateClosed:
		headline = webpage.Translate(locale, "job.closed")
	case pay == "":
		headline = webpage.Translate(locale, "jobType."+string(job.Type))
	default:
		headline = pay + " " + webpage.Translate(locale, "payUnit")
	}
	return strings.Join([]string{headline, job.CompanyName, webpage.GetCityName(locale, job.CityID)}, " · ")
}
