package integration

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestEveryFamilyFieldCanBeEdited(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	expected := newFamilyRecord(owner.family.ID).withFields(object{
		"name": "Okafor-Lee", "currencyName": "berries", "currencySingular": "berry", "theme": "space",
		"timeZone": "Asia/Calcutta", "parentPinHash": "new hash", "parentPinSalt": "new salt", "kioskEnabled": true,
		"inviteCode": owner.family.InviteCode, "createdAt": owner.family.CreatedAt,
	})
	owner.applyChanges(saveFamily(expected))

	actual := owner.pullFirstPage().Records.Family

	assert.JSONEq(t, encodeJSON(t, expected), encodeJSON(t, actual))
}

func TestEveryChildFieldCanBeEdited(t *testing.T) {
	t.Parallel()
	owner, child := newOwner(t, sharedServer), newChild()
	expected := child.editedAt(1).withFields(object{
		"name": "Zoë", "birthYear": 2012, "avatarId": "bee", "color": "gold", "pinHash": "new hash",
		"pinSalt": "new salt", "archived": true, "sortIndex": 3, "displayMode": "teen", "goalRewardId": uuid.New(),
		"earnedBadgeIds": []string{"first-task"}, "lastCelebratedAt": formatMinute(2), "deleted": true,
		"pauses":   []object{{"startDate": "2100-01-01", "endDate": "2100-01-07"}},
		"familyId": owner.family.ID, "balance": 0, "lifetimeEarned": 0,
	})
	owner.applyChanges(saveChild(child), saveChild(expected))

	actual := owner.pullFirstPage().Records.Children[0]

	assert.JSONEq(t, encodeJSON(t, expected), encodeJSON(t, actual))
}

func TestEveryTaskFieldCanBeEdited(t *testing.T) {
	t.Parallel()
	owner, task := newOwner(t, sharedServer), newTask()
	expected := task.editedAt(1).withFields(object{
		"title": "Dishes", "icon": "dishwasher", "value": 7, "frequency": "weekly", "childIds": []any{uuid.New()},
		"needsApproval": true, "minAge": 6, "maxAge": 12, "sortIndex": 3, "active": false, "templateId": "dishes",
		"weekdays": []int{2, 4}, "alternateWeekStart": "2100-01-04", "isOneTime": true, "timeOfDay": "evening",
		"assignmentMode": "rotation", "createdDate": "2100-01-01", "deleted": true, "familyId": owner.family.ID,
	})
	owner.applyChanges(saveTask(task), saveTask(expected))

	actual := owner.pullFirstPage().Records.Tasks[0]

	assert.JSONEq(t, encodeJSON(t, expected), encodeJSON(t, actual))
}

func TestEveryRewardFieldCanBeEdited(t *testing.T) {
	t.Parallel()
	owner, reward := newOwner(t, sharedServer), newReward()
	expected := reward.editedAt(1).withFields(object{
		"title": "Ice cream", "icon": "ice-cream", "cost": 15, "weeklyStock": 2, "stockPerChild": true,
		"childIds": []any{uuid.New()}, "needsApproval": true, "sortIndex": 3, "active": false,
		"templateId": "ice-cream", "deleted": true, "familyId": owner.family.ID,
	})
	owner.applyChanges(saveReward(reward), saveReward(expected))

	actual := owner.pullFirstPage().Records.Rewards[0]

	assert.JSONEq(t, encodeJSON(t, expected), encodeJSON(t, actual))
}

func TestEveryHouseRuleFieldCanBeEdited(t *testing.T) {
	t.Parallel()
	owner, rule := newOwner(t, sharedServer), newHouseRule()
	expected := rule.editedAt(1).withFields(object{
		"title": "Hitting", "icon": "hand-back-left", "amount": 9, "sortIndex": 3, "deleted": true,
		"familyId": owner.family.ID,
	})
	owner.applyChanges(saveHouseRule(rule), saveHouseRule(expected))

	actual := owner.pullFirstPage().Records.HouseRules[0]

	assert.JSONEq(t, encodeJSON(t, expected), encodeJSON(t, actual))
}

func TestEveryTransactionFieldIsStored(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	expected := newRedemption(owner.addChild(0), 4).withFields(object{
		"refId": uuid.New(), "status": "rejected", "statusReason": "undone", "actor": "parent",
		"parentUid": owner.parent.UID, "decidedAt": formatMinute(2), "fulfilledAt": formatMinute(1),
		"rejectionNote": "Next week", "limitKey": "movie/2100-W01", "limitCount": 2, "familyId": owner.family.ID,
	})
	owner.applyChanges(createTransaction(expected))

	actual := owner.pullFirstPage().Records.Transactions[0]

	assert.JSONEq(t, encodeJSON(t, expected), encodeJSON(t, actual))
}

func TestOmittedAndNullFieldsTakeTheirDefaults(t *testing.T) {
	t.Parallel()
	owner, task := newOwner(t, sharedServer), newTask()

	actual := owner.applyChanges(saveTask(task.with("weekdays", nil).with("minAge", nil))).Tasks[0]

	expected := task.withFields(object{
		"minAge": nil, "maxAge": nil, "templateId": nil, "weekdays": []int{1, 2, 3, 4, 5, 6, 7},
		"alternateWeekStart": nil, "isOneTime": false, "timeOfDay": "any", "assignmentMode": "perChild",
		"createdDate": nil, "deleted": false, "familyId": owner.family.ID,
	})
	assert.JSONEq(t, encodeJSON(t, expected), encodeJSON(t, actual))
}

func TestNewRecordIgnoresServerOwnedAndUnknownFields(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)
	child := newChild().withFields(object{"familyId": "", "balance": 900, "lifetimeEarned": "all", "synced": false})

	actual := owner.applyChanges(saveChild(child)).Children[0]

	assert.Equal(t, owner.family.ID, actual.FamilyID)
	assert.Zero(t, actual.Balance)
}

func TestEditCannotSetTheBalance(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)

	actual := owner.applyChanges(saveChild(owner.addChild(5).with("balance", 900).editedAt(1))).Children[0].Balance

	assert.Equal(t, 5, actual)
}

func TestEditCannotSetTheInviteCode(t *testing.T) {
	t.Parallel()
	owner := newOwner(t, sharedServer)

	actual := owner.applyChanges(saveFamily(newFamilyRecord(owner.family.ID).with("inviteCode", "AAAAAAAA"))).Family

	assert.Equal(t, owner.family.InviteCode, actual.InviteCode)
}

func TestTextLengthCountsCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	expected := strings.Repeat("🍓", 40)

	actual := newOwner(t, sharedServer).applyChanges(saveTask(newTask().with("title", " "+expected+" "))).Tasks[0].Title

	assert.Equal(t, expected, actual)
}

func TestTimestampsAreReturnedInUTCWithMilliseconds(t *testing.T) {
	t.Parallel()
	cases := map[string]string{
		"2100-01-01T02:00:00+02:00":      "2100-01-01T00:00:00.000Z",
		"0001-01-01T00:00:00Z":           "0001-01-01T00:00:00.000Z",
		"9999-12-31T23:59:59.999999999Z": "9999-12-31T23:59:59.999Z",
	}
	for input, expected := range cases {
		t.Run(input, func(t *testing.T) {
			t.Parallel()
			owner := newOwner(t, sharedServer)
			owner.applyChanges(saveTask(newTask().with("updatedAt", input)))

			actual := string(owner.sendPull("").body)

			assert.Contains(t, actual, `"updatedAt":"`+expected+`"`)
		})
	}
}
