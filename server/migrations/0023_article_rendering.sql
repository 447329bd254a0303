-- The HTML_VERSION that rendered `html`. The server renders the article again on a mismatch.
ALTER TABLE articles ADD html_version integer NOT NULL DEFAULT 1;

-- Spellings of one category differ only in case, width and spacing. The ICU collation makes lower()
-- independent of the database's locale.
CREATE FUNCTION get_category_key(category text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN regexp_replace(lower(normalize(category, NFKC) COLLATE name_order), ' +', ' ', 'g');
GRANT EXECUTE ON FUNCTION get_category_key TO awning_app;

-- Each category keeps its most frequent spelling or, in a tie, its earliest.
UPDATE articles SET category = spellings.category
FROM (
  SELECT DISTINCT ON (1) get_category_key(category) AS key, category
  FROM articles GROUP BY category ORDER BY 1, count(*) DESC, min(published_at)
) spellings
WHERE get_category_key(articles.category) = spellings.key AND articles.category <> spellings.category;
