{{define "title"}}{{or .Data.Job.Title "Deleted job"}}{{end}}

{{define "content"}}
{{$job := .Data.Job}}
{{$author := .Data.Review.Author}}
<header class="stack">
  <h1>{{template "title" .}}</h1>
  <p class="cluster muted">
    {{template "jobState" .Data}}
    <span class="grow">
      {{getTradeName $job.TradeID}}&nbsp;· {{with $job.Area}}{{.}}, {{end}}{{getCityName $job.CityID}}&nbsp;·
      published <time>{{formatAge $job.PublishedAt}}</time>
    </span>
  </p>
</header>
<div class="columns">
  <div class="stack-large">
    {{if not $author.DeletedAt}}{{template "jobContent" .Data}}{{end}}
    {{template "reports" .Data.Review}}
  </div>
  <aside class="stack">
    <section class="card stack">
      <h2>Decision</h2>
      {{if $author.DeletedAt}}
      <p class="caption">The job was erased with its owner’s account.</p>
      {{else if $job.HiddenReason}}
      {{template "action" buildActionForm .Request "restore_job" $job.ID}}
      {{else}}
      {{template "action" buildActionForm .Request "hide_job" $job.ID}}
      {{end}}
      {{if .Data.Review.HasOpenReports}}{{template "action" buildActionForm .Request "dismiss_job_reports" $job.ID}}{{end}}
    </section>
    {{template "author" .}}
  </aside>
</div>
{{end}}

{{define "jobState"}}
{{if .Review.Author.DeletedAt}}<span class="badge tone-neutral">Erased</span>
{{else if .Job.HiddenReason}}<span class="badge tone-danger">Hidden: {{getReasonLabel .Job.HiddenReason}}</span>
{{else if eq .Job.State "hidden"}}<span class="badge tone-danger">Hidden: Owner suspended</span>
{{else if eq .Job.State "closed"}}<span class="badge tone-neutral">Closed</span>
{{else}}<span class="badge tone-success">Open</span>
{{end}}
{{end}}

{{define "jobContent"}}
<article class="card stack">
  <p class="cluster">
    <strong>{{with formatPay .Job.PayMin .Job.PayMax}}{{.}} {{translate "payUnit"}}{{else}}Negotiable pay{{end}}</strong>
    <span class="badge tone-neutral">{{translate (print "jobType." .Job.Type)}}</span>
    <span class="badge tone-neutral">{{formatCount .Job.Openings "opening"}}</span>
    {{range .Job.Benefits}}<span class="badge tone-info">{{translate (print "benefit." .)}}</span>{{end}}
  </p>
  {{with .Media}}
  <div class="gallery">
    {{range .}}
    {{if eq .Kind "video"}}
    <video src="/console/media/{{.Key}}" poster="/console/media/{{.Key}}?variant=poster" preload="none" controls></video>
    {{else}}
    <a href="/console/media/{{.Key}}"><img src="/console/media/{{.Key}}?variant=square" alt="Photo of the job"></a>
    {{end}}
    {{end}}
  </div>
  {{end}}
  <p class="user-text">{{.Job.Description}}</p>
  {{with .Job.Requirements}}<div><strong>Requirements</strong><p class="user-text">{{.}}</p></div>{{end}}
  {{with .Job.CompanyAbout}}<div><strong>About the company</strong><p class="user-text">{{.}}</p></div>{{end}}
</article>
{{end}}
