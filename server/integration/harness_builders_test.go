package integration

import (
	"fmt"
	"maps"

	"github.com/google/uuid"
)

// object is a JSON object. Requests are untyped so that tests can omit fields and send invalid ones.
type object map[string]any

// with returns a copy in which name has value.
func (o object) with(name string, value any) object {
	return o.withFields(object{name: value})
}

// withFields returns a copy that also has fields.
func (o object) withFields(fields object) object {
	copied := maps.Clone(o)
	maps.Copy(copied, fields)
	return copied
}

// without returns a copy that lacks name.
func (o object) without(name string) object {
	copied := maps.Clone(o)
	delete(copied, name)
	return copied
}

// editedAt returns a copy whose updatedAt is the given number of minutes after that of a new record.
func (o object) editedAt(minute int) object {
	return o.with("updatedAt", formatMinute(minute))
}

func (o object) getID() uuid.UUID {
	return o["id"].(uuid.UUID)
}

// formatMinute returns a time in 2100, which is later than the creation of any family.
func formatMinute(minute int) string {
	return fmt.Sprintf("2100-01-01T00:%02d:00.000Z", minute)
}

func newEmail() string {
	return uuid.NewString() + "@example.com"
}

// The record builders set only the required fields.

func newFamilyRequest() object {
	return object{
		"name": "The Okafors", "currencyName": "stars", "theme": "berry", "timeZone": "America/New_York",
		"parentPinHash": "parent hash", "parentPinSalt": "parent salt",
	}
}

func newFamilyRecord(id uuid.UUID) object {
	return newFamilyRequest().with("id", id).with("kioskEnabled", false).editedAt(0)
}

func newChild() object {
	return object{
		"id": uuid.New(), "name": "Amara", "birthYear": 2018, "avatarId": "owl", "color": "teal",
		"pinHash": "child hash", "pinSalt": "child salt", "archived": false,
	}.editedAt(0)
}

func newTask() object {
	return object{
		"id": uuid.New(), "title": "Reading time", "icon": "book", "value": 5, "frequency": "daily",
		"childIds": []any{}, "needsApproval": false, "sortIndex": 0, "active": true,
	}.editedAt(0)
}

func newReward() object {
	return object{
		"id": uuid.New(), "title": "Movie pick", "icon": "movie", "cost": 20, "needsApproval": false,
		"sortIndex": 0, "active": true,
	}.editedAt(0)
}

func newHouseRule() object {
	return object{"id": uuid.New(), "title": "Shouting", "icon": "bullhorn", "amount": 3}.editedAt(0)
}

func newEarning(child object, amount int) object {
	return object{
		"id": uuid.New(), "childId": child.getID(), "kind": "earn", "title": "Reading time", "amount": amount,
		"status": "approved", "actor": "child", "createdAt": formatMinute(0), "localDate": "2100-01-01",
		"deviceId": "tablet",
	}
}

func newBonus(child object) object {
	return newEarning(child, 1).with("actor", "parent")
}

func newRedemption(child object, cost int) object {
	return newEarning(child, -cost).with("kind", "redeem")
}

func newDeduction(child object, amount int) object {
	return newEarning(child, -amount).with("kind", "deduct").with("actor", "parent")
}

// newDailyCompletion returns an earning of 5 whose limit allows one per family.
func newDailyCompletion(child object) object {
	return newEarning(child, 5).with("limitKey", "reading/2100-01-01").with("limitCount", 1)
}

func newChange(changeType string) object {
	return object{"changeId": uuid.New(), "deviceId": "tablet", "type": changeType}
}

func saveFamily(record object) object    { return newChange("saveFamily").with("record", record) }
func saveChild(record object) object     { return newChange("saveChild").with("record", record) }
func saveTask(record object) object      { return newChange("saveTask").with("record", record) }
func saveReward(record object) object    { return newChange("saveReward").with("record", record) }
func saveHouseRule(record object) object { return newChange("saveHouseRule").with("record", record) }

// withChangedFields returns a copy of a save change that lists only names as edited.
func (o object) withChangedFields(names ...string) object {
	return o.with("changedFields", append([]string{}, names...))
}

func createTransaction(record object) object {
	return newChange("createTransaction").with("record", record)
}

func decideTransaction(transaction object, action string) object {
	change := newChange("decideTransaction").with("transactionId", transaction.getID())
	return change.with("action", action).with("decidedAt", formatMinute(1))
}

func buildChanges(count int, build func() object) []any {
	changes := make([]any, count)
	for index := range changes {
		changes[index] = build()
	}
	return changes
}
