package referencedata_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zanat/server/referencedata"
)

func TestCityIDsStartAtOneWithoutGaps(t *testing.T) {
	t.Parallel()

	for index, city := range referencedata.Cities {
		require.Equal(t, index+1, city.ID, city.NameEn)
	}
}

func TestTradeIDsRunFromOneToTen(t *testing.T) {
	t.Parallel()

	actual := lo.Map(referencedata.Trades, func(trade referencedata.Trade, _ int) int { return trade.ID })

	require.Equal(t, lo.RangeFrom(1, 10), actual)
}

func TestMainCitiesAreCovered(t *testing.T) {
	t.Parallel()

	actual := lo.Map(referencedata.Cities, func(city referencedata.City, _ int) string { return city.NameEn })

	require.Subset(t, actual, []string{"Tirana", "Durres", "Vlore", "Shkoder", "Elbasan", "Fier", "Korce", "Saranda"})
}
