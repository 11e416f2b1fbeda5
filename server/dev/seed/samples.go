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
	for _, path := range lo.Must(fs.Glob(dataFiles, "data/companies/*.json")) {
		for _, record := range mustReadRecords[companyRecord](path) {
			for _, job := range record.Jobs {
				samples = append(samples, SampleJob{JobInput: job.Job, Company: record.Company})
			}
		}
	}
	return samples
}

// ListSampleProfiles returns the demo CVs.
func ListSampleProfiles() []api.SeekerProfile {
	seekers := mustReadRecords[seededSeeker]("data/seekers.json")
	return lo.Map(seekers, func(seeker seededSeeker, _ int) api.SeekerProfile { return seeker.Profile })
}

func mustReadRecords[Record any](path string) []Record {
	var records []Record
	lo.Must0(json.Unmarshal(lo.Must(dataFiles.ReadFile(path)), &records))
	return records
}
