{{define "title"}}Moderator console{{end}}

{{define "content"}}
<div class="sign-in stack-large">
  <header class="stack">
    <span class="tile tone-accent">{{renderIcon "shield-checkmark"}}</span>
    <h1>{{template "title" .}}</h1>
    <p class="muted">Sign in with your phone to review reported jobs and messages.</p>
  </header>
  <div class="card stack-small">
    {{if .Data.IsCodeStep}}
    <form class="stack" method="post">
      {{template "codeField" .Data}}
      <button class="button primary">Sign in</button>
    </form>
    {{template "codeAlternatives" .Data}}
    {{else}}
    {{template "phoneStep" .Data}}
    {{end}}
  </div>
</div>
{{end}}
