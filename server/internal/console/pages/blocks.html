{{define "title"}}Blocked conversations{{end}}

{{define "content"}}
<header class="stack-small">
  <h1>{{template "title" .}}</h1>
  <p class="muted">Their text stays private unless one side reports a message.</p>
</header>
<div class="stack">
  {{range .Data.Rows}}
  <article class="card list-item">
    <div class="row">
      <span class="tile tone-warning">{{renderIcon "ban"}}</span>
      <div>
        <p><strong>{{.BlockerName}}</strong> blocked <strong>{{.BlockedName}}</strong></p>
        <p class="caption">
          <a href="/console/jobs/{{.JobID}}">{{or .JobTitle "Deleted job"}}</a>&nbsp;·
          <span class="nowrap">{{formatCount .MessageCount "message"}}</span>&nbsp;·
          <time>{{formatAge .BlockedAt}}</time>
        </p>
      </div>
    </div>
    {{if .ClosedAt}}
    <p class="notice tone-neutral">{{renderIcon "lock-closed"}}Closed <time>{{formatAge .ClosedAt}}</time></p>
    {{else}}
    {{template "action" buildActionForm $.Request "close_conversation" .ID}}
    {{end}}
  </article>
  {{else}}
  <div class="empty-state">
    <img src="/static/states/no-messages.webp" alt="" width="200" height="150">
    <h2>No blocked conversations</h2>
    <p class="muted">A conversation appears here when one side blocks the other.</p>
  </div>
  {{end}}
  {{template "pagination" .Data}}
</div>
{{end}}
