{{define "title"}}{{translate "deletion.doneTitle"}}{{end}}

{{define "content"}}
<div class="empty-state">
  <span class="tile result-icon tone-success">{{renderIcon "checkmark-circle"}}</span>
  <h1>{{template "title" .}}</h1>
  <p class="muted">{{translate "deletion.doneMessage"}}</p>
</div>
{{end}}
