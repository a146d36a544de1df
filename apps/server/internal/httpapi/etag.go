package httpapi

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
)

// isRevalidatedRoute reports whether a route serves other users' data, which phones cache and poll.
func isRevalidatedRoute(routeName string) bool {
	return strings.HasPrefix(routeName, "GET /events") || routeName == "GET /updates"
}

// applyETag tags a 200 response with a hash of its body, and answers 304 if the request already names that tag.
// The handler still runs, so access is checked every time and no write has a cache to invalidate.
func (s *Server) applyETag(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		response := &bufferedWriter{ResponseWriter: w, status: http.StatusOK}
		next.ServeHTTP(response, r)
		if response.status == http.StatusOK {
			hash := sha256.Sum256(response.body.Bytes())
			tag := fmt.Sprintf(`"%x"`, hash[:16])
			// Weak, because the gzipped and the plain response share it.
			w.Header().Set("ETag", "W/"+tag)
			if strings.Contains(r.Header.Get("If-None-Match"), tag) {
				w.Header().Del("Content-Type")
				w.WriteHeader(http.StatusNotModified)
				return
			}
		}
		w.WriteHeader(response.status)
		if _, err := response.body.WriteTo(w); err != nil {
			s.logger.Debug("write buffered response", "error", err)
		}
	})
}

// bufferedWriter holds back the status and the body. Headers go to the underlying writer.
type bufferedWriter struct {
	http.ResponseWriter
	status int
	body   bytes.Buffer
}

func (w *bufferedWriter) WriteHeader(status int) {
	w.status = status
}

func (w *bufferedWriter) Write(data []byte) (int, error) {
	return w.body.Write(data)
}
