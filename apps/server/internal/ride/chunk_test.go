package ride

import (
	"errors"
	"math"
	"math/big"
	"testing"

	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
)

func newValidChunk() api.TrackChunkData {
	return api.TrackChunkData{
		T:             []int64{1_800_000_000_000, 1000},
		Lat:           []int64{90_000_000, -10},
		Lon:           []int64{179_999_999, -359_999_998},
		AltM:          []*int64{nil, new(int64(-400))},
		AccuracyM:     []int64{5, -5},
		SpeedMs:       []*int64{nil, nil},
		SegmentStarts: []int{0, 1},
	}
}

func TestChunkAtThePoleAndAcrossTheAntimeridianIsValid(t *testing.T) {
	require.NoError(t, validateChunk(newValidChunk()))
}

func TestInvalidChunkNamesItsField(t *testing.T) {
	type chunk = api.TrackChunkData
	tests := []struct {
		name, expectedField string
		edit                func(*chunk)
	}{
		{"short array", "data.speedMs", func(c *chunk) { c.SpeedMs = c.SpeedMs[:1] }},
		{"latitude past the pole", "data.lat.1", func(c *chunk) { c.Lat[1] = 1 }},
		{"longitude past 180", "data.lon.1", func(c *chunk) { c.Lon[1] = 2 }},
		{"negative time", "data.t.0", func(c *chunk) { c.T[0] = -1 }},
		{"overflowing time", "data.t.1", func(c *chunk) { c.T[1] = math.MaxInt64 }},
		{"negative accuracy", "data.accuracyM.1", func(c *chunk) { c.AccuracyM[1] = -6 }},
		{"segment start past the end", "data.segmentStarts", func(c *chunk) { c.SegmentStarts = []int{2} }},
		{"repeated segment start", "data.segmentStarts", func(c *chunk) { c.SegmentStarts = []int{1, 1} }},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			invalid := newValidChunk()
			test.edit(&invalid)

			coded, isCoded := errors.AsType[*apperror.Error](validateChunk(invalid))

			if !isCoded || coded.Field != test.expectedField {
				t.Errorf("expected an error for %s, got %v", test.expectedField, coded)
			}
		})
	}
}

func FuzzChunkIsValidExactlyWhenItDecodesWithinRange(f *testing.F) {
	f.Add(int64(-37_000_000), int64(90), 0)
	f.Add(int64(90_000_000), int64(1), 1)
	f.Add(int64(1), int64(math.MaxInt64), 0)
	f.Add(int64(math.MinInt64), int64(math.MinInt64), -1)
	f.Fuzz(func(t *testing.T, firstLat, latDelta int64, segmentStart int) {
		chunk := newValidChunk()
		chunk.Lat, chunk.SegmentStarts = []int64{firstLat, latDelta}, []int{segmentStart}
		// big.Int cannot overflow.
		isLatitude := func(value *big.Int) bool { return value.CmpAbs(big.NewInt(maxLatMicrodegrees)) <= 0 }
		secondLat := new(big.Int).Add(big.NewInt(firstLat), big.NewInt(latDelta))
		expectedValid := isLatitude(big.NewInt(firstLat)) && isLatitude(secondLat) && (segmentStart == 0 || segmentStart == 1)

		if err := validateChunk(chunk); (err == nil) != expectedValid {
			t.Errorf("expected valid %t, got %v", expectedValid, err)
		}
	})
}
