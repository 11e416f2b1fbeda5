{{define "title"}}Audit log{{end}}

{{define "content"}}
<header class="stack-small">
  <h1>{{template "title" .}}</h1>
  <p class="muted">Every moderator action, latest first, in Albanian time.</p>
</header>
<div class="stack">
  {{with .Data.Rows}}
  {{template "auditEntries" .}}
  {{else}}
  <div class="empty-state">
    <img src="/static/states/no-applications.webp" alt="" width="200" height="150">
    <h2>No actions yet</h2>
    <a class="link" href="/console">Review the reports</a>
  </div>
  {{end}}
  {{template "pagination" .Data}}
</div>
{{end}}
