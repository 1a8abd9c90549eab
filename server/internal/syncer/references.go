package syncer

import (
	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
)

// reference is a record id in a change, with the path of the field that holds it.
type reference struct {
	field string
	id    uuid.UUID
}

func newReferences(field string, ids ...uuid.UUID) []reference {
	references := make([]reference, len(ids))
	for index, id := range ids {
		references[index] = reference{field: field, id: id}
	}
	return references
}

func newOptionalReference(field string, id *uuid.UUID) []reference {
	if id == nil {
		return nil
	}
	return newReferences(field, *id)
}

func addReferencesToScope(scope *postgres.PushScope, references []reference) {
	for _, reference := range references {
		scope.RecordIDs = append(scope.RecordIDs, reference.id)
	}
}

// checkReferences refuses an id that belongs to another family. It accepts an id that no family has, so that a failed
// save, which the device can retry, does not also fail every later change that refers to its record.
func checkReferences(push *postgres.Push, references []reference) error {
	for _, reference := range references {
		// A former member knows the family's id, and could give it to a record of another family.
		if push.ForeignRecordIDs[reference.id] && reference.id != push.Row.ID {
			return newNotFoundError(reference.field, reference.id)
		}
	}
	return nil
}

func newNotFoundError(field string, id uuid.UUID) error {
	return problem.New(api.ErrorCodeNotFound, "%s: the family has no record %s", field, id)
}
