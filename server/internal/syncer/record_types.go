package syncer

import (
	"cmp"
	"fmt"
	"time"

	"tallyberry/server/api"
	"tallyberry/server/internal/family"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
)

// recordType holds what differs between the editable record types. The fields from validate on are optional.
type recordType[Record any] struct {
	getTable func(*postgres.Push) *postgres.Table[Record]
	// maxCount is ten times the app's limit, so that two offline devices cannot lose work to it. It is 0 if a push
	// cannot create records of this type.
	maxCount  int
	isDeleted func(Record) bool
	// validate checks the rules that the OpenAPI schema cannot express.
	validate       func(Record) error
	listReferences func(Record) []reference
	// completeEdit returns edit with the stored value of each omitted field whose default must not be merged.
	completeEdit func(stored, edit Record) Record
	// archive replaces the deletion of a record that has transactions, by setting the field named archiveField.
	archive      func(*Record)
	archiveField string
}

var familyType = &recordType[api.Family]{
	getTable:  func(push *postgres.Push) *postgres.Table[api.Family] { return push.Families },
	isDeleted: func(api.Family) bool { return false },
	validate:  func(record api.Family) error { return family.ValidateTimeZone("record.timeZone", record.TimeZone) },
	completeEdit: func(stored, edit api.Family) api.Family {
		// Without its salt, no PIN would match parentPinHash.
		edit.ParentPinSalt = cmp.Or(edit.ParentPinSalt, stored.ParentPinSalt)
		return edit
	},
}

var childType = &recordType[api.Child]{
	getTable:  func(push *postgres.Push) *postgres.Table[api.Child] { return push.Children },
	maxCount:  200,
	isDeleted: func(child api.Child) bool { return child.Deleted },
	validate:  validatePauses,
	listReferences: func(child api.Child) []reference {
		return newOptionalReference("record.goalRewardId", child.GoalRewardID)
	},
	archive:      func(child *api.Child) { child.Deleted, child.Archived = false, true },
	archiveField: "archived",
}

var taskType = &recordType[api.Task]{
	getTable:       func(push *postgres.Push) *postgres.Table[api.Task] { return push.Tasks },
	maxCount:       2_000,
	isDeleted:      func(task api.Task) bool { return task.Deleted },
	validate:       validateAgeRange,
	listReferences: func(task api.Task) []reference { return newReferences("record.childIds", task.ChildIDs...) },
	archive:        func(task *api.Task) { task.Deleted, task.Active = false, false },
	archiveField:   "active",
}

var rewardType = &recordType[api.Reward]{
	getTable:       func(push *postgres.Push) *postgres.Table[api.Reward] { return push.Rewards },
	maxCount:       2_000,
	isDeleted:      func(reward api.Reward) bool { return reward.Deleted },
	listReferences: func(reward api.Reward) []reference { return newReferences("record.childIds", reward.ChildIDs...) },
	archive:        func(reward *api.Reward) { reward.Deleted, reward.Active = false, false },
	archiveField:   "active",
}

var houseRuleType = &recordType[api.HouseRule]{
	getTable:  func(push *postgres.Push) *postgres.Table[api.HouseRule] { return push.HouseRules },
	maxCount:  1_000,
	isDeleted: func(rule api.HouseRule) bool { return rule.Deleted },
}

func validatePauses(child api.Child) error {
	for index, pause := range child.Pauses {
		if time.Time(pause.EndDate).Before(time.Time(pause.StartDate)) {
			return problem.NewInvalidField(fmt.Sprintf("record.pauses.%d.endDate", index), "must not precede startDate")
		}
	}
	return nil
}

func validateAgeRange(task api.Task) error {
	if task.MinAge != nil && task.MaxAge != nil && *task.MinAge > *task.MaxAge {
		return problem.NewInvalidField("record.minAge", "%d exceeds maxAge %d", *task.MinAge, *task.MaxAge)
	}
	return nil
}
