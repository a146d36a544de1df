package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"time"

	"gravelnote/server/internal/account"
	"gravelnote/server/internal/event"
	"gravelnote/server/internal/store"
)

func publishUpdate(ctx context.Context, config config, title, bodyPath string, output io.Writer) error {
	body, err := os.ReadFile(bodyPath)
	if err != nil {
		return err
	}
	return withDatabase(ctx, config, func(database *store.Store) error {
		if err := event.NewService(database, time.Now).PublishOperatorUpdate(ctx, title, string(body)); err != nil {
			return err
		}
		_, err := fmt.Fprintln(output, "Published the update. Each phone shows it after its next sync.")
		return err
	})
}

func resetPassword(ctx context.Context, config config, email string, output io.Writer) error {
	passwords, err := account.NewPasswords(account.DefaultPasswordCost)
	if err != nil {
		return err
	}
	return withDatabase(ctx, config, func(database *store.Store) error {
		password, err := account.ResetPassword(ctx, database, passwords, email)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintln(output, password)
		return err
	})
}

func rotateSyncEpoch(ctx context.Context, config config, output io.Writer) error {
	return withDatabase(ctx, config, func(database *store.Store) error {
		if err := database.RotateSyncEpoch(ctx); err != nil {
			return err
		}
		_, err := fmt.Fprintln(output, "Rotated the sync epoch. Each phone resends its data at its next sync.")
		return err
	})
}
