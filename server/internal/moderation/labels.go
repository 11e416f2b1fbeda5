package moderation

import (
	"fmt"
	"strings"

	"zanat/server/internal/db"
)

// GetReasonLabel returns reason as moderators read it: "asks_for_money" becomes "Asks for money".
func GetReasonLabel(reason db.ReportReason) string {
	label := strings.ReplaceAll(string(reason), "_", " ")
	return strings.ToUpper(label[:1]) + label[1:]
}

// FormatCount returns count with the English singular or plural of noun, such as "2 reports".
func FormatCount(count int, noun string) string {
	return fmt.Sprintf("%d %s", count, PluralizeNoun(count, noun))
}

// PluralizeNoun returns the form of a regular English noun that goes with count.
func PluralizeNoun(count int, noun string) string {
	if count == 1 {
		return noun
	}
	return noun + "s"
}
