package postgres

import "tallyberry/server/api"

// ToRecord returns the row as the API represents it.
func (row Family) ToRecord() api.Family {
	return api.Family{
		ID:               row.ID,
		Name:             row.Name,
		CurrencyName:     row.CurrencyName,
		CurrencySingular: row.CurrencySingular,
		Theme:            api.ThemeName(row.Theme),
		TimeZone:         row.TimeZone,
		InviteCode:       row.InviteCode,
		ParentPinHash:    row.ParentPinHash,
		ParentPinSalt:    row.ParentPinSalt,
		KioskEnabled:     row.KioskEnabled,
		CreatedAt:        api.Timestamp(row.CreatedAt),
		UpdatedAt:        api.Timestamp(row.UpdatedAt),
	}
}

// ToRecord returns the row as the API represents it.
func (row Child) ToRecord() api.Child {
	return api.Child{
		ID:               row.ID,
		FamilyID:         row.FamilyID,
		Name:             row.Name,
		BirthYear:        row.BirthYear,
		AvatarID:         api.AvatarID(row.AvatarID),
		Color:            api.HueName(row.Color),
		PinHash:          row.PinHash,
		PinSalt:          row.PinSalt,
		Archived:         row.Archived,
		Balance:          row.Balance,
		LifetimeEarned:   row.LifetimeEarned,
		SortIndex:        row.SortIndex,
		DisplayMode:      (*api.DisplayMode)(row.DisplayMode),
		GoalRewardID:     row.GoalRewardID,
		EarnedBadgeIDs:   row.EarnedBadgeIDs,
		LastCelebratedAt: (*api.Timestamp)(row.LastCelebratedAt),
		Pauses:           row.Pauses,
		Deleted:          row.Deleted,
		UpdatedAt:        api.Timestamp(row.UpdatedAt),
	}
}

// ToRecord returns the row as the API represents it.
func (row Task) ToRecord() api.Task {
	return api.Task{
		ID:                 row.ID,
		FamilyID:           row.FamilyID,
		Title:              row.Title,
		Icon:               row.Icon,
		Value:              row.Value,
		Frequency:          api.Frequency(row.Frequency),
		ChildIDs:           row.ChildIDs,
		NeedsApproval:      row.NeedsApproval,
		MinAge:             row.MinAge,
		MaxAge:             row.MaxAge,
		SortIndex:          row.SortIndex,
		Active:             row.Active,
		TemplateID:         row.TemplateID,
		Weekdays:           row.Weekdays,
		AlternateWeekStart: (*api.Date)(row.AlternateWeekStart),
		IsOneTime:          row.IsOneTime,
		TimeOfDay:          api.TaskTimeOfDay(row.TimeOfDay),
		AssignmentMode:     api.TaskAssignmentMode(row.AssignmentMode),
		CreatedDate:        (*api.Date)(row.CreatedDate),
		Deleted:            row.Deleted,
		UpdatedAt:          api.Timestamp(row.UpdatedAt),
	}
}

// ToRecord returns the row as the API represents it.
func (row Reward) ToRecord() api.Reward {
	return api.Reward{
		ID:            row.ID,
		FamilyID:      row.FamilyID,
		Title:         row.Title,
		Icon:          row.Icon,
		Cost:          row.Cost,
		WeeklyStock:   row.WeeklyStock,
		StockPerChild: row.StockPerChild,
		ChildIDs:      row.ChildIDs,
		NeedsApproval: row.NeedsApproval,
		SortIndex:     row.SortIndex,
		Active:        row.Active,
		TemplateID:    row.TemplateID,
		Deleted:       row.Deleted,
		UpdatedAt:     api.Timestamp(row.UpdatedAt),
	}
}

// ToRecord returns the row as the API represents it.
func (row HouseRule) ToRecord() api.HouseRule {
	return api.HouseRule{
		ID:        row.ID,
		FamilyID:  row.FamilyID,
		Title:     row.Title,
		Icon:      row.Icon,
		Amount:    row.Amount,
		SortIndex: row.SortIndex,
		Deleted:   row.Deleted,
		UpdatedAt: api.Timestamp(row.UpdatedAt),
	}
}

// ToRecord returns the row as the API represents it.
func (row Transaction) ToRecord() api.Transaction {
	return api.Transaction{
		ID:            row.ID,
		FamilyID:      row.FamilyID,
		ChildID:       row.ChildID,
		Kind:          api.TransactionKind(row.Kind),
		RefID:         row.RefID,
		Title:         row.Title,
		Amount:        row.Amount,
		Status:        api.TransactionStatus(row.Status),
		StatusReason:  (*api.StatusReason)(row.StatusReason),
		Actor:         api.Actor(row.Actor),
		ParentUID:     row.ParentUID,
		CreatedAt:     api.Timestamp(row.CreatedAt),
		LocalDate:     api.Date(row.LocalDate),
		DecidedAt:     (*api.Timestamp)(row.DecidedAt),
		FulfilledAt:   (*api.Timestamp)(row.FulfilledAt),
		RejectionNote: row.RejectionNote,
		LimitKey:      row.LimitKey,
		LimitCount:    row.LimitCount,
		DeviceID:      row.DeviceID,
	}
}

// ToRecord returns the row as the API represents it.
func (row ListMembersRow) ToRecord() api.Member {
	return api.Member{
		UID:         row.ParentUID,
		FamilyID:    row.FamilyID,
		Email:       row.Email,
		DisplayName: row.DisplayName,
		Role:        api.Role(row.Role),
		JoinedAt:    api.Timestamp(row.JoinedAt),
	}
}

// ToRecord returns the row as the API represents it.
func (row GetAccountRow) ToRecord() api.Parent {
	return api.Parent{
		UID:             row.Parent.UID,
		Email:           row.Parent.Email,
		DisplayName:     row.Parent.DisplayName,
		FamilyID:        row.FamilyID,
		Role:            (*api.Role)(row.Role),
		HasRecoveryCode: row.Parent.RecoveryCodeHash != nil,
		CreatedAt:       api.Timestamp(row.Parent.CreatedAt),
	}
}
