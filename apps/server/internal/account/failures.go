package account

import (
	"math"
	"time"

	"github.com/go-chi/httprate"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
)

// FailureWindow is the sliding window over which wrong passwords are counted.
const FailureWindow = 15 * time.Minute

const (
	// The strict limit is on the pair, so a stranger cannot lock an organiser out.
	maxFailuresPerEmailAndAddress = 10
	maxFailuresPerEmail           = 500
	// 500 riders share the venue's Wi-Fi.
	maxFailuresPerAddress = 2000
)

// attempt identifies who is trying the password of which account.
type attempt struct {
	email         string
	clientAddress string
}

// getLimits maps each of the attempt's counter keys to its limit.
func (a attempt) getLimits() map[string]int {
	// CanonicalizeIP reduces an IPv6 address to its /64, which one client can hold whole.
	address := httprate.CanonicalizeIP(a.clientAddress)
	return map[string]int{
		"pair " + address + " " + a.email: maxFailuresPerEmailAndAddress,
		"email " + a.email:                maxFailuresPerEmail,
		"address " + address:              maxFailuresPerAddress,
	}
}

// failureLimiter counts only failures; httprate's middleware would count successful sign-ins too.
type failureLimiter struct {
	limiter *httprate.RateLimiter
}

func newFailureLimiter() *failureLimiter {
	// With an explicit counter, httprate aligns its windows to the wall clock, as countFailure does.
	counter := httprate.WithLimitCounter(httprate.NewLocalLimitCounter(FailureWindow))
	return &failureLimiter{limiter: httprate.NewRateLimiter(maxFailuresPerAddress, FailureWindow, counter)}
}

// checkAttempt fails with too_many_attempts once any of the attempt's limits is reached.
func (l *failureLimiter) checkAttempt(attempt attempt) error {
	for key, limit := range attempt.getLimits() {
		_, failureCount, err := l.limiter.Status(key)
		if err != nil {
			return err
		}
		if int(math.Round(failureCount)) >= limit {
			return apperror.New(api.ErrorCodeTooManyAttempts, "too many incorrect passwords within %s", FailureWindow)
		}
	}
	return nil
}

func (l *failureLimiter) countFailure(attempt attempt) error {
	window := time.Now().UTC().Truncate(FailureWindow)
	for key := range attempt.getLimits() {
		if err := l.limiter.Counter().Increment(key, window); err != nil {
			return err
		}
	}
	return nil
}
