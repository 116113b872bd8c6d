#!/usr/bin/env bash
# Copies the database of DATABASE_URL and the files of MEDIA_DIRECTORY into a new directory, while
# the server runs. With S3_URL, copy the bucket separately, after this script.
set -euo pipefail
umask 077
backup_directory="${1:?usage: backup.sh NEW_DIRECTORY}"
: "${DATABASE_URL:?is not set}"

mkdir "$backup_directory"
# Files are stored before their rows, so an archive made after the dump has every file that it needs.
pg_dump --format=custom --file="$backup_directory/database.partial" --dbname="$DATABASE_URL"
if [ -z "${S3_URL:-}" ]; then
  # Status 1 of GNU tar means that a file was added or deleted meanwhile.
  tar --create --file="$backup_directory/media.tar" --exclude='*.partial' \
    --directory="${MEDIA_DIRECTORY:?is not set}" . || [ $? -eq 1 ]
fi
# Only a complete backup has this file.
mv "$backup_directory/database.partial" "$backup_directory/database.dump"
