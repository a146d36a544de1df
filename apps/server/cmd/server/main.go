// Command server runs the Gravelnote API and its operator subcommands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := run(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

const usage = `usage: server [COMMAND]

With no command, serves the API. Settings come from the environment; see .env.example.

  publish-update TITLE FILE   post the markdown in FILE to every user's community updates
  reset-password EMAIL        print a new random password for the account, and end its sessions
  rotate-sync-epoch           make every phone resend its data; run it after restoring a backup`

func run(ctx context.Context, args []string, environment map[string]string, output io.Writer) error {
	config, err := loadConfig(environment)
	if err != nil {
		return err
	}
	switch {
	case len(args) == 0:
		return serveAPI(ctx, config, output)
	case args[0] == "publish-update" && len(args) == 3:
		return publishUpdate(ctx, config, args[1], args[2], output)
	case args[0] == "reset-password" && len(args) == 2:
		return resetPassword(ctx, config, args[1], output)
	case args[0] == "rotate-sync-epoch" && len(args) == 1:
		return rotateSyncEpoch(ctx, config, output)
	default:
		return errors.New(usage)
	}
}
