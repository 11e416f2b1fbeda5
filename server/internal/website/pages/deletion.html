{{define "title"}}{{translate "deletion.title"}}{{end}}

{{define "content"}}
<div class="container deletion stack-large">
  <header class="stack">
    <h1>{{template "title" .}}</h1>
    {{if not .Data.IsCodeStep}}<p class="muted">{{translate "deletion.intro"}}</p>{{end}}
  </header>
  <div class="stack">
    <div class="row">
      <span class="tile tone-danger">{{renderIcon "trash"}}</span>
      <div><strong>{{translate "deletion.erasedTitle"}}</strong><p class="caption">{{translate "deletion.erased"}}</p></div>
    </div>
    <div class="row">
      <span class="tile tone-warning">{{renderIcon "time"}}</span>
      <div><strong>{{translate "deletion.filesTitle"}}</strong><p class="caption">{{translate "deletion.files"}}</p></div>
    </div>
    <div class="row">
      <span class="tile tone-neutral">{{renderIcon "chatbubble-ellipses"}}</span>
      <div><strong>{{translate "deletion.keptTitle"}}</strong><p class="caption">{{translate "deletion.kept"}}</p></div>
    </div>
  </div>
  <div class="card stack-small">
    {{if .Data.IsCodeStep}}
    <form class="stack" method="post">
      {{template "codeField" .Data}}
      <p class="notice tone-warning">{{renderIcon "alert-circle"}}{{translate "deletion.warning"}}</p>
      <button class="button destructive">{{translate "deletion.confirm"}}</button>
    </form>
    {{template "codeAlternatives" .Data}}
    {{else}}
    {{template "phoneStep" .Data}}
    {{end}}
  </div>
</div>
{{end}}
