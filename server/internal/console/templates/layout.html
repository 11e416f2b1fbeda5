{{define "metadata"}}<meta name="robots" content="noindex">{{end}}

{{define "body"}}
{{$path := .Request.URL.Path}}
<header class="header">
  <div class="container masthead">
    <a class="brand" href="/console"><img src="/static/app-icon.svg" alt="" width="32" height="32">Zanat</a>
    {{with getModeratorEmail .Request}}
    <nav class="tabs">
      <a href="/console" {{if not (eq $path "/console/blocks" "/console/suspensions" "/console/audit")}}aria-current="page"{{end}}>
        {{renderIcon "flag"}}Reports
      </a>
      <a href="/console/blocks" {{if eq $path "/console/blocks"}}aria-current="page"{{end}}>{{renderIcon "ban"}}Blocks</a>
      <a href="/console/suspensions" {{if eq $path "/console/suspensions"}}aria-current="page"{{end}}>
        {{renderIcon "person-remove"}}Suspended
      </a>
      <a href="/console/audit" {{if eq $path "/console/audit"}}aria-current="page"{{end}}>{{renderIcon "document-text"}}Audit log</a>
    </nav>
    <form class="row" method="post" action="/console/sign-out">
      <span class="caption moderator-email">{{.}}</span>
      <button class="link">Sign out</button>
    </form>
    {{end}}
  </div>
</header>
<main class="container page stack-large">
  {{with getResultText .Request}}
  <p class="notice tone-success" role="status">{{renderIcon "checkmark-circle"}}<strong>{{.}}</strong></p>
  {{else with .Request.URL.Query.Has "unchanged"}}
  <p class="notice tone-warning" role="status">{{renderIcon "alert-circle"}}Nothing changed. Another moderator may have acted first.</p>
  {{end}}
  {{template "content" .}}
</main>
{{end}}
