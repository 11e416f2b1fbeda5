package: api
output: internal/api/api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
  # Keeps the schemas that only socket events and stored payloads use.
  skip-prune: true
  # httpserver/media.go serves downloads, because a range response needs the *http.Request.
  exclude-operation-ids: [downloadMedia]
