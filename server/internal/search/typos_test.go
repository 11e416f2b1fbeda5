package search

import (
	"math/rand/v2"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zanat/server/referencedata"
)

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
