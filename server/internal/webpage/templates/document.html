<!doctype html>
<html lang="{{getLocale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{template "title" .}} · Zanat</title>
  {{block "metadata" .}}{{end}}
  <link rel="icon" href="/static/app-icon.svg">
  <style>{{getStylesheet}}</style>
</head>
<body>
{{template "body" .}}
</body>
</html>
