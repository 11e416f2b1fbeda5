package search

import (
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"

	"zanat/server/referencedata"
)

type tradeName struct {
	tradeID int
	words   []string
}

var tradeNames = lo.FlatMap(referencedata.Trades, func(trade referencedata.Trade, _ int) []tradeName {
	return []tradeName{{trade.ID, splitWords(trade.NameSq)}, {trade.ID, splitWords(trade.NameEn)}}
})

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

func findLeadingTradeName(words []string) (tradeName, bool) {
	return lo.Find(tradeNames, func(name tradeName) bool {
		return len(words) >= len(name.words) && slices.EqualFunc(words[:len(name.words)], name.words, isFormOf)
	})
}

func isFormOf(word, baseWord string) bool {
	ending, hasBase := strings.CutPrefix(word, baseWord)
	return hasBase && (ending == "" || slices.Contains(endings, ending))
}

func buildTradeClause(name tradeName) string {
	var wordClauses []string
	for _, word := range name.words {
		if !isFillerWord(word) {
			wordClauses = append(wordClauses, buildWordClause(word))
		}
	}
	return fmt.Sprintf("('#trade%d' | %s)", name.tradeID, strings.Join(wordClauses, " & "))
}

// buildWordClause escapes nothing, because a word has only letters and digits.
func buildWordClause(word string) string {
	prefixes := lo.Map(defaultLexicon.expandWord(word), func(stem string, _ int) string { return "'" + stem + "':*" })
	return "(" + strings.Join(prefixes, " | ") + ")"
}
