package search

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

func TestBuildTextQuery(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ text, expected string }{
		"joins words with AND":            {"Vala Bllok", "('vala':*) & ('bllok':*)"},
		"joins synonyms with OR":          {"hidraulik", "('hidraulik':* | 'plumber':*)"},
		"removes case and diacritics":     {"KORÇË", "('korc':* | '#city7')"},
		"removes combining diacritics":    {"Korc\u0327e\u0308", "('korc':* | '#city7')"},
		"drops filler words":              {"kërkoj vend pune në Fier", "('fier':* | '#city6')"},
		"drops the feminine mark":         {"zgarist/e", "('griller':* | 'skarist':* | 'zgarist':*)"},
		"drops tsquery operators":         {`fier' & !( \ :* <->`, "('fier':* | '#city6')"},
		"drops a repeated word":           {"Fier Fieri", "('fier':* | '#city6')"},
		"strips an unknown word's ending": {"dhomave", "('dhom':*)"},
		"splits a rank prefix":            {"kryeoperator", "('krye':*) & ('operator':*)"},
		"is empty for punctuation":        {"?! -- &|", ""},
		"is empty for filler words":       {"punë në", ""},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, lo.FromPtr(BuildTextQuery(testCase.text)))
		})
	}
}
