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
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
