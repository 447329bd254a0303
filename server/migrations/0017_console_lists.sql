-- Orders names alike under every database locale: accents and case last, and numbers by value.
CREATE COLLATION name_order (provider = icu, locale = 'und-u-kn-true');

-- The search text of the approved snapshot, while the working copy differs from it. For
-- existing stores, the server computes it when it rebuilds the search text.
ALTER TABLE stores ADD approved_search_text text;

CREATE FUNCTION retain_approved_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.approved_search_text := CASE WHEN NEW.has_unapproved_changes THEN OLD.search_text END;
  RETURN NEW;
END $$;

-- Triggers fire in name order, so this one sees the result of derive_store_columns.
CREATE TRIGGER retain_approved_search_text BEFORE UPDATE ON stores
FOR EACH ROW WHEN (NEW.has_unapproved_changes <> OLD.has_unapproved_changes)
EXECUTE FUNCTION retain_approved_search_text();

-- The console searches the first index without reading the table, and the table only for the few
-- stores in the second.
CREATE INDEX stores_console_list_index ON stores (updated_at, id)
  INCLUDE (owner_id, status, indexed_search_text);
CREATE INDEX stores_unindexed_text_index ON stores (updated_at, id)
  WHERE indexed_search_text IS NULL OR has_unapproved_changes;

-- These statuses are rare, so filling a page would read most of stores_console_list_index.
CREATE INDEX stores_inactive_status_index ON stores (status, updated_at, id)
  WHERE status IN ('suspended', 'closed');
