package syncer

import (
	"context"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
	"tallyberry/server/internal/schema"
)

// changeTypes maps the `type` of a change to its OpenAPI schema, and to the parser of JSON that satisfies the schema.
var changeTypes = map[string]struct {
	schemaName string
	parse      func(validJSON []byte) (operation, error)
}{
	"saveFamily":        {"SaveFamilyChange", familyType.parseSave},
	"saveChild":         {"SaveChildChange", childType.parseSave},
	"saveTask":          {"SaveTaskChange", taskType.parseSave},
	"saveReward":        {"SaveRewardChange", rewardType.parseSave},
	"saveHouseRule":     {"SaveHouseRuleChange", houseRuleType.parseSave},
	"createTransaction": {"CreateTransactionChange", parseCreateTransaction},
	"decideTransaction": {"DecideTransactionChange", parseDecideTransaction},
}

type decoder struct {
	schemas openapi3.Schemas
}

func newDecoder() (*decoder, error) {
	document, err := schema.LoadDocument()
	if err != nil {
		return nil, err
	}
	return &decoder{schemas: document.Components.Schemas}, nil
}

// decodeChange cannot fail: a malformed change becomes an [invalidChange], which affects no other change of the push.
func (d *decoder) decodeChange(data []byte) change {
	value, err := schema.ParseJSON(data)
	object, isObject := value.(map[string]any)
	if err != nil || !isObject {
		return change{operation: invalidChange{err: problem.NewInvalidField("change", "must be an object")}}
	}
	id, _ := object["changeId"].(string)
	operation, err := d.decodeOperation(object)
	if err != nil {
		operation = invalidChange{err: err, namedIDs: findNamedIDs(object)}
	}
	return change{id: id, operation: operation}
}

func (d *decoder) decodeOperation(object map[string]any) (operation, error) {
	typeName, _ := object["type"].(string)
	changeType, isKnown := changeTypes[typeName]
	if !isKnown {
		return nil, problem.NewInvalidField("type", "must be a known change type")
	}
	validJSON, err := schema.Validate(d.schemas[changeType.schemaName].Value, object)
	if err != nil {
		return nil, err
	}
	return changeType.parse(validJSON)
}

// findNamedIDs returns the record.id and transactionId of a malformed change, where they are UUIDs.
func findNamedIDs(object map[string]any) []uuid.UUID {
	record, _ := object["record"].(map[string]any)
	var ids []uuid.UUID
	for _, value := range []any{record["id"], object["transactionId"]} {
		text, _ := value.(string)
		if id, err := uuid.Parse(text); err == nil {
			ids = append(ids, id)
		}
	}
	return ids
}

// invalidChange is a change that failed validation. It still loads the records that it names, because the device
// reverts its row to the version in the response, and removes the row if there is none.
type invalidChange struct {
	err      error
	namedIDs []uuid.UUID
}

func (c invalidChange) extendScope(scope *postgres.PushScope) {
	scope.RecordIDs = append(scope.RecordIDs, c.namedIDs...)
	scope.TransactionIDs = append(scope.TransactionIDs, c.namedIDs...)
}

func (c invalidChange) apply(context.Context, *postgres.Push, uuid.UUID) error {
	return c.err
}
