package syncer

import (
	"encoding/json"
	"slices"
	"time"

	"github.com/google/uuid"

	"tallyberry/server/internal/postgres"
)

// readOnlyFields are the fields that an edit cannot change directly.
var readOnlyFields = []string{"id", "familyId", "inviteCode", "balance", "lifetimeEarned", "createdAt", "updatedAt"}

// pairedFields maps a field to the one that it is validated with. Changing either changes both, so that a merge never
// combines halves of two edits.
var pairedFields = map[string]string{
	"minAge": "maxAge", "maxAge": "minAge",
	"pinHash": "pinSalt", "pinSalt": "pinHash",
	"parentPinHash": "parentPinSalt", "parentPinSalt": "parentPinHash",
}

// jsonRecord is a record whose fields can be addressed by the names that changedFields uses.
type jsonRecord struct {
	fields    map[string]json.RawMessage
	updatedAt time.Time
}

// mergeRecord takes from edit each of changedFields, or every field if that is nil, whose stored value is older than
// edit's updatedAt.
func mergeRecord[Record any](
	stored postgres.Versioned[Record], edit Record, changedFields []string,
) (postgres.Versioned[Record], error) {
	merged := postgres.Versioned[Record]{FieldTimes: postgres.FieldTimes{}}
	target, err := toJSONRecord(stored.Record)
	if err != nil {
		return merged, err
	}
	source, err := toJSONRecord(edit)
	if err != nil {
		return merged, err
	}

	for name := range target.fields {
		if slices.Contains(readOnlyFields, name) {
			continue
		}
		editedAt, hasOwnTime := stored.FieldTimes[name]
		if !hasOwnTime {
			editedAt = target.updatedAt
		}
		if isFieldChanged(changedFields, name) && source.updatedAt.After(editedAt) {
			target.fields[name] = source.fields[name]
			editedAt = source.updatedAt
		}
		if editedAt.After(target.updatedAt) {
			target.fields["updatedAt"] = source.fields["updatedAt"]
		}
		merged.FieldTimes[name] = editedAt
	}
	err = copyJSON(target.fields, &merged.Record)
	return merged, err
}

// newFamilyRecord returns record as a new row of the family, with every field edited at its updatedAt.
func newFamilyRecord[Record any](record Record, familyID uuid.UUID) (postgres.Versioned[Record], error) {
	err := copyJSON(map[string]uuid.UUID{"familyId": familyID}, &record)
	return postgres.Versioned[Record]{Record: record, FieldTimes: postgres.FieldTimes{}}, err
}

func isFieldChanged(changedFields []string, name string) bool {
	if changedFields == nil || slices.Contains(changedFields, name) {
		return true
	}
	pairedName, isPaired := pairedFields[name]
	return isPaired && slices.Contains(changedFields, pairedName)
}

func toJSONRecord(record any) (jsonRecord, error) {
	var converted jsonRecord
	if err := copyJSON(record, &converted.fields); err != nil {
		return converted, err
	}
	err := json.Unmarshal(converted.fields["updatedAt"], &converted.updatedAt)
	return converted, err
}

// copyJSON sets each field of target that source has, matching them by JSON name.
func copyJSON(source, target any) error {
	data, err := json.Marshal(source)
	if err != nil {
		return err
	}
	return json.Unmarshal(data, target)
}
