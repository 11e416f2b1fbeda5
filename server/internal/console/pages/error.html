{{define "title"}}{{if eq .Data 404}}Not found{{else}}Something went wrong{{end}}{{end}}

{{define "content"}}
<div class="empty-state">
  <img src="/static/states/{{if eq .Data 404}}no-results{{else}}offline{{end}}.webp" alt="" width="240" height="180">
  <h1>{{template "title" .}}</h1>
  <p class="muted">
    {{if eq .Data 404}}
    The console shows only published jobs and reported messages. Check the link.
    {{else if lt .Data 500}}
    The request was refused, and nothing changed. Open the page again and retry.
    {{else}}
    The server couldn’t finish that. Try again in a moment.
    {{end}}
  </p>
  <a class="button primary" href="/console">Back to reports</a>
</div>
{{end}}
