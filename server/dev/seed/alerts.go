package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"zanat/server/internal/api"
)

// createAlerts gives the seeker test login a paused alert, one that has not fired, and one that fires
// for the newest barista job.
func (s *seeder) createAlerts(ctx context.Context) {
	const tiranaID, vloreID, sarandaID, hotelTradeID = 1, 3, 8, 5
	alerts := []api.AlertInput{
		{
			Types:    []api.JobType{api.JobTypePart},
			RadiusKm: new(api.RadiusKm(5)),
			Lat:      new(41.327),
			Lng:      new(19.819),
			Active:   new(false),
		},
		{
			TradeIDs: []int{hotelTradeID},
			CityIDs:  []int{vloreID, sarandaID},
			Types:    []api.JobType{api.JobTypeSeasonal},
			Benefits: []api.Benefit{api.BenefitAccommodation},
		},
		{Query: "barist", CityIDs: []int{tiranaID}, MinPay: new(60000)},
	}
	s.setAge(s.jobsByTitle["Barist/e për pasditen"].ageHours + 1)
	for _, alert := range alerts {
		s.call(ctx, s.seekers[0].account, fmt.Sprintf("PUT /me/alerts/%s", uuid.New()), alert, nil)
	}
}
