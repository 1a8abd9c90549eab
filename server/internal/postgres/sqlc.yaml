version: '2'
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries
    gen:
      go:
        package: postgres
        out: .
        sql_package: pgx/v5
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_files_suffix: .gen
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        query_parameter_limit: 2
        initialisms: [id, uid]
        rename: { ids: IDs, child_ids: ChildIDs, earned_badge_ids: EarnedBadgeIDs }
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: date, go_type: time.Time }
          - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: pg_catalog.int8, go_type: int }
          - { db_type: bigint, go_type: int }
          - { column: '*.field_updated_at', go_type: { type: FieldTimes } }
          - { column: children.pauses, go_type: { import: tallyberry/server/api, type: Pause, slice: true } }
