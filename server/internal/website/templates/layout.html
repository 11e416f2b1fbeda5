{{define "body"}}
<header class="header">
  <div class="container row spread">
    <span class="brand"><img src="/static/app-icon.svg" alt="" width="32" height="32">Zanat</span>
    {{if eq getLocale "sq"}}
    <a class="link" href="?lang=en" lang="en" hreflang="en">{{renderIcon "language"}}English</a>
    {{else}}
    <a class="link" href="?lang=sq" lang="sq" hreflang="sq">{{renderIcon "language"}}Shqip</a>
    {{end}}
  </div>
</header>
<main>{{template "content" .}}</main>
<footer class="footer">
  <div class="container">
    <nav class="cluster">
      <a class="link" href="/privacy?lang={{getLocale}}">{{translate "site.privacy"}}</a>
      <a class="link" href="/terms?lang={{getLocale}}">{{translate "site.terms"}}</a>
      <a class="link" href="/delete-account?lang={{getLocale}}">{{translate "deletion.title"}}</a>
    </nav>
    <p class="caption">{{translate "site.tagline"}}<br>{{.Settings.OperatorName}}</p>
  </div>
</footer>
{{end}}

{{define "contactLink"}}<a href="mailto:{{.Settings.OperatorEmail}}">{{.Settings.OperatorEmail}}</a>{{end}}

{{define "storeLinks"}}
{{if or .Settings.PlayStoreURL .Settings.AppStoreURL}}
<section class="card stack store-links">
  <h2>{{translate "site.installApp"}}</h2>
  <div class="row">
    {{with .Settings.PlayStoreURL}}<a class="button grow" href="{{.}}">Google Play</a>{{end}}
    {{with .Settings.AppStoreURL}}<a class="button grow" href="{{.}}">App Store</a>{{end}}
  </div>
</section>
{{end}}
{{end}}
