-- An article is either rich text (markdown, and the html rendered from it) or a PDF (file_id).
CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  published_at timestamptz(3) NOT NULL DEFAULT now(),
  category text NOT NULL,
  title text NOT NULL,
  search_text text NOT NULL,
  kind text NOT NULL,
  markdown text,
  html text,
  file_id uuid UNIQUE,
  CHECK (
    (kind = 'richtext' AND num_nulls(markdown, html) = 0 AND file_id IS NULL)
    OR (kind = 'pdf' AND num_nonnulls(markdown, html) = 0 AND file_id IS NOT NULL)
  )
);

ALTER TABLE articles ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON articles TO awning_app;
CREATE POLICY staff_select ON articles FOR SELECT USING ((SELECT get_user_id()) IS NOT NULL);
