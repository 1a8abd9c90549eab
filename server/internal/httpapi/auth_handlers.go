package httpapi

import (
	"context"

	"tallyberry/server/api"
)

func (h handlers) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := h.Auth.SignUp(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SignUp201JSONResponse{SessionResponseJSONResponse: api.SessionResponseJSONResponse(session)}, nil
}

func (h handlers) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	session, err := h.Auth.SignIn(ctx, getClientAddress(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SignIn200JSONResponse{SessionResponseJSONResponse: api.SessionResponseJSONResponse(session)}, nil
}

func (h handlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.Auth.SignOut(ctx, getIdentity(ctx)); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

func (h handlers) VerifyPassword(
	ctx context.Context, request api.VerifyPasswordRequestObject,
) (api.VerifyPasswordResponseObject, error) {
	if _, err := h.Auth.VerifyCredentials(ctx, getClientAddress(ctx), *request.Body); err != nil {
		return nil, err
	}
	return api.VerifyPassword204Response{}, nil
}

func (h handlers) RecoverAccount(
	ctx context.Context, request api.RecoverAccountRequestObject,
) (api.RecoverAccountResponseObject, error) {
	session, err := h.Auth.RecoverAccount(ctx, getClientAddress(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.RecoverAccount200JSONResponse{SessionResponseJSONResponse: api.SessionResponseJSONResponse(session)}, nil
}
