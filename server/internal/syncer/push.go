package syncer

import (
	"context"
	"errors"
	"maps"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/postgres"
	"tallyberry/server/internal/problem"
)

// change is one element of a push.
type change struct {
	// id is the changeId as it was sent, which need not be a UUID.
	id        string
	operation operation
}

// operation is the effect of a change.
type operation interface {
	// extendScope adds everything that apply reads.
	extendScope(scope *postgres.PushScope)
	// apply refuses the change by returning a [problem.Error] before its first write. Any other error aborts the push.
	apply(ctx context.Context, push *postgres.Push, pusherUID uuid.UUID) error
}

// Push applies rawChanges in order, in one database transaction.
func (s *Service) Push(
	ctx context.Context, pusherUID, familyID uuid.UUID, rawChanges []api.Change,
) (api.PushResponse, error) {
	scope := postgres.PushScope{FamilyID: familyID}
	changes := make([]change, len(rawChanges))
	for index, rawChange := range rawChanges {
		changes[index] = s.decoder.decodeChange(rawChange)
		changes[index].operation.extendScope(&scope)
		if changeID, err := uuid.Parse(changes[index].id); err == nil {
			scope.ChangeIDs = append(scope.ChangeIDs, changeID)
		}
	}

	results := make([]api.ChangeResult, len(changes))
	push, err := s.store.RunPush(ctx, scope, func(push *postgres.Push) error {
		if !push.HasMember(pusherUID) {
			return problem.ErrNotFamilyMember
		}
		for index, change := range changes {
			result, err := applyOnce(ctx, push, pusherUID, change)
			if err != nil {
				return err
			}
			results[index] = api.ChangeResult{
				ChangeID: change.id, Status: result.Status, Code: (*api.ErrorCode)(result.Code), Detail: result.Detail,
			}
		}
		return nil
	})
	if err != nil {
		return api.PushResponse{}, err
	}
	// A replay publishes too, in case the server of the first attempt stopped between its commit and this call.
	s.notifier.Publish(ctx, familyID)
	return api.PushResponse{Results: results, Records: collectNamedRecords(push, scope)}, nil
}

// applyOnce returns the stored result of a change that was pushed before. Otherwise it applies the change and stores
// its result.
func applyOnce(
	ctx context.Context, push *postgres.Push, pusherUID uuid.UUID, change change,
) (postgres.ChangeResult, error) {
	changeID, parseError := uuid.Parse(change.id)
	hasValidID := parseError == nil
	if stored, isReplay := push.Results[changeID]; hasValidID && isReplay {
		return stored, nil
	}

	result := postgres.ChangeResult{ChangeID: changeID, FamilyID: push.Row.ID, Status: http.StatusOK}
	err := change.operation.apply(ctx, push, pusherUID)
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		result.Status, result.Code, result.Detail = refusal.Status(), new(string(refusal.Code)), new(refusal.Detail)
	} else if err != nil {
		return result, err
	}
	if !hasValidID {
		return result, nil
	}
	return result, push.InsertResult(ctx, result)
}

func collectNamedRecords(push *postgres.Push, scope postgres.PushScope) api.Records {
	records := newEmptyRecords()
	if family, exists := push.Families.Get(scope.FamilyID); exists && slices.Contains(scope.RecordIDs, scope.FamilyID) {
		records.Family = &family.Record
	}
	records.Children = push.Children.ListRecords()
	records.Tasks = push.Tasks.ListRecords()
	records.Rewards = push.Rewards.ListRecords()
	records.HouseRules = push.HouseRules.ListRecords()
	records.Transactions = slices.AppendSeq(records.Transactions, maps.Values(push.Transactions))
	return records
}
