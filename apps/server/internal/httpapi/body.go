package httpapi

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"errors"
	"io"
	"mime"
	"net/http"
	"os"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/throttle"
)

const (
	maxCredentialsBytes = 4 << 10
	maxBodyBytes        = 4 << 20
	maxPhotoBytes       = 10 << 20
	// Decoding and validation take about 100 times the size of a body of tiny values.
	maxJSONValueCount = 100_000
	// Twice the app's usual batch. Reading further takes a slot, which bounds the bytes in flight.
	smallBodyBytes = 128 << 10

	largeBodyReadSlotCount = 8
	// Decoding a body at both limits takes about 50 MB.
	largeBodyDecodeSlotCount = 2
)

// largeBodyThrottles are separate, so that a body that arrives slowly holds none of the few decode slots.
type largeBodyThrottles struct {
	read, decode *throttle.Throttle
}

func newLargeBodyThrottles() largeBodyThrottles {
	return largeBodyThrottles{
		read:   throttle.New(largeBodyReadSlotCount, throttle.DefaultBacklogTimeout),
		decode: throttle.New(largeBodyDecodeSlotCount, throttle.DefaultBacklogTimeout),
	}
}

// readJSONBody replaces the body with its decompressed copy in memory, checked against every limit before parsing.
func (s *Server) readJSONBody(maxBytes int64, largeBodies largeBodyThrottles) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if r.ContentLength == 0 {
				next.ServeHTTP(w, r)
				return
			}
			body, release, err := bufferBody(w, r, maxBytes, largeBodies)
			if err != nil {
				s.writeError(w, r, err)
				return
			}
			defer release()
			if err := validateJSON(body); err != nil {
				s.writeError(w, r, err)
				return
			}
			r.Header.Del("Content-Encoding")
			r.Body, r.ContentLength = io.NopCloser(bytes.NewReader(body)), int64(len(body))
			next.ServeHTTP(w, r)
		})
	}
}

// bufferBody reads the whole body. Unless it fails, the caller must call release once the body is decoded.
func bufferBody(w http.ResponseWriter, r *http.Request, maxBytes int64, largeBodies largeBodyThrottles) (body []byte, release func(), err error) {
	reader, err := openJSONBody(w, r, maxBytes)
	if err != nil {
		return nil, nil, err
	}
	body, err = io.ReadAll(io.LimitReader(reader, smallBodyBytes))
	if err != nil || len(body) < smallBodyBytes {
		return body, func() {}, err
	}

	releaseReadSlot, err := largeBodies.read.Acquire(r.Context())
	if err != nil {
		return nil, nil, err
	}
	defer releaseReadSlot()
	if body, err = io.ReadAll(io.MultiReader(bytes.NewReader(body), reader)); err != nil {
		return nil, nil, err
	}
	release, err = largeBodies.decode.Acquire(r.Context())
	return body, release, err
}

func openJSONBody(w http.ResponseWriter, r *http.Request, maxBytes int64) (io.Reader, error) {
	if mediaType, _, _ := mime.ParseMediaType(r.Header.Get("Content-Type")); mediaType != "application/json" {
		return nil, apperror.New(api.ErrorCodeUnsupportedMediaType, "Content-Type must be application/json, got %.40q", mediaType)
	}
	if r.ContentLength > maxBytes {
		return nil, newBodyTooLargeError(maxBytes)
	}
	body := http.MaxBytesReader(w, r.Body, maxBytes)
	switch encoding := r.Header.Get("Content-Encoding"); encoding {
	case "", "identity":
		return codedErrorReader{body}, nil
	case "gzip":
		decompressor, err := gzip.NewReader(body)
		if err != nil {
			return nil, convertReadError(err)
		}
		return codedErrorReader{http.MaxBytesReader(w, decompressor, maxBytes)}, nil
	default:
		return nil, apperror.New(api.ErrorCodeUnsupportedMediaType, "Content-Encoding must be gzip or absent, got %.40q", encoding)
	}
}

func validateJSON(body []byte) error {
	if !json.Valid(body) {
		return apperror.New(api.ErrorCodeInvalidRequest, "the body is not valid JSON")
	}
	if valueCount := countJSONValues(body); valueCount > maxJSONValueCount {
		return apperror.New(api.ErrorCodeBodyTooLarge, "the body must have at most %d JSON values, got %d", maxJSONValueCount, valueCount)
	}
	return nil
}

// countJSONValues counts the values of valid JSON without allocating: the root, one after each comma,
// and the first in each array or object that is not empty.
func countJSONValues(body []byte) int {
	valueCount := 1
	var isInString, isEscaped, isAfterOpening bool
	for _, character := range body {
		switch {
		case isEscaped:
			isEscaped = false
		case isInString:
			isEscaped, isInString = character == '\\', character != '"'
		case character > ' ':
			if character == ',' || (isAfterOpening && character != ']' && character != '}') {
				valueCount++
			}
			isInString, isAfterOpening = character == '"', character == '[' || character == '{'
		}
	}
	return valueCount
}

func (s *Server) limitPhotoBody(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.ContentLength > maxPhotoBytes {
			s.writeError(w, r, newBodyTooLargeError(maxPhotoBytes))
			return
		}
		r.Body = io.NopCloser(codedErrorReader{http.MaxBytesReader(w, r.Body, maxPhotoBytes)})
		next.ServeHTTP(w, r)
	})
}

// codedErrorReader reports a failure to read a request body as the client's error, not the server's.
type codedErrorReader struct {
	reader io.Reader
}

func (r codedErrorReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.reader.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, convertReadError(err)
	}
	return byteCount, err
}

func convertReadError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newBodyTooLargeError(tooLarge.Limit)
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return apperror.New(api.ErrorCodeRequestTimeout, "the body did not arrive before the read deadline")
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "the body could not be read: %v", err)
}

func newBodyTooLargeError(maxBytes int64) error {
	return apperror.New(api.ErrorCodeBodyTooLarge, "the body must be at most %d bytes", maxBytes)
}
