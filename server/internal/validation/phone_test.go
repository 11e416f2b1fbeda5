package validation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zanat/server/internal/validation"
)

func TestParsePhoneAcceptsCommonNotations(t *testing.T) {
	t.Parallel()
	inputs := []string{
		"069 212 3456", "069 21 23 456", "692123456", "+355 69 212 3456", "+355 (0) 69 212 3456", "+3550692123456",
		"00355692123456", "355692123456", "069/2123456", "069-212-3456", "\u202a+355\u00a069 212 3456\u202c",
	}
	for _, input := range inputs {
		actual, _ := validation.ParsePhone(input)

		assert.Equal(t, "+355692123456", actual, input)
	}
}

func TestParsePhoneRefusesOtherNumbers(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"04 222 3456", "+39 333 123 4567", "069 212 345", "069 212 34567", "+692123456", ""} {
		_, isValid := validation.ParsePhone(input)

		assert.False(t, isValid, input)
	}
}

func TestParseCodeIgnoresSeparators(t *testing.T) {
	t.Parallel()

	for _, input := range []string{"012345", " 012 345\n", "012-345", "012345.", "\u200e012345"} {
		actual, isValid := validation.ParseCode(input)
		assert.True(t, isValid, input)
		assert.Equal(t, "012345", actual, input)
	}
}

func TestParseCodeNeedsSixDigits(t *testing.T) {
	t.Parallel()

	for _, input := range []string{"", "12345", "1234567", "O12345"} {
		_, isValid := validation.ParseCode(input)
		assert.False(t, isValid, input)
	}
}
