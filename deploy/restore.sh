#!/usr/bin/env bash
# Restores a directory made by backup.sh into the empty database of DATABASE_URL and MEDIA_DIRECTORY.
set -euo pipefail
umask 077
backup_directory="${1:?usage: restore.sh BACKUP_DIRECTORY}"
: "${DATABASE_URL:?is not set}"

run_statement() {
  psql --no-psqlrc --quiet --tuples-only --no-align --dbname="$DATABASE_URL" --command="$1"
}

if [ ! -f "$backup_directory/database.dump" ]; then
  echo "$backup_directory is not a complete backup: database.dump is missing" >&2
  exit 1
fi
table_count="$(run_statement 'select count(*) from pg_stat_user_tables')"
if [ "$table_count" -ne 0 ]; then
  echo "DATABASE_URL must name an empty database, found $table_count tables" >&2
  exit 1
fi

if [ -f "$backup_directory/media.tar" ]; then
  mkdir -p "${MEDIA_DIRECTORY:?is not set}"
  tar --extract --no-same-owner --file="$backup_directory/media.tar" --directory="$MEDIA_DIRECTORY"
fi
pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" \
  "$backup_directory/database.dump"
# A dump holds no planner statistics.
run_statement 'analyze'
