package integration

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// listInvalidChangesByField returns invalid changes, grouped by the field that their result must name.
func listInvalidChangesByField(familyID uuid.UUID, child object) map[string][]any {
	task, earning := newTask(), newEarning(child, 5)
	adjustment := newDeduction(child, 1).with("kind", "adjust")
	reversedPause := object{"startDate": "2100-01-02", "endDate": "2100-01-01"}
	return map[string][]any{
		"change":        {nil, 7, "saveTask", []any{}, json.Number("1e999")},
		"type":          {object{}, newChange("deleteTask"), saveTask(task).with("type", 7)},
		"changeId":      {saveTask(task).without("changeId"), saveTask(task).with("changeId", "7\x00")},
		"deviceId":      {saveTask(task).without("deviceId")},
		"record":        {newChange("saveTask"), saveTask(task).with("record", "task")},
		"changedFields": {saveTask(task).with("changedFields", "title")},
		"action":        {decideTransaction(earning, "delete")},
		"rejectionNote": {decideTransaction(earning, "reject").with("rejectionNote", strings.Repeat("a", 201))},
		"record.id":     {saveTask(task.with("id", "7"))},
		"record.title": {
			saveTask(task.with("title", " ")),
			saveTask(task.with("title", nil)),
			saveTask(task.with("title", "a\x00b")),
			saveTask(task.with("title", strings.Repeat("a", 41))),
		},
		"record.value": {
			saveTask(task.with("value", "5")),
			saveTask(task.with("value", 1.5)),
			saveTask(task.with("value", 1001)),
			saveTask(task.with("value", json.Number("1e999"))),
		},
		"record.sortIndex":        {saveTask(task.with("sortIndex", int64(1)<<31)), saveTask(task.with("sortIndex", 1e30))},
		"record.childIds.0":       {saveTask(task.with("childIds", []any{nil}))},
		"record.weekdays":         {saveTask(task.with("weekdays", []int{1, 1}))},
		"record.minAge":           {saveTask(task.with("minAge", 10).with("maxAge", 9))},
		"record.timeZone":         {saveFamily(newFamilyRecord(familyID).with("timeZone", "Mars/Olympus"))},
		"record.earnedBadgeIds.0": {saveChild(child.with("earnedBadgeIds", []string{"\x00"}))},
		"record.pauses.0.endDate": {saveChild(child.with("pauses", []any{reversedPause}))},
		"record.updatedAt": {
			saveTask(task.with("updatedAt", "2100-02-30T00:00:00Z")),
			saveTask(task.with("updatedAt", "9999-12-31T23:59:59-10:00")),
			saveTask(task.with("updatedAt", "0001-01-01T00:00:00+10:00")),
		},
		"record.localDate": {
			createTransaction(earning.with("localDate", "2100-02-30")),
			createTransaction(earning.with("localDate", "0000-01-01")),
		},
		"record.amount": {createTransaction(newEarning(child, -5)), createTransaction(newRedemption(child, -5))},
		"record.actor": {
			createTransaction(newDeduction(child, 1).with("actor", "child")),
			createTransaction(adjustment.with("actor", "child")),
		},
	}
}

func TestInvalidChangeNamesItsFieldAndAffectsNoOtherChange(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	for field, changes := range listInvalidChangesByField(owner.family.ID, owner.addChild(10)) {
		for _, change := range changes {
			actual := owner.pushChanges(saveReward(newReward()), change, saveReward(newReward()))

			expected := []outcome{outcomeOK, outcomeInvalidRequest, outcomeOK}
			require.Equal(t, expected, listOutcomes(actual), encodeJSON(t, change))
			assert.Regexp(t, "^"+field+": ", *actual.Results[1].Detail)
		}
	}
}

func TestInvalidChangeReturnsTheStoredRecord(t *testing.T) {
	t.Parallel()
	owner, task := newOwner(t, sharedServer), newTask()
	expected := owner.applyChanges(saveTask(task))

	actual := owner.pushChanges(saveTask(task.with("value", "many").editedAt(1))).Records

	assert.Equal(t, expected, actual)
}

func TestInvalidFamilyChangeReturnsTheStoredFamily(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)

	actual := owner.pushChanges(saveFamily(newFamilyRecord(owner.family.ID).with("name", ""))).Records.Family

	assert.Equal(t, &owner.family, actual)
}

func TestPropertyInAnotherCaseCannotReplaceAValidatedOne(t *testing.T) {
	t.Parallel()
	task := newTask().with("minAge", 4).with("minage", -1)

	actual := newOwner(t, sharedServer).applyChanges(saveTask(task)).Tasks[0].MinAge

	assert.Equal(t, new(4), actual)
}
