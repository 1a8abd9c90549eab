package httpapi

import (
	"context"

	"tallyberry/server/api"
)

func (h handlers) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	parent, err := h.Auth.GetParent(ctx, getIdentity(ctx).ParentUID)
	if err != nil {
		return nil, err
	}
	body := api.ParentResponseJSONResponse{Parent: parent}
	return api.GetAccount200JSONResponse{ParentResponseJSONResponse: body}, nil
}

func (h handlers) UpdateAccount(
	ctx context.Context, request api.UpdateAccountRequestObject,
) (api.UpdateAccountResponseObject, error) {
	parentUID := getIdentity(ctx).ParentUID
	if err := h.Family.RenameParent(ctx, parentUID, request.Body.DisplayName); err != nil {
		return nil, err
	}
	parent, err := h.Auth.GetParent(ctx, parentUID)
	if err != nil {
		return nil, err
	}
	body := api.ParentResponseJSONResponse{Parent: parent}
	return api.UpdateAccount200JSONResponse{ParentResponseJSONResponse: body}, nil
}

func (h handlers) ChangePassword(
	ctx context.Context, request api.ChangePasswordRequestObject,
) (api.ChangePasswordResponseObject, error) {
	if err := h.Auth.ChangePassword(ctx, getIdentity(ctx), getClientAddress(ctx), *request.Body); err != nil {
		return nil, err
	}
	return api.ChangePassword204Response{}, nil
}

func (h handlers) CreateRecoveryCode(
	ctx context.Context, request api.CreateRecoveryCodeRequestObject,
) (api.CreateRecoveryCodeResponseObject, error) {
	parentUID := getIdentity(ctx).ParentUID
	code, err := h.Auth.CreateRecoveryCode(ctx, parentUID, getClientAddress(ctx), request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.CreateRecoveryCode201JSONResponse{RecoveryCode: code}, nil
}

func (h handlers) DeleteAccount(
	ctx context.Context, request api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	parentUID := getIdentity(ctx).ParentUID
	if _, err := h.Auth.ConfirmPassword(ctx, parentUID, getClientAddress(ctx), request.Body.Password); err != nil {
		return nil, err
	}
	if err := h.Family.DeleteParent(ctx, parentUID); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, nil
}
