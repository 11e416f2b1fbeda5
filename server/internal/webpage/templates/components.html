{{/* Takes a name. */}}
{{define "monogram"}}<span class="tile tone-{{selectTone .}}" aria-hidden="true">{{getInitials .}}</span>{{end}}

{{/* The templates below take a CodeForm. Their forms post to the page's own address. */}}

{{define "phoneStep"}}
<form class="stack" method="post">
  <div class="field">
    <label for="phone">{{translate "form.phone"}}</label>
    <input id="phone" name="phone" type="tel" autocomplete="tel" placeholder="069 212 3456" value="{{.Phone}}" required
      {{if .ErrorText}}aria-invalid="true" aria-describedby="field-error" autofocus{{end}}>
    {{template "fieldError" .}}
  </div>
  <button class="button primary">{{translate "form.sendCode"}}</button>
</form>
{{end}}

{{define "codeField"}}
<input type="hidden" name="phone" value="{{.Phone}}">
<div class="field">
  <label for="code">{{translate "form.code"}}</label>
  <input id="code" class="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus
    aria-describedby="field-error code-hint" {{if .ErrorText}}aria-invalid="true"{{end}}>
  {{template "fieldError" .}}
  <p id="code-hint" class="caption">{{translate "form.codeHint" .FormatPhone}}</p>
</div>
{{end}}

{{define "codeAlternatives"}}
<form class="cluster spread" method="post">
  <input type="hidden" name="phone" value="{{.Phone}}">
  <button class="link">{{translate "form.resend"}}</button>
  <a class="link" href="?lang={{getLocale}}">{{translate "form.changePhone"}}</a>
</form>
{{end}}

{{define "fieldError"}}
{{with .ErrorText}}<p id="field-error" class="field-error" role="alert">{{renderIcon "alert-circle"}}{{.}}</p>{{end}}
{{end}}
