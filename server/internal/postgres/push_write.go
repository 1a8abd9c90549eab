package postgres

import (
	"context"
	"time"

	"tallyberry/server/api"
)

func (p *Push) writeFamily(ctx context.Context, record api.Family, fieldTimes FieldTimes) error {
	return p.queries.UpdateFamily(ctx, UpdateFamilyParams{
		ID:               p.Row.ID,
		Name:             record.Name,
		CurrencyName:     record.CurrencyName,
		CurrencySingular: record.CurrencySingular,
		Theme:            string(record.Theme),
		TimeZone:         record.TimeZone,
		ParentPinHash:    record.ParentPinHash,
		ParentPinSalt:    record.ParentPinSalt,
		KioskEnabled:     record.KioskEnabled,
		UpdatedAt:        time.Time(record.UpdatedAt),
		FieldUpdatedAt:   fieldTimes,
		ChangedAt:        p.allocateChangedAt(),
	})
}

func (p *Push) writeChild(ctx context.Context, record api.Child, fieldTimes FieldTimes) error {
	return p.queries.UpsertChild(ctx, UpsertChildParams{
		ID:               record.ID,
		FamilyID:         p.Row.ID,
		Name:             record.Name,
		BirthYear:        record.BirthYear,
		AvatarID:         string(record.AvatarID),
		Color:            string(record.Color),
		PinHash:          record.PinHash,
		PinSalt:          record.PinSalt,
		Archived:         record.Archived,
		SortIndex:        record.SortIndex,
		DisplayMode:      (*string)(record.DisplayMode),
		GoalRewardID:     record.GoalRewardID,
		EarnedBadgeIDs:   record.EarnedBadgeIDs,
		LastCelebratedAt: (*time.Time)(record.LastCelebratedAt),
		Pauses:           record.Pauses,
		Deleted:          record.Deleted,
		UpdatedAt:        time.Time(record.UpdatedAt),
		FieldUpdatedAt:   fieldTimes,
		ChangedAt:        p.allocateChangedAt(),
	})
}

func (p *Push) writeTask(ctx context.Context, record api.Task, fieldTimes FieldTimes) error {
	return p.queries.UpsertTask(ctx, UpsertTaskParams{
		ID:                 record.ID,
		FamilyID:           p.Row.ID,
		Title:              record.Title,
		Icon:               record.Icon,
		Value:              record.Value,
		Frequency:          string(record.Frequency),
		ChildIDs:           record.ChildIDs,
		NeedsApproval:      record.NeedsApproval,
		MinAge:             record.MinAge,
		MaxAge:             record.MaxAge,
		SortIndex:          record.SortIndex,
		Active:             record.Active,
		TemplateID:         record.TemplateID,
		Weekdays:           record.Weekdays,
		AlternateWeekStart: (*time.Time)(record.AlternateWeekStart),
		IsOneTime:          record.IsOneTime,
		TimeOfDay:          string(record.TimeOfDay),
		AssignmentMode:     string(record.AssignmentMode),
		CreatedDate:        (*time.Time)(record.CreatedDate),
		Deleted:            record.Deleted,
		UpdatedAt:          time.Time(record.UpdatedAt),
		FieldUpdatedAt:     fieldTimes,
		ChangedAt:          p.allocateChangedAt(),
	})
}

func (p *Push) writeReward(ctx context.Context, record api.Reward, fieldTimes FieldTimes) error {
	return p.queries.UpsertReward(ctx, UpsertRewardParams{
		ID:             record.ID,
		FamilyID:       p.Row.ID,
		Title:          record.Title,
		Icon:           record.Icon,
		Cost:           record.Cost,
		WeeklyStock:    record.WeeklyStock,
		StockPerChild:  record.StockPerChild,
		ChildIDs:       record.ChildIDs,
		NeedsApproval:  record.NeedsApproval,
		SortIndex:      record.SortIndex,
		Active:         record.Active,
		TemplateID:     record.TemplateID,
		Deleted:        record.Deleted,
		UpdatedAt:      time.Time(record.UpdatedAt),
		FieldUpdatedAt: fieldTimes,
		ChangedAt:      p.allocateChangedAt(),
	})
}

func (p *Push) writeHouseRule(ctx context.Context, record api.HouseRule, fieldTimes FieldTimes) error {
	return p.queries.UpsertHouseRule(ctx, UpsertHouseRuleParams{
		ID:             record.ID,
		FamilyID:       p.Row.ID,
		Title:          record.Title,
		Icon:           record.Icon,
		Amount:         record.Amount,
		SortIndex:      record.SortIndex,
		Deleted:        record.Deleted,
		UpdatedAt:      time.Time(record.UpdatedAt),
		FieldUpdatedAt: fieldTimes,
		ChangedAt:      p.allocateChangedAt(),
	})
}

func (p *Push) writeTransaction(ctx context.Context, record api.Transaction) error {
	return p.queries.UpsertTransaction(ctx, UpsertTransactionParams{
		ID:            record.ID,
		FamilyID:      p.Row.ID,
		ChildID:       record.ChildID,
		Kind:          string(record.Kind),
		RefID:         record.RefID,
		Title:         record.Title,
		Amount:        record.Amount,
		Status:        string(record.Status),
		StatusReason:  (*string)(record.StatusReason),
		Actor:         string(record.Actor),
		ParentUID:     record.ParentUID,
		CreatedAt:     time.Time(record.CreatedAt),
		LocalDate:     time.Time(record.LocalDate),
		DecidedAt:     (*time.Time)(record.DecidedAt),
		FulfilledAt:   (*time.Time)(record.FulfilledAt),
		RejectionNote: record.RejectionNote,
		LimitKey:      record.LimitKey,
		LimitCount:    record.LimitCount,
		DeviceID:      record.DeviceID,
		ChangedAt:     p.allocateChangedAt(),
	})
}
