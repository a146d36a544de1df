package syncer

import (
	"context"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
	"gravelnote/server/internal/testdb"
)

func TestUsersRacingForOneIDHaveOneWinner(t *testing.T) {
	service, rideID := newTestService(t), uuid.New()
	userIDs := make([]uuid.UUID, 8)
	for index := range userIDs {
		userIDs[index] = testdb.CreateUser(t, database)
	}

	var appliedCount atomic.Int32
	var pushes errgroup.Group
	for _, userID := range userIDs {
		pushes.Go(func() error {
			result, err := pushRide(t, service, userID, rideID, 1)
			if result.Status == api.PushStatusApplied {
				appliedCount.Add(1)
			}
			return err
		})
	}

	if err := pushes.Wait(); err != nil || appliedCount.Load() != 1 {
		t.Errorf("expected 1 applied push and no error, got %d and %v", appliedCount.Load(), err)
	}
}

func TestCodedErrorAfterAWriteRollsBackThePush(t *testing.T) {
	service, userID, rideID := newTestService(t), testdb.CreateUser(t, database), uuid.New()
	registerType(service, record.Rules[api.RideData]{
		Type: record.TypeRide,
		AfterWrite: func(context.Context, *store.Tx, record.Write[api.RideData]) error {
			return apperror.New(api.ErrorCodeConflict, "refused too late")
		},
	})

	_, pushErr := pushRide(t, service, userID, rideID, 1)

	stored, err := database.FindRecord(t.Context(), store.RecordKey{Type: record.TypeRide, ID: rideID})
	if pushErr == nil || stored != nil || err != nil {
		t.Errorf("expected a failed push and no record, got push error %v, record %v, error %v", pushErr, stored, err)
	}
}
