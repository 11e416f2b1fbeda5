{{define "title"}}{{if eq .Data 404}}{{translate "error.notFoundTitle"}}{{else}}{{translate "error.title"}}{{end}}{{end}}

{{define "content"}}
<div class="empty-state">
  {{if eq .Data 404}}
  <img src="/static/states/no-results.webp" alt="" width="240" height="180">
  <h1>{{template "title" .}}</h1>
  <p class="muted">{{translate "error.notFoundMessage"}}</p>
  <a class="button primary" href="zanat://">{{translate "site.openApp"}}</a>
  {{template "storeLinks" .}}
  {{else}}
  <img src="/static/states/offline.webp" alt="" width="240" height="180">
  <h1>{{template "title" .}}</h1>
  <p class="muted">{{translate "error.message"}}</p>
  <a class="button primary" href="?lang={{getLocale}}">{{translate "error.retry"}}</a>
  {{end}}
</div>
{{end}}
