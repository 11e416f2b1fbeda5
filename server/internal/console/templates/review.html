{{/* Takes a review. */}}
{{define "reports"}}
<section class="stack">
  <h2>{{formatCount (len .Reports) "report"}}</h2>
  <div class="card divided">
    {{range .Reports}}
    <div class="stack-small">
      <p class="cluster">
        <strong>{{getReasonLabel .Reason}}</strong>
        {{if .ResolvedAt}}<span class="badge tone-neutral">Resolved</span>{{else}}<span class="badge tone-warning">Unresolved</span>{{end}}
      </p>
      {{with .Note}}<p class="user-text">{{.}}</p>{{end}}
      <p class="caption">{{.ReporterName}}&nbsp;· <time>{{formatAge .CreatedAt}}</time></p>
      {{if eq .TargetKind "job"}}
      <details>
        <summary class="link">The job as it was reported{{renderIcon "chevron-forward"}}</summary>
        <blockquote class="stack-small">
          <strong>{{.Title}}</strong>
          <p class="caption">{{or .AuthorName "Deleted user"}}{{with formatPay .PayMin .PayMax}}&nbsp;· {{.}} ALL{{end}}</p>
          <p class="user-text">{{.Body}}</p>
        </blockquote>
      </details>
      {{end}}
    </div>
    {{else}}
    <p class="muted">Nobody has reported this.</p>
    {{end}}
  </div>
</section>
{{with .History}}
<section class="stack">
  <h2>History</h2>
  {{template "auditEntries" .}}
</section>
{{end}}
{{end}}

{{/* Takes the root value of a page with a review. */}}
{{define "author"}}
{{with .Data.Review.Author}}
<section class="card stack" aria-label="Author">
  <div class="row">
    {{template "monogram" .Name}}
    <div class="stack-small">
      <h2>{{.Name}} {{if .SuspendedAt}}<span class="badge tone-danger">Suspended</span>{{end}}</h2>
      <p class="caption">Joined <time>{{formatAge .CreatedAt}}</time><br>{{formatCount .ReportCount "report"}} in total</p>
    </div>
  </div>
  {{if .DeletedAt}}
  <p class="caption">This user deleted their account <time>{{formatAge .DeletedAt}}</time>.</p>
  {{else if .SuspendedAt}}
  {{template "action" buildActionForm $.Request "reinstate_account" .ID}}
  {{else}}
  {{template "action" buildActionForm $.Request "suspend_account" .ID}}
  {{end}}
</section>
{{end}}
{{end}}
