package search

import (
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"

	"zanat/server/referencedata"
)

// referenceName is the name of a trade or a city.
type referenceName struct {
	id    int
	words []string
}

var (
	tradeNames = lo.FlatMap(referencedata.Trades, func(trade referencedata.Trade, _ int) []referenceName {
		return []referenceName{{trade.ID, splitWords(trade.NameSq)}, {trade.ID, splitWords(trade.NameEn)}}
	})
	cityNames = lo.Map(referencedata.Cities, func(city referencedata.City, _ int) referenceName {
		return referenceName{city.ID, splitWords(city.NameSq)}
	})
)

// BuildTextQuery compiles typed text to the tsquery that match_job takes. Every word must match,
// and a trade's complete name also matches that trade. It returns nil if text has only filler words.
func BuildTextQuery(text string) *string {
	var clauses []string
	for words := splitWords(text); len(words) > 0; {
		if name, isTradeName := findLeadingTradeName(words); isTradeName {
			clauses = append(clauses, buildTradeClause(name))
			words = words[len(name.words):]
			continue
		}
		if !isFillerWord(words[0]) {
			clauses = append(clauses, buildWordClause(words[0]))
		}
		words = words[1:]
	}
	return lo.EmptyableToPtr(strings.Join(lo.Uniq(clauses), " & "))
}

func findLeadingTradeName(words []string) (referenceName, bool) {
	return lo.Find(tradeNames, func(name referenceName) bool {
		return len(words) >= len(name.words) && slices.EqualFunc(words[:len(name.words)], name.words, isFormOf)
	})
}

func isFormOf(word, baseWord string) bool {
	ending, hasBase := strings.CutPrefix(word, baseWord)
	return hasBase && (ending == "" || slices.Contains(endings, ending))
}

func buildTradeClause(name referenceName) string {
	var wordClauses []string
	for _, word := range name.words {
		if !isFillerWord(word) {
			wordClauses = append(wordClauses, buildWordClause(word))
		}
	}
	return fmt.Sprintf("('#trade%d' | %s)", name.id, strings.Join(wordClauses, " & "))
}

// buildWordClause escapes nothing, because a word has only letters and digits.
func buildWordClause(word string) string {
	stems := defaultLexicon.expandWord(word)
	prefixes := lo.Map(stems, func(stem string, _ int) string { return "'" + stem + "':*" })
	return "(" + strings.Join(slices.Concat(prefixes, listCityLexemes(stems)), " | ") + ")"
}

// listCityLexemes returns the lexeme of each city with a name that stems match. The text index reads every
// entry of a prefix but can skip through those of a whole lexeme, and a city can have half of all jobs.
func listCityLexemes(stems []string) []string {
	var lexemes []string
	for _, name := range cityNames {
		if slices.ContainsFunc(name.words, func(word string) bool { return hasAnyPrefix(word, stems) }) {
			lexemes = append(lexemes, fmt.Sprintf("'#city%d'", name.id))
		}
	}
	return lexemes
}
