{{define "title"}}Message from {{.Data.Review.Author.Name}}{{end}}

{{define "content"}}
{{$message := .Data.Message}}
<header class="stack">
  <h1>{{template "title" .}}</h1>
  <p class="cluster muted">
    {{if $message.ClosedAt}}<span class="badge tone-danger">Closed</span>{{end}}
    <span>Conversation about <a href="/console/jobs/{{$message.JobID}}">{{or $message.JobTitle "a deleted job"}}</a></span>
  </p>
</header>
<div class="columns">
  <div class="stack-large">
    <section class="card stack" aria-label="Conversation">
      <p class="caption">{{renderIcon "lock-closed"}} You can see the reported message, with up to 10 messages before it and 10 after.</p>
      {{range .Data.Context}}
      <div class="bubble stack-small {{if eq .SenderID $message.SenderID}}from-author{{end}} {{if eq .ID $message.ID}}reported{{end}}">
        <p class="cluster caption">
          <span>{{.SenderName}}&nbsp;· <time>{{formatTime .SentAt}}</time></span>
          {{if eq .ID $message.ID}}<span class="badge tone-danger">{{renderIcon "flag"}}Reported</span>{{end}}
          {{if .HiddenAt}}<span class="badge tone-neutral">Hidden</span>{{end}}
        </p>
        <p class="user-text">{{.Body}}</p>
      </div>
      {{end}}
    </section>
    {{template "reports" .Data.Review}}
  </div>
  <aside class="stack">
    <section class="card stack">
      <h2>Decision</h2>
      {{if $message.HiddenAt}}
      {{template "action" buildActionForm .Request "restore_message" $message.ID}}
      {{else}}
      {{template "action" buildActionForm .Request "hide_message" $message.ID}}
      {{end}}
      {{if not $message.ClosedAt}}{{template "action" buildActionForm .Request "close_conversation" $message.ConversationID}}{{end}}
      {{if .Data.Review.HasOpenReports}}{{template "action" buildActionForm .Request "dismiss_message_reports" $message.ID}}{{end}}
    </section>
    {{template "author" .}}
  </aside>
</div>
{{end}}
