package httpapi

import (
	"context"

	"tallyberry/server/api"
)

func (h handlers) CreateFamily(
	ctx context.Context, request api.CreateFamilyRequestObject,
) (api.CreateFamilyResponseObject, error) {
	family, err := h.Family.Create(ctx, getIdentity(ctx).ParentUID, *request.Body)
	if err != nil {
		return nil, err
	}
	body := api.FamilyResponseJSONResponse{Family: family}
	return api.CreateFamily201JSONResponse{FamilyResponseJSONResponse: body}, nil
}

func (h handlers) JoinFamily(
	ctx context.Context, request api.JoinFamilyRequestObject,
) (api.JoinFamilyResponseObject, error) {
	family, err := h.Family.Join(ctx, getIdentity(ctx).ParentUID, getClientAddress(ctx), request.Body.InviteCode)
	if err != nil {
		return nil, err
	}
	body := api.FamilyResponseJSONResponse{Family: family}
	return api.JoinFamily200JSONResponse{FamilyResponseJSONResponse: body}, nil
}

func (h handlers) RegenerateInviteCode(
	ctx context.Context, request api.RegenerateInviteCodeRequestObject,
) (api.RegenerateInviteCodeResponseObject, error) {
	family, err := h.Family.RegenerateInviteCode(ctx, getIdentity(ctx).ParentUID, request.ID)
	if err != nil {
		return nil, err
	}
	body := api.FamilyResponseJSONResponse{Family: family}
	return api.RegenerateInviteCode200JSONResponse{FamilyResponseJSONResponse: body}, nil
}

func (h handlers) RemoveMember(
	ctx context.Context, request api.RemoveMemberRequestObject,
) (api.RemoveMemberResponseObject, error) {
	if err := h.Family.RemoveMember(ctx, getIdentity(ctx).ParentUID, request.ID, request.UID); err != nil {
		return nil, err
	}
	return api.RemoveMember204Response{}, nil
}

func (h handlers) DeleteFamily(
	ctx context.Context, request api.DeleteFamilyRequestObject,
) (api.DeleteFamilyResponseObject, error) {
	if err := h.Family.Delete(ctx, getIdentity(ctx).ParentUID, request.ID); err != nil {
		return nil, err
	}
	return api.DeleteFamily204Response{}, nil
}
