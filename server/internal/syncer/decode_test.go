package syncer

import (
	"fmt"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyberry/server/api"
	"tallyberry/server/internal/problem"
)

const seedID = "6f9619ff-8b86-4011-b42d-00cf4fc964ff"

// seedFieldsByType holds the fields of one valid change of each type. ID and TIME are placeholders.
var seedFieldsByType = map[string]string{
	"saveFamily": `"changedFields": ["theme"], "record": {"id": ID, "name": "Okafor", "currencyName": "stars",
		"theme": "berry", "timeZone": "Europe/London", "parentPinHash": "h", "kioskEnabled": true, "updatedAt": TIME}`,
	"saveChild": `"record": {"id": ID, "name": "Amara", "birthYear": 2018, "avatarId": "owl", "color": "teal",
		"pinHash": "h", "pinSalt": "s", "archived": false, "displayMode": "teen", "earnedBadgeIds": ["\u0001"],
		"pauses": [{"startDate": "2100-01-01", "endDate": "2100-01-02"}], "updatedAt": TIME}`,
	"saveTask": `"record": {"id": ID, "title": "Dishes", "icon": "cup", "value": 5.0, "frequency": "daily",
		"childIds": [ID], "needsApproval": false, "minAge": 4, "maxAge": null, "sortIndex": -0, "active": true,
		"weekdays": [1, 7], "updatedAt": TIME}`,
	"saveReward": `"record": {"id": ID, "title": "Movie", "icon": "movie", "cost": 2e1, "needsApproval": true,
		"sortIndex": 2147483647, "active": true, "updatedAt": TIME}`,
	"saveHouseRule": `"record": {"id": ID, "title": "Shouting", "icon": "bullhorn", "amount": 3, "updatedAt": TIME}`,
	"createTransaction": `"record": {"id": ID, "childId": ID, "kind": "redeem", "title": "Movie", "amount": -20,
		"status": "pending", "actor": "child", "createdAt": TIME, "localDate": "2100-01-01", "deviceId": "tablet",
		"limitKey": "movie", "limitCount": 1}`,
	"decideTransaction": `"transactionId": ID, "action": "reject", "actor": "child", "decidedAt": TIME,
		"rejectionNote": "Later"`,
}

func buildSeed(changeType string) []byte {
	seed := fmt.Sprintf(`{"changeId": ID, "deviceId": "tablet", "type": %q, %s}`, changeType, seedFieldsByType[changeType])
	placeholders := strings.NewReplacer("ID", strconv.Quote(seedID), "TIME", `"2100-01-01T00:00:00.000+01:00"`)
	return []byte(placeholders.Replace(seed))
}

func TestEveryChangeTypeOfTheContractIsDecoded(t *testing.T) {
	t.Parallel()
	decoder, err := newDecoder()
	require.NoError(t, err)

	for changeType := range decoder.schemas["Change"].Value.Discriminator.Mapping {
		actual, _ := decoder.decodeChange(buildSeed(changeType)).operation.(invalidChange)

		assert.NoError(t, actual.err, changeType)
	}
}

// FuzzDecodeChange checks that no input can abort a push: a change is valid, or is refused with a result that
// PostgreSQL can store.
func FuzzDecodeChange(f *testing.F) {
	decoder, err := newDecoder()
	require.NoError(f, err)
	for changeType := range seedFieldsByType {
		f.Add(buildSeed(changeType))
	}

	f.Fuzz(func(t *testing.T, data []byte) {
		if actual, isInvalid := decoder.decodeChange(data).operation.(invalidChange); isInvalid {
			require.True(t, problem.HasCode(actual.err, api.ErrorCodeInvalidRequest), actual.err)
			require.NotContains(t, actual.err.Error(), "\x00")
		}
	})
}
