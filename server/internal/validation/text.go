package validation

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	lineBreaks = "\n\v\f\r\u0085\u2028\u2029"
	// The soft hyphen, the zero-width space, the word joiner and the byte order mark.
	invisibleCharacters = "\u00ad\u200b\u2060\ufeff"
	// The zero-width joiner and non-joiner are kept between characters, where emoji and scripts need them.
	trimmedCharacters = " \n\u200c\u200d"
)

// NormalizeText returns typed or pasted text trimmed, in NFC, with only U+0020 and U+000A as white
// space, and without invisible and control characters.
func NormalizeText(text string) string {
	text = strings.Map(normalizeCharacter, strings.ReplaceAll(text, "\r\n", "\n"))
	return norm.NFC.String(strings.Trim(text, trimmedCharacters))
}

// normalizeCharacter returns -1 for a character that strings.Map must remove.
func normalizeCharacter(character rune) rune {
	switch {
	case strings.ContainsRune(lineBreaks, character):
		return '\n'
	case unicode.IsSpace(character):
		return ' '
	case unicode.In(character, unicode.Cc, unicode.Bidi_Control), strings.ContainsRune(invisibleCharacters, character):
		return -1
	default:
		return character
	}
}
