package website

import (
	"html"
	"strings"
	"time"

	"zanat/server/internal/api"
	"zanat/server/internal/clock"
	"zanat/server/internal/db"
	"zanat/server/internal/webpage"
)

type jsonObject map[string]any

var employmentTypeByJobType = map[db.JobType]string{
	db.JobTypeFull:     "FULL_TIME",
	db.JobTypePart:     "PART_TIME",
	db.JobTypeSeasonal: "TEMPORARY",
}

// buildJobPosting returns job as a schema.org JobPosting.
func buildJobPosting(job db.GetPublishedJobRow) jsonObject {
	// Search engines render the description as HTML, so the employer's text is escaped inside the JSON.
	description := html.EscapeString(strings.TrimSpace(job.Description + "\n\n" + job.Requirements))
	posting := jsonObject{
		"@context":           "https://schema.org",
		"@type":              "JobPosting",
		"title":              job.Title,
		"description":        strings.ReplaceAll(description, "\n", "<br>"),
		"datePosted":         job.PublishedAt.In(clock.AlbaniaZone).Format(time.RFC3339),
		"validThrough":       job.ExpiresAt.In(clock.AlbaniaZone).Format(time.RFC3339),
		"employmentType":     employmentTypeByJobType[job.Type],
		"totalJobOpenings":   job.Openings,
		"hiringOrganization": jsonObject{"@type": "Organization", "name": job.CompanyName},
		"jobLocation": jsonObject{
			"@type": "Place",
			"address": jsonObject{
				"@type":           "PostalAddress",
				"addressLocality": webpage.GetCityName(api.LocaleSq, job.CityID),
				"addressCountry":  "AL",
			},
		},
	}
	if job.PayMax != nil {
		posting["baseSalary"] = jsonObject{
			"@type":    "MonetaryAmount",
			"currency": "ALL",
			"value": jsonObject{
				"@type":    "QuantitativeValue",
				"minValue": job.PayMin,
				"maxValue": job.PayMax,
				"unitText": "MONTH",
			},
		}
	}
	return posting
}
