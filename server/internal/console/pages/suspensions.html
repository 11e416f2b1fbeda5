{{define "title"}}Suspended accounts{{end}}

{{define "content"}}
<header class="stack-small">
  <h1>{{template "title" .}}</h1>
  <p class="muted">These users can’t sign in, and their jobs are hidden.</p>
</header>
<div class="stack">
  {{range .Data.Rows}}
  <article class="card list-item">
    <div class="row">
      {{template "monogram" .Name}}
      <div><strong>{{.Name}}</strong><p class="caption">Suspended <time>{{formatAge .SuspendedAt}}</time></p></div>
    </div>
    {{template "action" buildActionForm $.Request "reinstate_account" .ID}}
  </article>
  {{else}}
  <div class="empty-state">
    <img src="/static/states/no-results.webp" alt="" width="200" height="150">
    <h2>No suspended accounts</h2>
    <p class="muted">You can suspend an account from the page of its job or message.</p>
  </div>
  {{end}}
  {{template "pagination" .Data}}
</div>
{{end}}
