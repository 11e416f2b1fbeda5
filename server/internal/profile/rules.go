package profile

import (
	"fmt"
	"time"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/clock"
)

const (
	minAgeYears       = 16
	minExperienceYear = 1940
)

// checkDates applies the rules that depend on today's date or on two fields.
func checkDates(profile api.SeekerProfile, now time.Time) error {
	today := now.In(clock.AlbaniaZone)
	if maxBirthYear := today.Year() - minAgeYears; profile.BirthYear != nil && *profile.BirthYear > maxBirthYear {
		return apierror.NewInvalidField("birth_year", fmt.Sprintf("max=%d", maxBirthYear))
	}
	for index, experience := range profile.Experiences {
		if err := checkExperience(experience, fmt.Sprintf("experiences[%d]", index), truncateToMonth(today)); err != nil {
			return err
		}
	}
	return nil
}

func checkExperience(experience api.Experience, path string, currentMonth time.Time) error {
	startMonth := truncateToMonth(experience.StartMonth.Time)
	switch {
	case startMonth.Year() < minExperienceYear:
		return apierror.NewInvalidField(path+".start_month", fmt.Sprintf("min_year=%d", minExperienceYear))
	case startMonth.After(currentMonth):
		return apierror.NewInvalidField(path+".start_month", "not_future")
	case experience.EndMonth != nil && experience.EndMonth.Before(startMonth):
		return apierror.NewInvalidField(path+".end_month", "gtefield=start_month")
	default:
		return nil
	}
}

func truncateToMonth(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), 1, 0, 0, 0, 0, time.UTC)
}
