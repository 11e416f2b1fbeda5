package validation

import (
	"regexp"

	"golang.org/x/text/unicode/norm"
)

var (
	// Cf holds the invisible direction marks that a contacts app copies with a number.
	phoneSeparatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Cf}\p{Pd}()./]`)
	typedPhonePattern     = regexp.MustCompile(`^(?:(?:\+|00)?355)?0?(6[0-9]{8})$`)
)

// ParsePhone converts a typed or pasted Albanian mobile number to E.164.
func ParsePhone(input string) (phone string, isValid bool) {
	match := typedPhonePattern.FindStringSubmatch(phoneSeparatorPattern.ReplaceAllString(norm.NFKC.String(input), ""))
	if match == nil {
		return "", false
	}
	return "+355" + match[1], true
}
