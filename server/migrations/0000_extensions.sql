CREATE EXTENSION IF NOT EXISTS cube;--> statement-breakpoint
-- Every substring of min_length to max_length characters. Unlike pg_trgm, it covers queries of one
-- and two characters, emoji, and every script in any database locale.
CREATE FUNCTION list_ngrams(source text, min_length integer, max_length integer) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
RETURN ARRAY(
  SELECT substr(source, start_index, ngram_length)
  FROM generate_series(min_length, max_length) ngram_length,
    generate_series(1, length(source) - ngram_length + 1) start_index);
