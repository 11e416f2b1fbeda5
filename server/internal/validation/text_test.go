package validation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zanat/server/internal/validation"
)

func TestPastedTextEqualsTypedText(t *testing.T) {
	t.Parallel()
	inputByName := map[string]string{
		"CRLF":              "Shitëse në\r\nbutik",
		"CR":                "Shitëse në\rbutik",
		"line separator":    "Shitëse në\u2028butik",
		"no-break space":    "Shitëse\u00a0në\nbutik",
		"tab":               "Shitëse\tnë\nbutik",
		"NFD":               "Shite\u0308se ne\u0308\nbutik",
		"zero-width space":  "\u200b Shite\u200b\u0308se në\nbutik \u200b",
		"byte order mark":   "\ufeffShitëse në\nbutik",
		"soft hyphen":       "Shi\u00adtëse në\nbutik",
		"direction marks":   "\u202aShitëse\u200e në\nbutik\u202c",
		"control character": "Shitëse\a në\nbutik",
		"outer joiners":     "\u200c Shitëse në\nbutik\u200d",
	}

	for name, input := range inputByName {
		assert.Equal(t, "Shitëse në\nbutik", validation.NormalizeText(input), name)
	}
}

func TestEmojiSequenceKeepsItsJoiner(t *testing.T) {
	t.Parallel()
	const expected = "👩\u200d🍳"

	assert.Equal(t, expected, validation.NormalizeText(expected))
}

func TestParagraphsKeepTheirLayout(t *testing.T) {
	t.Parallel()
	const expected = "Kërkesat:\n\n  - anglisht"

	assert.Equal(t, expected, validation.NormalizeText(expected))
}
