package: api
output: api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  apply-chi-middleware-first-to-last: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-enum-validate: true
  skip-prune: true
  overlay:
    path: overlay.yaml
  type-mapping:
    integer:
      formats:
        int32: { type: int }
    string:
      formats:
        date: { type: Date }
        date-time: { type: Timestamp }
