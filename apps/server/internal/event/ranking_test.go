package event

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"

	"gravelnote/server/internal/store"
)

// testEntrant has one scoring log for each element of loggedAt, each worth 10 points.
type testEntrant struct {
	category byte
	loggedAt []store.Instant
}

// computeRanks returns the rank of each entrant, in the order given.
func computeRanks(entrants []testEntrant) []int {
	var results []store.Result
	logsByRider := map[uuid.UUID][]store.ScoringLog{}
	for index, entrant := range entrants {
		riderID := uuid.UUID{byte(index)}
		results = append(results, store.Result{RiderID: riderID, CategoryID: uuid.UUID{entrant.category}})
		for _, loggedAt := range entrant.loggedAt {
			logsByRider[riderID] = append(logsByRider[riderID], store.ScoringLog{CheckpointID: uuid.New(), Points: 10, LoggedAt: loggedAt})
		}
	}
	computeResults(results, logsByRider)
	ranks := make([]int, len(results))
	for _, result := range results {
		ranks[result.RiderID[0]] = result.Rank
	}
	return ranks
}

func TestRanking(t *testing.T) {
	type times = []store.Instant
	cases := []struct {
		name     string
		entrants []testEntrant
		expected []int
	}{
		{"more points rank higher", []testEntrant{{0, times{1}}, {0, times{8, 9}}}, []int{2, 1}},
		{"the earlier last log breaks a tie on points", []testEntrant{{0, times{9, 1}}, {0, times{5, 6}}}, []int{2, 1}},
		{"equal points and last log share a rank", []testEntrant{{0, times{1, 6}}, {0, times{5, 6}}, {0, times{1}}}, []int{1, 1, 3}},
		{"riders without a log share the last rank", []testEntrant{{0, nil}, {0, times{1}}, {0, nil}}, []int{2, 1, 2}},
		{"each category has its own ranks", []testEntrant{{0, times{1, 2}}, {1, times{1}}, {0, times{1}}}, []int{1, 1, 2}},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			if actual := computeRanks(c.entrants); !slices.Equal(c.expected, actual) {
				t.Fatalf("expected %v, got %v", c.expected, actual)
			}
		})
	}
}

func TestRankIsOneMoreThanTheNumberOfBetterRidersInTheCategory(t *testing.T) {
	isBetter := func(a, b testEntrant) bool {
		if len(a.loggedAt) != len(b.loggedAt) {
			return len(a.loggedAt) > len(b.loggedAt)
		}
		return len(a.loggedAt) > 0 && slices.Max(a.loggedAt) < slices.Max(b.loggedAt)
	}
	random := rand.New(rand.NewPCG(1, 2))
	for range 100 {
		entrants := make([]testEntrant, 30)
		for index := range entrants {
			entrants[index].category = byte(random.IntN(3))
			for range random.IntN(4) {
				entrants[index].loggedAt = append(entrants[index].loggedAt, store.Instant(random.IntN(5)))
			}
		}

		for index, rank := range computeRanks(entrants) {
			expected := 1
			for _, other := range entrants {
				if other.category == entrants[index].category && isBetter(other, entrants[index]) {
					expected++
				}
			}
			if rank != expected {
				t.Fatalf("entrant %d of %v: expected rank %d, got %d", index, entrants, expected, rank)
			}
		}
	}
}
