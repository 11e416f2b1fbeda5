{{/* Takes an actionForm. Opening the disclosure is the confirmation step. */}}
{{define "action"}}
{{$id := print .Action "-" .TargetID}}
<details class="action {{if .Description.IsDestructive}}destructive{{end}}" name="action">
  <summary>{{renderIcon .Description.Icon}}<span class="grow">{{.Description.Label}}</span>{{renderIcon "chevron-forward"}}</summary>
  <form class="stack" method="post" action="/console/actions/{{.Action}}/{{.TargetID}}">
    <input type="hidden" name="return_path" value="{{.ReturnPath}}">
    <p class="caption">{{.Description.Effect}}</p>
    {{if eq .Action "hide_job"}}
    <div class="field">
      <label for="{{$id}}-reason">Reason</label>
      <select id="{{$id}}-reason" name="reason" required>
        <option value="">Choose a reason</option>
        {{range listReasons}}<option value="{{.}}">{{getReasonLabel .}}</option>{{end}}
      </select>
    </div>
    {{end}}
    <div class="field">
      <label for="{{$id}}-note">Note for the audit log (optional)</label>
      <input id="{{$id}}-note" name="note" maxlength="500" autocomplete="off" placeholder="No names or numbers">
    </div>
    <button class="button {{if .Description.IsDestructive}}destructive{{else}}primary{{end}}">Confirm</button>
  </form>
</details>
{{end}}

{{/* Takes a listPage. */}}
{{define "pagination"}}
{{if or .PreviousURL .NextURL}}
<nav class="row" aria-label="Pages">
  {{with .PreviousURL}}<a class="link" href="{{.}}">{{renderIcon "chevron-back"}}Previous</a>{{end}}
  <span class="grow"></span>
  {{with .NextURL}}<a class="link" href="{{.}}">Next{{renderIcon "chevron-forward"}}</a>{{end}}
</nav>
{{end}}
{{end}}

{{/* Takes the rows of ListAuditEntries. */}}
{{define "auditEntries"}}
<div class="card divided">
  {{range .}}
  {{$description := describeAction .Action}}
  <div class="row audit-entry">
    <span class="tile {{if $description.IsDestructive}}tone-danger{{else}}tone-success{{end}}">{{renderIcon $description.Icon}}</span>
    <div class="stack-small">
      <p>
        <strong>{{$description.Result}}</strong>&nbsp;·
        {{if $description.PathPrefix}}
        <a href="{{$description.PathPrefix}}{{.TargetID}}">{{or .TargetName "Deleted job"}}</a>
        {{else}}
        {{.TargetName}}
        {{end}}
        {{with .Reason}}<span class="badge tone-warning">{{getReasonLabel .}}</span>{{end}}
      </p>
      {{with .Note}}<blockquote>{{.}}</blockquote>{{end}}
      <p class="caption">{{.ModeratorEmail}}&nbsp;· <time>{{formatTime .CreatedAt}}</time></p>
    </div>
  </div>
  {{end}}
</div>
{{end}}
