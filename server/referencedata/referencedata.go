// Package referencedata holds the cities, trades and search synonyms that the server and the app
// share. City coordinates are from GeoNames (CC BY 4.0).
package referencedata

import (
	"embed"
	"fmt"
	"strings"

	"github.com/jszwec/csvutil"
)

// City is a town with the coordinates of its centre.
type City struct {
	ID     int     `csv:"id"      json:"id"`
	NameSq string  `csv:"name_sq" json:"name_sq"`
	NameEn string  `csv:"name_en" json:"name_en"`
	Lat    float64 `csv:"lat"     json:"lat"`
	Lng    float64 `csv:"lng"     json:"lng"`
}

// Trade is a job category.
type Trade struct {
	ID     int    `csv:"id"      json:"id"`
	NameSq string `csv:"name_sq" json:"name_sq"`
	NameEn string `csv:"name_en" json:"name_en"`
}

// SynonymGroup lists the names of one job, in lower case and without diacritics.
type SynonymGroup struct {
	TradeID int      `csv:"trade_id" json:"trade_id"`
	Terms   TermList `csv:"terms"    json:"terms"`
}

// VocabularyGroup lists the names of something that belongs to no single trade, such as a workplace.
type VocabularyGroup struct {
	Terms TermList `csv:"terms"`
}

// TermList is a CSV field of space-separated terms.
type TermList []string

// UnmarshalCSV implements csvutil.Unmarshaler.
func (l *TermList) UnmarshalCSV(field []byte) error {
	*l = strings.Fields(string(field))
	return nil
}

// The ids of Cities and Trades start at 1 and have no gaps.
var (
	Cities           = mustReadRecords[City]("cities.csv")
	Trades           = mustReadRecords[Trade]("trades.csv")
	SynonymGroups    = mustReadRecords[SynonymGroup]("search-synonyms.csv")
	VocabularyGroups = mustReadRecords[VocabularyGroup]("search-vocabulary.csv")
)

//go:embed *.csv
var files embed.FS

func mustReadRecords[Record any](fileName string) []Record {
	content, err := files.ReadFile(fileName)
	if err != nil {
		panic(err)
	}
	var records []Record
	if err := csvutil.Unmarshal(content, &records); err != nil {
		panic(fmt.Errorf("parse %s: %w", fileName, err))
	}
	return records
}
