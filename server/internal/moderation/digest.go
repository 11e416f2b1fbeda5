package moderation

import (
	"context"
	_ "embed" // For digestSource.
	"fmt"
	"html/template"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zanat/server/internal/db"
	"zanat/server/internal/mail"
)

const (
	minDigestInterval  = time.Hour
	maxDigestItemCount = 20
)

//go:embed templates/digest.html
var digestSource string

var digestTemplate = template.Must(template.New("digest").Parse(digestSource))

type digest struct {
	Subject    string
	ConsoleURL string
	Items      []digestItem
}

// digestItem is one reported target.
type digestItem struct {
	Title   string
	Details string
	URL     string
}

// SendReportDigest mails the moderators the open reports that no digest has listed yet, at most once
// in minDigestInterval. If the relay fails, the next digest lists the same reports.
func (s *Service) SendReportDigest(ctx context.Context) error {
	reports, err := s.database.ListUnannouncedReports(ctx)
	if err != nil || len(reports) == 0 {
		return err
	}
	recipients, err := s.database.ListModeratorEmails(ctx)
	if err != nil || len(recipients) == 0 {
		return err
	}
	now := s.clock.Now()
	claimCount, err := s.database.ClaimReportDigest(ctx, db.ClaimReportDigestParams{
		Now:    now,
		SentBy: now.Add(-minDigestInterval),
	})
	if err != nil || claimCount == 0 {
		return err
	}
	message, err := renderDigest(s.buildDigest(reports), recipients)
	if err != nil {
		return err
	}
	if err := s.mailer.SendMail(ctx, message); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return s.database.MarkReportsAnnounced(ctx, lo.Map(reports, func(report db.Report, _ int) uuid.UUID { return report.ID }))
}

// buildDigest leaves out names and message text, because account deletion cannot reach a mailbox.
func (s *Service) buildDigest(reports []db.Report) digest {
	getPath := func(report db.Report) string {
		return fmt.Sprintf("/console/%ss/%s", report.TargetKind, report.TargetID)
	}
	content := digest{Subject: FormatCount(len(reports), "new report") + " on Zanat", ConsoleURL: s.website.BuildURL("/console")}
	for _, group := range lo.Slice(lo.PartitionBy(reports, getPath), 0, maxDigestItemCount) {
		reasons := lo.UniqMap(group, func(report db.Report, _ int) string { return GetReasonLabel(report.Reason) })
		content.Items = append(content.Items, digestItem{
			Title:   lo.Ternary(group[0].TargetKind == db.ReportTargetKindJob, group[0].Title, "A chat message"),
			Details: FormatCount(len(group), "report") + ": " + strings.Join(reasons, ", "),
			URL:     s.website.BuildURL(getPath(group[0])),
		})
	}
	return content
}

func renderDigest(content digest, recipients []string) (mail.Message, error) {
	var text, html strings.Builder
	for _, item := range content.Items {
		fmt.Fprintf(&text, "%s\n%s\n%s\n\n", item.Title, item.Details, item.URL)
	}
	fmt.Fprintf(&text, "All open reports: %s\n", content.ConsoleURL)
	err := digestTemplate.Execute(&html, content)
	return mail.Message{Recipients: recipients, Subject: content.Subject, Text: text.String(), HTML: html.String()}, err
}
