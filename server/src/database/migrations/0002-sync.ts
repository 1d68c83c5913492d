/**
 * `pg_trigger_depth() = 0` exempts foreign key actions from the row triggers, so that cascades and
 * `ON DELETE SET NULL` pass without a role and without a new version.
 */
export const syncSql = `
  CREATE TABLE tombstones (
    id uuid NOT NULL,
    record_type text NOT NULL,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    sync_version integer NOT NULL,
    PRIMARY KEY (id, record_type, group_id)
  );
  CREATE INDEX ON tombstones (group_id, sync_version, id);

  CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key uuid NOT NULL,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    request_hash text NOT NULL,
    result jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, key)
  );

  CREATE FUNCTION stamp_sync_version() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    SELECT sync_version INTO NEW.sync_version FROM groups WHERE id = NEW.group_id;
    RETURN NEW;
  END $$;

  -- The join yields no rows while the group itself is being deleted.
  CREATE FUNCTION insert_tombstones() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO tombstones (id, record_type, group_id, sync_version)
    SELECT deleted_rows.id, TG_ARGV[0], groups.id, groups.sync_version
    FROM deleted_rows JOIN groups ON groups.id = deleted_rows.group_id
    ON CONFLICT (id, record_type, group_id) DO UPDATE SET sync_version = EXCLUDED.sync_version;
    RETURN NULL;
  END $$;

  CREATE FUNCTION require_write_role() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF NOT EXISTS (
      SELECT FROM memberships
      WHERE user_id = nullif(current_setting('app.user_id', true), '')::uuid
        AND group_id = coalesce(NEW.group_id, OLD.group_id)
        AND status = 'active'
        AND role IN ('owner', 'coordinator', 'editor')
    ) THEN
      RAISE insufficient_privilege
        USING MESSAGE = format('app.user_id has no active write role for table %s', TG_TABLE_NAME);
    END IF;
    RETURN coalesce(NEW, OLD);
  END $$;

  CREATE PROCEDURE enable_sync(table_name regclass, record_type text) LANGUAGE plpgsql AS $$
  BEGIN
    EXECUTE format('ALTER TABLE %s ADD sync_version integer NOT NULL DEFAULT 0', table_name);
    EXECUTE format('CREATE INDEX ON %s (group_id, sync_version, id)', table_name);
    EXECUTE format(
      'CREATE TRIGGER stamp_sync_version BEFORE INSERT OR UPDATE ON %s FOR EACH ROW
       WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION stamp_sync_version()', table_name);
    EXECUTE format(
      'CREATE TRIGGER insert_tombstones AFTER DELETE ON %s REFERENCING OLD TABLE AS deleted_rows
       FOR EACH STATEMENT EXECUTE FUNCTION insert_tombstones(%L)', table_name, record_type);
  END $$;

  CREATE PROCEDURE enable_role_check(table_name regclass) LANGUAGE plpgsql AS $$
  BEGIN
    EXECUTE format(
      'CREATE TRIGGER require_write_role BEFORE INSERT OR UPDATE OR DELETE ON %s FOR EACH ROW
       WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION require_write_role()', table_name);
  END $$;

  CALL enable_sync('memberships', 'memberships');
`;
