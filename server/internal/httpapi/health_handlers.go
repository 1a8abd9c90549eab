package httpapi

import (
	"context"
	"time"

	"tallyberry/server/api"
)

const readinessTimeout = 2 * time.Second

func (h handlers) CheckLiveness(
	_ context.Context, _ api.CheckLivenessRequestObject,
) (api.CheckLivenessResponseObject, error) {
	return api.CheckLiveness200Response{}, nil
}

func (h handlers) CheckReadiness(
	ctx context.Context, _ api.CheckReadinessRequestObject,
) (api.CheckReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.PingDatabase(ctx); err != nil {
		return nil, err
	}
	return api.CheckReadiness200Response{}, nil
}
