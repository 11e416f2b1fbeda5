package search

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// A shorter stem would be the prefix of too many unrelated words.
const minStemLength = 4

// All words in this package are normalized: in lower case and without diacritics.
var (
	fillerWords = strings.Fields(`
		pune puna punen punes punet punesh punesim kerkoj kerkon kerkojme kerkohet kerkohen vend vende vendi
		ne per si dhe ose me te tek se nga nje afer prane
		job jobs work vacancy vacancies in at as an and or for of the with near`)

	// endings mark gender, number, definiteness and case. "s" is also the English plural.
	endings = strings.Fields(`
		a e i u n s t ja je in it un ut en es et at ne se te ve sh ave eve esh ash jen jes jet nj njte njve`)

	// rankPrefixes are written joined to a role (ndihmëskuzhinier, kryebarist) or apart from it.
	rankPrefixes = []string{"ndihmes", "krye"}

	diacriticPattern = regexp.MustCompile(`[\x{0300}-\x{036f}]`)
	wordPattern      = regexp.MustCompile(`[\p{L}\p{Nd}]+`)
	// Matches a stem whose last syllable has an ë that endings remove: Shkodër, Shkodra.
	elisionPattern = regexp.MustCompile(`^(.{2,}[^aeiouyr])e?([rz])$`)
)

// splitWords returns the normalized words of text. It must agree with split_search_words in the
// migrations, which splits the jobs.
func splitWords(text string) []string {
	text = strings.ToLower(diacriticPattern.ReplaceAllString(norm.NFKD.String(text), ""))
	var words []string
	for _, word := range wordPattern.FindAllString(text, -1) {
		words = append(words, splitRankPrefix(word)...)
	}
	return words
}

func splitRankPrefix(word string) []string {
	for _, prefix := range rankPrefixes {
		role, hasPrefix := strings.CutPrefix(word, prefix)
		if hasPrefix && role != "" && !slices.Contains(endings, role) {
			return []string{prefix, role}
		}
	}
	return []string{word}
}

// isFillerWord includes single letters, which are articles or the feminine mark of "kamarier/e".
func isFillerWord(word string) bool {
	return utf8.RuneCountInString(word) == 1 || slices.Contains(fillerWords, word)
}

// stripEnding removes the longest ending that leaves at least minStemLength letters.
func stripEnding(word string) string {
	shortestStem := word
	for _, ending := range endings {
		stem := strings.TrimSuffix(word, ending)
		if len(stem) >= minStemLength && len(stem) < len(shortestStem) {
			shortestStem = stem
		}
	}
	return shortestStem
}

// listStemVariants returns stem with and without the vowel that endings remove, if it can have one.
func listStemVariants(stem string) []string {
	parts := elisionPattern.FindStringSubmatch(stem)
	if parts == nil {
		return []string{stem}
	}
	return []string{parts[1] + "e" + parts[2], parts[1] + parts[2]}
}

func hasAnyPrefix(word string, prefixes []string) bool {
	return slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(word, prefix) })
}
