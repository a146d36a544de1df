package httpapi

import (
	"io"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzip"
)

const gzipLevel = 5

// newCompressor replaces chi's encoder, compress/gzip, which took a third of the CPU time of a page of logs.
func newCompressor() *middleware.Compressor {
	compressor := middleware.NewCompressor(gzipLevel, "application/json")
	compressor.SetEncoder("gzip", func(w io.Writer, level int) io.Writer {
		encoder, err := gzip.NewWriterLevel(w, level)
		if err != nil {
			// Only an invalid level fails, and SetEncoder calls this function at start.
			panic(err)
		}
		return encoder
	})
	return compressor
}
