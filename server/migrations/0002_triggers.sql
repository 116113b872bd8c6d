-- Adds the rows that a statement inserted, and subtracts those that it deleted, from a counter.
-- Arguments: counter table, counter column, referencing column, condition on the counted rows.
CREATE FUNCTION update_counter() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added text := format('SELECT %I AS id, 1 AS delta FROM new_rows WHERE %s', TG_ARGV[2], TG_ARGV[3]);
  removed text := format('SELECT %I AS id, -1 AS delta FROM old_rows WHERE %s', TG_ARGV[2], TG_ARGV[3]);
BEGIN
  EXECUTE format(
    'UPDATE %1$I SET %2$I = %2$I + totals.delta
     FROM (SELECT id, sum(delta) AS delta FROM (%3$s) changes GROUP BY id ORDER BY id) totals
     WHERE %1$I.id = totals.id AND totals.delta <> 0',
    TG_ARGV[0], TG_ARGV[1],
    CASE TG_OP WHEN 'INSERT' THEN added WHEN 'DELETE' THEN removed ELSE added || ' UNION ALL ' || removed END);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE PROCEDURE create_counter(counter_table text, counter_column text, row_table text, row_column text, row_condition text DEFAULT 'true')
LANGUAGE plpgsql AS $$
DECLARE
  operation record;
BEGIN
  FOR operation IN SELECT * FROM (VALUES
    ('insert', 'NEW TABLE AS new_rows'),
    ('update', 'NEW TABLE AS new_rows OLD TABLE AS old_rows'),
    ('delete', 'OLD TABLE AS old_rows')) operations (name, transition_tables)
  LOOP
    EXECUTE format(
      'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s FOR EACH STATEMENT EXECUTE FUNCTION update_counter(%L, %L, %L, %L)',
      concat_ws('_', counter_table, counter_column, operation.name), operation.name, row_table,
      operation.transition_tables, counter_table, counter_column, row_column, row_condition);
  END LOOP;
END $$;
--> statement-breakpoint
CALL create_counter('members', 'follower_count', 'follows', 'member_id');--> statement-breakpoint
CALL create_counter('members', 'following_count', 'follows', 'follower_id', 'member_id IS NOT NULL');--> statement-breakpoint
CALL create_counter('pages', 'follower_count', 'follows', 'page_id');--> statement-breakpoint
CALL create_counter('groups', 'member_count', 'group_members', 'group_id');--> statement-breakpoint
CALL create_counter('posts', 'like_count', 'post_likes', 'post_id');--> statement-breakpoint
CALL create_counter('posts', 'comment_count', 'comments', 'post_id');--> statement-breakpoint
CALL create_counter('events', 'attendee_count', 'event_attendees', 'event_id', 'state = ''going''');--> statement-breakpoint
CREATE FUNCTION derive_member_location() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  current_city cities;
BEGIN
  SELECT * INTO current_city FROM cities WHERE id = coalesce(NEW.city_override_id, NEW.device_city_id, NEW.home_city_id);
  NEW.is_protected := EXISTS (
    SELECT FROM cities WHERE id IN (NEW.home_city_id, NEW.nearest_city_id, current_city.id) AND is_high_risk);
  NEW.has_distance := NEW.cell_lat IS NOT NULL AND NEW.city_override_id IS NULL
    AND NOT coalesce(NEW.hide_distance, NEW.is_protected);
  NEW.search_lat := CASE WHEN NEW.has_distance THEN NEW.cell_lat ELSE current_city.lat END;
  NEW.search_lng := CASE WHEN NEW.has_distance THEN NEW.cell_lng ELSE current_city.lng END;
  -- The row lock keeps the cleanup job from deleting the point before this transaction commits.
  LOOP
    PERFORM FROM search_points WHERE lat = NEW.search_lat AND lng = NEW.search_lng FOR KEY SHARE;
    EXIT WHEN FOUND OR NEW.search_lat IS NULL;
    INSERT INTO search_points (lat, lng) VALUES (NEW.search_lat, NEW.search_lng) ON CONFLICT DO NOTHING;
  END LOOP;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER derive_member_location
BEFORE INSERT OR UPDATE OF home_city_id, device_city_id, nearest_city_id, city_override_id, cell_lat, cell_lng, hide_distance
ON members FOR EACH ROW EXECUTE FUNCTION derive_member_location();
--> statement-breakpoint
CREATE FUNCTION index_member_name() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  max_suffix_length CONSTANT integer := 12;
BEGIN
  FOR start_index IN 1..coalesce(length(OLD.search_name), 0) LOOP
    DELETE FROM name_suffixes
    WHERE suffix = substr(OLD.search_name, start_index, max_suffix_length) AND member_id = OLD.id;
  END LOOP;
  INSERT INTO name_suffixes (suffix, member_id, min_query_length, lat, lng, vector)
  SELECT name_suffix, NEW.id, prefix_length, point.lat, point.lng, point.vector
  FROM search_points point, generate_series(1, length(NEW.search_name)) start_index,
    substr(NEW.search_name, start_index, max_suffix_length) name_suffix,
    LATERAL (SELECT prefix_length FROM generate_series(1, length(name_suffix)) prefix_length
      WHERE strpos(NEW.search_name, left(name_suffix, prefix_length)) = start_index LIMIT 1) first_occurrence
  WHERE point.lat = NEW.search_lat AND point.lng = NEW.search_lng;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER index_member_name AFTER INSERT OR DELETE ON members
FOR EACH ROW EXECUTE FUNCTION index_member_name();
--> statement-breakpoint
CREATE TRIGGER reindex_member_name AFTER UPDATE ON members FOR EACH ROW
WHEN ((OLD.search_name, OLD.search_lat, OLD.search_lng) <> (NEW.search_name, NEW.search_lat, NEW.search_lng))
EXECUTE FUNCTION index_member_name();
--> statement-breakpoint
CREATE FUNCTION derive_support_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock orders this insert with a concurrent change of the category.
  NEW.is_support_post := coalesce((SELECT category = 'support' FROM groups WHERE id = NEW.scope_id FOR SHARE), false);
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER derive_support_post BEFORE INSERT ON posts
FOR EACH ROW WHEN (NEW.scope = 'group') EXECUTE FUNCTION derive_support_post();
--> statement-breakpoint
CREATE FUNCTION mark_support_posts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET is_support_post = true, lat = NULL, lng = NULL WHERE group_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER mark_support_posts AFTER UPDATE OF category ON groups
FOR EACH ROW WHEN (NEW.category = 'support' AND OLD.category <> 'support') EXECUTE FUNCTION mark_support_posts();
--> statement-breakpoint
CREATE FUNCTION derive_pinned_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET is_pinned = id IS NOT DISTINCT FROM NEW.post_id WHERE id IN (OLD.post_id, NEW.post_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER derive_pinned_post AFTER INSERT OR UPDATE OR DELETE ON pinned_stories
FOR EACH ROW EXECUTE FUNCTION derive_pinned_post();
--> statement-breakpoint
CREATE FUNCTION derive_member_avatar() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE members SET avatar_id = (
    SELECT id FROM profile_photos WHERE member_id = members.id AND review = 'approved' AND NOT is_hidden
    ORDER BY sort_order, created_at LIMIT 1)
  WHERE id = coalesce(NEW.member_id, OLD.member_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER derive_member_avatar AFTER INSERT OR UPDATE OR DELETE ON profile_photos
FOR EACH ROW EXECUTE FUNCTION derive_member_avatar();
--> statement-breakpoint
CALL create_counter('score_buckets', 'score_count', 'scores', 'bucket_id');--> statement-breakpoint

-- Free space in each page lets a counter update skip the table's indexes (a heap-only tuple update).
ALTER TABLE members SET (fillfactor = 90);
