package validation

import (
	"regexp"

	"golang.org/x/text/unicode/norm"
)

var (
	// Cf holds the invisible direction marks that a contacts app copies with a number.
	digitSeparatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Cf}\p{Pd}()./]`)
	typedPhonePattern     = regexp.MustCompile(`^(?:(?:\+|00)?355)?0?(6[0-9]{8})$`)
	codePattern           = regexp.MustCompile(`^[0-9]{6}$`)
)

// ParsePhone converts a typed or pasted Albanian mobile number to E.164.
func ParsePhone(input string) (phone string, isValid bool) {
	match := typedPhonePattern.FindStringSubmatch(removeDigitSeparators(input))
	if match == nil {
		return "", false
	}
	return "+355" + match[1], true
}

// ParseCode returns the 6 digits of a typed or pasted sign-in code.
func ParseCode(input string) (code string, isValid bool) {
	code = removeDigitSeparators(input)
	return code, codePattern.MatchString(code)
}

func removeDigitSeparators(input string) string {
	return digitSeparatorPattern.ReplaceAllString(norm.NFKC.String(input), "")
}
