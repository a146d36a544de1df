package main

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"gravelnote/server/internal/account"
	"gravelnote/server/internal/httpapi"
	"gravelnote/server/internal/media"
	"gravelnote/server/internal/store"
)

const (
	readHeaderTimeout = 10 * time.Second
	// The photo routes extend these two.
	readTimeout  = 30 * time.Second
	writeTimeout = 60 * time.Second
	idleTimeout  = 3 * time.Minute
	// Above the app's 15 s request timeout, and below the 30 s that orchestrators usually allow.
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
)

func serveAPI(ctx context.Context, config config, output io.Writer) error {
	logger := slog.New(slog.NewTextHandler(output, nil))
	return withDatabase(ctx, config, func(database *store.Store) error {
		files, err := media.OpenFiles(config.MediaDirectory, logger)
		if err != nil {
			return err
		}
		handler, err := newHandler(config, database, files, logger)
		if err != nil {
			return err
		}
		address := net.JoinHostPort(config.Host, strconv.Itoa(int(config.Port)))
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
		if err != nil {
			return err
		}
		go files.RunCleanup(ctx, database)
		logger.Info("listening", "address", listener.Addr().String())
		return serveUntilCancelled(ctx, listener, handler, logger)
	})
}

func newHandler(config config, database *store.Store, files *media.Files, logger *slog.Logger) (http.Handler, error) {
	passwords, err := account.NewPasswords(account.DefaultPasswordCost)
	if err != nil {
		return nil, err
	}
	return httpapi.NewHandler(httpapi.Dependencies{
		Database:          database,
		Files:             files,
		Passwords:         passwords,
		Logger:            logger,
		Now:               time.Now,
		AllowedOrigins:    config.AllowedOrigins,
		TrustedProxyCIDRs: config.TrustedProxyCIDRs,
	})
}

// serveUntilCancelled stops accepting connections when ctx ends, and lets the requests in progress finish.
func serveUntilCancelled(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}

	logger.Info("shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		// Phones retry these requests, and every write is idempotent.
		logger.Warn("closing unfinished requests", "timeout", shutdownTimeout)
		return server.Close()
	}
	return nil
}
