package search

import (
	"slices"
	"strings"

	"zanat/server/referencedata"
)

// lexicon holds the words that search knows: roles, other job vocabulary and cities.
type lexicon struct {
	// synonymsByStem maps each stem to all stems of the same meaning, itself included.
	synonymsByStem map[string][]string
	// stemByForm maps each stem, alone and with every ending, to the stem.
	stemByForm map[string]string
}

var defaultLexicon = newLexicon(listStemGroups())

func listStemGroups() [][]string {
	var groups [][]string
	for _, group := range referencedata.SynonymGroups {
		groups = append(groups, group.Terms)
	}
	for _, group := range referencedata.VocabularyGroups {
		groups = append(groups, group.Terms)
	}
	for _, cityName := range cityNames {
		for _, word := range cityName.words {
			if !isFillerWord(word) {
				groups = append(groups, listStemVariants(strings.TrimSuffix(word, "e")))
			}
		}
	}
	return groups
}

func newLexicon(stemGroups [][]string) lexicon {
	result := lexicon{synonymsByStem: map[string][]string{}, stemByForm: map[string]string{}}
	for _, group := range stemGroups {
		for _, stem := range group {
			result.synonymsByStem[stem] = group
			result.stemByForm[stem] = stem
			for _, ending := range endings {
				// Of two stems that produce the same form, the longer one is the more specific.
				if form := stem + ending; len(stem) > len(result.stemByForm[form]) {
					result.stemByForm[form] = stem
				}
			}
		}
	}
	return result
}

// expandWord returns, sorted, the stems that a job's word may start with in order to match word.
// A known word is never completed or corrected, so one job's name cannot turn into another's.
func (l lexicon) expandWord(word string) []string {
	if stem, isKnown := l.stemByForm[word]; isKnown {
		return slices.Sorted(slices.Values(l.synonymsByStem[stem]))
	}
	stems := listStemVariants(stripEnding(word))
	for _, knownStem := range slices.Concat(l.listCompletions(word), l.listCorrections(word)) {
		stems = append(stems, l.synonymsByStem[knownStem]...)
	}
	slices.Sort(stems)
	return slices.Compact(stems)
}

func (l lexicon) listCompletions(word string) []string {
	if len(word) < minStemLength {
		return nil
	}
	var stems []string
	for stem := range l.synonymsByStem {
		if strings.HasPrefix(stem, word) {
			stems = append(stems, stem)
		}
	}
	return stems
}
