package store

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/go-sql-driver/mysql"
)

// DefaultDatabaseURL is the value of DATABASE_URL in .env.example.
const DefaultDatabaseURL = "mysql://root@127.0.0.1:3306/gravelnote"

var databaseNamePattern = regexp.MustCompile(`^[\w-]{1,64}$`)

// parseDatabaseURL converts a mysql:// URL. Its query holds driver options, such as tls=true.
func parseDatabaseURL(databaseURL string) (*mysql.Config, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme != "mysql" || parsed.Hostname() == "" {
		// url.Parse's error would repeat the password.
		return nil, errors.New("DATABASE_URL must have the form mysql://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	name := strings.TrimPrefix(parsed.Path, "/")
	if !databaseNamePattern.MatchString(name) {
		return nil, fmt.Errorf("DATABASE_URL must end in a database name that matches %s, got %q", databaseNamePattern, name)
	}
	address := net.JoinHostPort(parsed.Hostname(), cmp.Or(parsed.Port(), "3306"))
	config, err := mysql.ParseDSN(fmt.Sprintf("tcp(%s)/%s?%s", address, name, parsed.Query().Encode()))
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL has an invalid option: %w", err)
	}
	config.User = parsed.User.Username()
	config.Passwd, _ = parsed.User.Password()
	config.ParseTime = true
	config.Loc = time.UTC
	// One round trip for each statement, instead of prepare, execute and close.
	config.InterpolateParams = true
	config.Timeout = cmp.Or(config.Timeout, 5*time.Second)
	return config, nil
}

func createDatabase(ctx context.Context, config *mysql.Config) error {
	return runServerStatement(ctx, config, "CREATE DATABASE IF NOT EXISTS `"+config.DBName+"` CHARACTER SET utf8mb4")
}

// DropDatabase removes the database at databaseURL.
func DropDatabase(ctx context.Context, databaseURL string) error {
	config, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	return runServerStatement(ctx, config, "DROP DATABASE IF EXISTS `"+config.DBName+"`")
}

// runServerStatement runs a statement with no database selected.
func runServerStatement(ctx context.Context, config *mysql.Config, statement string) error {
	serverConfig := config.Clone()
	serverConfig.DBName = ""
	pool, err := openPool(ctx, serverConfig)
	if err != nil {
		return err
	}
	_, err = pool.ExecContext(ctx, statement)
	return errors.Join(err, pool.Close())
}
