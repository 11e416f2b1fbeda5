{{define "title"}}Reports{{end}}

{{define "content"}}
{{with .Data}}
<h1>{{template "title" .}}</h1>
<div class="statistics">
  <p class="card"><strong>{{.Counts.ReportCount}}</strong><span class="caption">Unresolved {{pluralizeNoun .Counts.ReportCount "report"}}</span></p>
  <p class="card"><strong>{{.Counts.JobCount}}</strong><span class="caption">{{pluralizeNoun .Counts.JobCount "Job"}} to review</span></p>
  <p class="card"><strong>{{.Counts.MessageCount}}</strong><span class="caption">{{pluralizeNoun .Counts.MessageCount "Message"}} to review</span></p>
</div>
{{template "filters" .Filter}}
<div class="stack">
  {{range .Groups.Rows}}
  <a class="card row queue-item" href="/console/{{.TargetKind}}s/{{.TargetID}}">
    {{if eq .TargetKind "job"}}
    <span class="tile tone-accent">{{renderIcon "briefcase"}}</span>
    {{else}}
    <span class="tile tone-info">{{renderIcon "chatbubble-ellipses"}}</span>
    {{end}}
    <div class="stack-small grow">
      <h2>{{.Headline}}</h2>
      <p class="caption">
        {{if eq .TargetKind "job"}}Job{{else}}Message{{end}}{{with .AuthorName}} from {{.}}{{end}}&nbsp;·
        first reported <time>{{formatAge .FirstReportedAt}}</time>
      </p>
      <p class="cluster">
        <span class="badge {{if gt .ReportCount 1}}tone-danger{{else}}tone-neutral{{end}}">{{formatCount .ReportCount "report"}}</span>
        {{range .Reasons}}<span class="badge tone-warning">{{getReasonLabel (parseReason .)}}</span>{{end}}
      </p>
    </div>
    {{renderIcon "chevron-forward"}}
  </a>
  {{else}}
  {{template "emptyQueue" .Filter}}
  {{end}}
  {{template "pagination" .Groups}}
</div>
{{end}}
{{end}}

{{define "filters"}}
<form class="filters" action="/console">
  <div class="field">
    <label for="status">Status</label>
    <select id="status" name="status">
      <option value="">Unresolved</option>
      <option value="resolved" {{if eq .Status "resolved"}}selected{{end}}>Resolved</option>
    </select>
  </div>
  <div class="field">
    <label for="kind">Content</label>
    <select id="kind" name="kind">
      <option value="">All</option>
      <option value="job" {{if eq .Kind "job"}}selected{{end}}>Jobs</option>
      <option value="message" {{if eq .Kind "message"}}selected{{end}}>Messages</option>
    </select>
  </div>
  <div class="field">
    <label for="reason">Reason</label>
    <select id="reason" name="reason">
      <option value="">All</option>
      {{range listReasons}}<option value="{{.}}" {{if eq . $.Reason}}selected{{end}}>{{getReasonLabel .}}</option>{{end}}
    </select>
  </div>
  <button class="button primary">Filter</button>
</form>
{{end}}

{{define "emptyQueue"}}
<div class="empty-state">
  {{if or .Status .Kind .Reason}}
  <img src="/static/states/no-results.webp" alt="" width="200" height="150">
  <h2>No reports match</h2>
  <a class="link" href="/console">Clear the filters</a>
  {{else}}
  <img src="/static/states/no-applications.webp" alt="" width="200" height="150">
  <h2>Nothing to review</h2>
  <p class="muted">We’ll email you when there are new reports.</p>
  {{end}}
</div>
{{end}}
