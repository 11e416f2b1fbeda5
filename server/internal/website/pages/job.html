{{define "title"}}{{.Data.Title}} · {{.Data.CompanyName}}{{end}}

{{define "metadata"}}
<link rel="canonical" href="{{.Data.URL}}">
<meta name="description" content="{{.Data.Summary}}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Zanat">
<meta property="og:url" content="{{.Data.URL}}">
<meta property="og:title" content="{{.Data.Title}}">
<meta property="og:description" content="{{.Data.Summary}}">
<meta property="og:image" content="{{.Settings.BuildURL .Data.ThumbnailPath}}">
<meta name="twitter:card" content="summary_large_image">
{{if eq .Data.State "open"}}
<script type="application/ld+json">{{.Data.Posting}}</script>
{{else}}
<meta name="robots" content="noindex">
{{end}}
{{end}}

{{define "content"}}
{{with .Data}}
<div class="container job job-{{.State}}">
  <article class="stack-large">
    <img class="job-cover" src="{{.CoverPath}}" alt="">
    {{if eq .State "closed"}}
    <div class="notice tone-neutral">
      {{renderIcon "lock-closed"}}
      <p><strong>{{translate "job.closedTitle"}}</strong><br>{{translate "job.closedMessage"}}</p>
    </div>
    {{end}}
    <header class="stack">
      <div class="stack-small">
        <h1>{{.Title}}</h1>
        <p class="muted">
          {{renderIcon "location-outline"}} {{with .Area}}{{.}}, {{end}}{{getCityName .CityID}} · {{translate "job.published" (formatDate .PublishedAt)}}
        </p>
      </div>
      {{template "pay" .}}
      {{template "badges" .}}
      {{template "company" .}}
    </header>
    <section class="stack-small">
      <h2>{{translate "job.description"}}</h2>
      <p class="user-text">{{.Description}}</p>
    </section>
    {{with .Requirements}}
    <section class="stack-small">
      <h2>{{translate "job.requirements"}}</h2>
      <p class="user-text">{{.}}</p>
    </section>
    {{end}}
    {{with .CompanyAbout}}
    <section class="stack-small">
      <h2>{{translate "job.aboutCompany"}}</h2>
      <p class="user-text">{{.}}</p>
    </section>
    {{end}}
    {{if eq .State "open"}}
    <div class="stack">
      <p class="muted">{{renderIcon "time"}} {{translate "job.openUntil" (formatDate .ExpiresAt)}}</p>
      <p class="notice tone-accent">{{renderIcon "shield-checkmark"}}{{translate "job.safetyNote"}}</p>
    </div>
    {{end}}
    {{template "storeLinks" $}}
  </article>
  <aside class="stack job-action">
    <div class="job-action-summary">
      <strong>{{.Title}}</strong>
      <p class="caption">{{.CompanyName}} · {{getCityName .CityID}}</p>
    </div>
    {{if eq .State "open"}}
    <a class="button primary" href="zanat://j/{{.ID}}">{{translate "job.apply"}}</a>
    {{else}}
    <a class="button primary" href="zanat://">{{translate "job.browse"}}</a>
    {{end}}
  </aside>
</div>
{{end}}
{{end}}

{{define "pay"}}
{{with formatPay .PayMin .PayMax}}
<p><span class="job-pay">{{.}}</span> <span class="muted">{{translate "payUnit"}}</span></p>
{{else}}
<p class="job-pay">{{translate "negotiable"}}</p>
{{end}}
{{end}}

{{define "badges"}}
<p class="cluster">
  <span class="badge tone-neutral">{{translate (print "jobType." .Type)}}</span>
  {{if gt .Openings 1}}<span class="badge tone-neutral">{{translate "job.openings" .Openings}}</span>{{end}}
  {{if and .Negotiable .PayMax}}<span class="badge tone-neutral">{{translate "job.payNegotiable"}}</span>{{end}}
  {{range .Benefits}}
  <span class="badge tone-info">{{renderIcon (getBenefitIcon .)}}{{translate (print "benefit." .)}}</span>
  {{end}}
</p>
{{end}}

{{define "company"}}
<div class="card row">
  {{with .LogoKey}}<img class="tile" src="/media/{{.}}?variant=square" alt="">{{else}}{{template "monogram" .CompanyName}}{{end}}
  <div>
    <strong>{{.CompanyName}}</strong>
    {{if .RepliesWithinDay}}
    <p class="caption job-reply-time">{{renderIcon "flash"}} {{translate "job.repliesInDay"}}</p>
    {{else}}
    <p class="caption">{{getTradeName .TradeID}}</p>
    {{end}}
  </div>
</div>
{{end}}
