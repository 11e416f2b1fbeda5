package search

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zanat/server/referencedata"
)

// matchesWord evaluates the clause of one query word against one word of a job, as PostgreSQL does.
func matchesWord(queryWord, jobWord string) bool {
	return slices.ContainsFunc(defaultLexicon.expandWord(splitWords(queryWord)[0]), func(stem string) bool {
		return strings.HasPrefix(splitWords(jobWord)[0], stem)
	})
}

func assertFormsMatchEachOther(t *testing.T, paradigms []string) {
	t.Helper()
	for _, paradigm := range paradigms {
		for queryWord := range strings.FieldsSeq(paradigm) {
			for jobWord := range strings.FieldsSeq(paradigm) {
				assert.True(t, matchesWord(queryWord, jobWord), "query %q must match %q", queryWord, jobWord)
			}
		}
	}
}

func TestBuildTextQuery(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ text, expected string }{
		"joins words with AND":            {"Vala Bllok", "('vala':*) & ('bllok':*)"},
		"joins synonyms with OR":          {"hidraulik", "('hidraulik':* | 'plumber':*)"},
		"removes case and diacritics":     {"KORÇË", "('korc':*)"},
		"removes combining diacritics":    {"Korc\u0327e\u0308", "('korc':*)"},
		"drops filler words":              {"kërkoj vend pune në Fier", "('fier':*)"},
		"drops the feminine mark":         {"zgarist/e", "('griller':* | 'skarist':* | 'zgarist':*)"},
		"drops tsquery operators":         {`fier' & !( \ :* <->`, "('fier':*)"},
		"drops a repeated word":           {"Fier Fieri", "('fier':*)"},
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

func TestFormsOfEveryTradesWordsMatchEachOther(t *testing.T) {
	t.Parallel()
	assertFormsMatchEachOther(t, []string{
		"kamarier kamarieri kamarierin kamariere kamarierja kamarieres kamarierë kamarierët kamarierësh kamarierëve waiters",
		"kuzhinier kuzhinieri kuzhiniere kuzhinierja kuzhinierë kuzhinieret chef",
		"pjatalarës pjatalarësi pjatalarëse pjatalarësja pjatalarësit",
		"barist baristi bariste baristja baristë baristët barista baristas banakiere",
		"shitës shitësi shitëse shitësja shitëses shitëset shitësit shitësve",
		"arkëtar arkëtari arkëtare arkëtarja arkëtarët kasiere",
		"shitje shitja shitjet shitjesh shitjeve",
		"shofer shoferi shofere shoferja shoferë shoferët shoferësh drivers",
		"korrier korrieri korriere korrierët shpërndarës",
		"recepsionist recepsionisti recepsioniste recepsionistja recepsionistët",
		"pastrues pastruesi pastruese pastruesja pastrueset sanitare sanitarja",
		"parukier parukieri parukiere parukierja parukieret berberi berberët",
		"parukeri parukeria parukerisë parukerinë parukeritë",
		"bojaxhi bojaxhiu bojaxhiut bojaxhinj bojaxhinjtë bojaxhie",
		"hidraulik hidrauliku hidraulikut hidraulike hidraulikët",
		"mjeshtër mjeshtri mjeshtre mjeshtra mjeshtrat",
		"magazinier magazinieri magaziniere magazinierja magazinierët",
		"magazinë magazina magazinës magazinën magazinat depo depoja",
		"roje roja rojet rojtar",
		"operator operatori operatore operatorja operatorë operatorët",
		"agjent agjenti agjente agjentja agjentët",
		"kontabilist kontabilisti kontabiliste kontabilistja kontabilistët llogaritarja",
		"zyrë zyra zyre zyrës zyrat zyrave",
	})
}

func TestCityFormsMatchEachOther(t *testing.T) {
	t.Parallel()
	assertFormsMatchEachOther(t, []string{
		"Tiranë Tirana Tiranës Tiranën",
		"Durrës Durrësi Durrësit Durrësin",
		"Vlorë Vlora Vlorës Vlorën",
		"Shkodër Shkodra Shkodrës Shkodrën",
		"Elbasan Elbasani Elbasanit",
		"Fier Fieri Fierit",
		"Korçë Korça Korçës",
		"Sarandë Saranda Sarandës",
		"Gjirokastër Gjirokastra Gjirokastrës",
		"Kamëz Kamza Kamzës",
		"Laç Laçi Laçit",
		"Dhërmi Dhërmiu Dhërmiut",
		"Peshkopi Peshkopia Peshkopisë",
		"Krujë Kruja Krujës",
		"Vorë Vora Vorës",
	})
}

func TestEveryTermIsNormalizedAndInOneGroup(t *testing.T) {
	t.Parallel()
	terms := slices.Concat(listStemGroups()...)

	require.Empty(t, lo.FindDuplicates(terms))
	require.Equal(t, terms, splitWords(strings.Join(terms, " ")))
}

func TestRoleNameMatchesNoOtherRole(t *testing.T) {
	t.Parallel()
	allTerms := lo.FlatMap(referencedata.SynonymGroups, func(group referencedata.SynonymGroup, _ int) []string {
		return group.Terms
	})
	for _, group := range referencedata.SynonymGroups {
		for _, term := range group.Terms {
			actual := lo.Filter(allTerms, func(jobWord string, _ int) bool { return matchesWord(term, jobWord) })

			assert.ElementsMatch(t, group.Terms, actual, "query %q", term)
		}
	}
}

func TestTypoMatchesNoSimilarRole(t *testing.T) {
	t.Parallel()
	for typo, similarRole := range map[string]string{
		"picer":     "pastiçier",
		"pasticer":  "picier",
		"kamareir":  "kuzhinier",
		"korier":    "portier",
		"arkitket":  "arkëtar",
		"magazinir": "kuzhinier",
	} {
		assert.False(t, matchesWord(typo, similarRole), "query %q must not match %q", typo, similarRole)
	}
}

func generateTypo(random *rand.Rand, word string) string {
	letter := string(rune('a' + random.IntN(26)))
	index := random.IntN(len(word))
	swapIndex := random.IntN(len(word) - 1)
	typos := []string{
		word[:index] + letter + word[index:],
		word[:index] + letter + word[index+1:],
		word[:index] + word[index+1:],
		word[:swapIndex] + string([]byte{word[swapIndex+1], word[swapIndex]}) + word[swapIndex+2:],
	}
	return typos[random.IntN(len(typos))]
}

func TestSingleEditTyposFindTheRole(t *testing.T) {
	t.Parallel()
	const minRoleLength, attemptsPerRole, minRecall = 6, 50, 0.95
	random := rand.New(rand.NewPCG(1, 2))
	var outcomes []bool

	for _, group := range referencedata.SynonymGroups {
		for _, role := range group.Terms {
			for range attemptsPerRole {
				if typo := generateTypo(random, role); len(role) >= minRoleLength && typo != role {
					outcomes = append(outcomes, matchesWord(typo, role))
				}
			}
		}
	}

	foundCount := lo.Count(outcomes, true)
	t.Logf("%d of %d typos find their role", foundCount, len(outcomes))
	require.GreaterOrEqual(t, float64(foundCount)/float64(len(outcomes)), minRecall)
}
