{{define "title"}}{{translate "deletion.noAccountTitle"}}{{end}}

{{define "content"}}
<div class="empty-state">
  <img src="/static/states/no-results.webp" alt="" width="240" height="180">
  <h1>{{template "title" .}}</h1>
  <p class="muted">{{translate "deletion.noAccountMessage"}}</p>
  <a class="button primary" href="?lang={{getLocale}}">{{translate "form.changePhone"}}</a>
</div>
{{end}}
