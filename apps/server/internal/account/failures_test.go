package account

import (
	"fmt"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// countFailures returns a limiter that has seen count failures.
func countFailures(t *testing.T, count int, createAttempt func(index int) attempt) *failureLimiter {
	t.Helper()
	limiter := newFailureLimiter()
	for index := range count {
		require.NoError(t, limiter.countFailure(createAttempt(index)))
	}
	return limiter
}

func TestFailureLimits(t *testing.T) {
	const email, address = "sam@example.com", "2001:db8::1"
	varyEmail := func(index int) attempt { return attempt{fmt.Sprintf("%d@example.com", index), address} }
	varyNetwork := func(index int) attempt { return attempt{email, fmt.Sprintf("2001:db8:%x::1", index+1)} }
	varyHost := func(index int) attempt { return attempt{email, fmt.Sprintf("2001:db8::%x", index+2)} }
	tests := []struct {
		name            string
		failureCount    int
		createAttempt   func(int) attempt
		expectedBlocked bool
	}{
		{"500 riders on one Wi-Fi may each mistype three times", 1500, varyEmail, false},
		{"one address is blocked after 2,000 failures", 2000, varyEmail, true},
		{"499 failures from elsewhere leave the account open", 499, varyNetwork, false},
		{"one account is blocked after 500 failures", 500, varyNetwork, true},
		{"the hosts of an IPv6 /64 count as one address", 10, varyHost, true},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				err := countFailures(t, test.failureCount, test.createAttempt).checkAttempt(attempt{email, address})

				if (err != nil) != test.expectedBlocked {
					t.Errorf("expected blocked %t, got %v", test.expectedBlocked, err)
				}
			})
		})
	}
}

func TestFailuresExpire(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		guess := attempt{"sam@example.com", "192.0.2.1"}
		limiter := countFailures(t, maxFailuresPerEmailAndAddress, func(int) attempt { return guess })

		// synctest's clock is simulated, so this returns at once.
		time.Sleep(2 * FailureWindow)

		require.NoError(t, limiter.checkAttempt(guess))
	})
}
