<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"></head>
{{/* Mail clients drop stylesheets, so the styles are inline. */}}
<body style="margin: 0; background: #ffffff; color: #14171f; font: 15px/22px Inter, system-ui, sans-serif">
  <div style="max-width: 520px; margin: 0 auto; padding: 24px 16px">
    <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 28px">{{.Subject}}</h1>
    {{range .Items}}
    <p style="margin: 0 0 12px; padding: 14px; border: 1px solid #e0e4ec; border-radius: 16px; background: #f6f7fa">
      <a href="{{.URL}}" style="color: #2456d6; font-weight: 600; text-decoration: none">{{.Title}}</a><br>
      <span style="color: #5c6578; font-size: 13px">{{.Details}}</span>
    </p>
    {{end}}
    <a href="{{.ConsoleURL}}" style="display: block; padding: 15px; border-radius: 14px; background: #2456d6; color: #ffffff;
      font-weight: 600; text-align: center; text-decoration: none">See all open reports</a>
    <p style="color: #5c6578; font-size: 13px">You get this mail as a Zanat moderator, at most once an hour.</p>
  </div>
</body>
</html>
