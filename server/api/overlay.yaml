overlay: 1.0.0
info: { title: Go types of the Tallyberry API, version: 1.0.0 }
actions:
  - description: A response includes every nullable property.
    target: $.components.schemas.*.properties[?(@.nullable)]
    update: { x-omitempty: false }
  - description: Validation fills in defaults, so a property with a default is never absent.
    target: $.components.schemas.*.properties[?(@.default && !@.nullable)]
    update: { x-omitempty: false, x-go-type-skip-optional-pointer: true }
  - description: A stored record has every server-owned property.
    target: $.components.schemas.*.properties[?(@['x-server-owned'])]
    update: { x-omitempty: false, x-go-type-skip-optional-pointer: true }
  - description: Each change is validated and decoded separately.
    target: $.components.schemas.Change
    update: { x-go-type: json.RawMessage }
  - description: A cursor has microseconds, which Timestamp would truncate.
    target: $.paths['/sync/pull'].get.parameters[?(@.name == 'since')].schema
    update: { x-go-type: time.Time }
  - target: $.components.schemas.*.properties.childIds
    update: { x-go-name: ChildIDs }
  - target: $.components.schemas.Child.properties.earnedBadgeIds
    update: { x-go-name: EarnedBadgeIDs }
