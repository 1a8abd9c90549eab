package httpapi

import (
	"context"
	"time"

	"tallyberry/server/api"
	"tallyberry/server/internal/syncer"
)

func (h handlers) PushChanges(
	ctx context.Context, request api.PushChangesRequestObject,
) (api.PushChangesResponseObject, error) {
	identity := getIdentity(ctx)
	familyID, err := identity.RequireFamily(request.Params.FamilyID)
	if err != nil {
		return nil, err
	}
	response, err := h.Sync.Push(ctx, identity.ParentUID, familyID, request.Body.Changes)
	if err != nil {
		return nil, err
	}
	return api.PushChanges200JSONResponse(response), nil
}

func (h handlers) PullRecords(
	ctx context.Context, request api.PullRecordsRequestObject,
) (api.PullRecordsResponseObject, error) {
	identity := getIdentity(ctx)
	familyID, err := identity.RequireFamily(request.Params.FamilyID)
	if err != nil {
		return nil, err
	}
	pull := syncer.PullRequest{
		SessionID: identity.SessionID, ParentUID: identity.ParentUID, FamilyID: familyID, Since: request.Params.Since,
	}
	if seconds := request.Params.TimeoutSeconds; seconds != nil {
		pull.Timeout = time.Duration(*seconds) * time.Second
	}
	page, err := h.Sync.Pull(ctx, pull)
	if err != nil {
		return nil, err
	}
	renewedToken, err := h.Auth.RenewToken(ctx, identity)
	if err != nil {
		return nil, err
	}
	headers := api.PullRecords200ResponseHeaders{RenewedToken: renewedToken}
	return api.PullRecords200JSONResponse{Body: page, Headers: headers}, nil
}
