package seed

import (
	"encoding/json"
	"io/fs"

	"github.com/samber/lo"

	"zanat/server/internal/api"
)

// SampleJob is a demo job with its company.
type SampleJob struct {
	api.JobInput

	Company api.CompanyInput
}

// ListSampleJobs returns the demo jobs, as Albanian text for generated data.
func ListSampleJobs() []SampleJob {
	var samples []SampleJob
	for _, record := range readCompanyRecords() {
		for _, job := range record.Jobs {
			samples = append(samples, SampleJob{JobInput: job.Job, Company: record.Company})
		}
	}
	return samples
}

// ListSampleProfiles returns the demo CVs.
func ListSampleProfiles() []api.SeekerProfile {
	seekers := mustReadDataFile[[]seededSeeker]("data/seekers.json")
	return lo.Map(seekers, func(seeker seededSeeker, _ int) api.SeekerProfile { return seeker.Profile })
}

func readCompanyRecords() []companyRecord {
	paths := lo.Must(fs.Glob(dataFiles, "data/companies/*.json"))
	return lo.FlatMap(paths, func(path string, _ int) []companyRecord { return mustReadDataFile[[]companyRecord](path) })
}

func mustReadDataFile[Content any](path string) Content {
	var content Content
	lo.Must0(json.Unmarshal(lo.Must(dataFiles.ReadFile(path)), &content), path)
	return content
}
