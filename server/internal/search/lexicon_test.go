package search

import (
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
	return hasAnyPrefix(splitWords(jobWord)[0], defaultLexicon.expandWord(splitWords(queryWord)[0]))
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

func TestEveryTermIsInOneGroup(t *testing.T) {
	t.Parallel()

	require.Empty(t, lo.FindDuplicates(slices.Concat(listStemGroups()...)))
}

func TestEveryTermIsNormalized(t *testing.T) {
	t.Parallel()
	terms := slices.Concat(listStemGroups()...)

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
