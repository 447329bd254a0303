-- One row: the SEARCH_TEXT_VERSION of the stored search text. The server rebuilds it on a mismatch.
CREATE TABLE search_text_version (version integer PRIMARY KEY);
INSERT INTO search_text_version VALUES (1);
ALTER TABLE search_text_version ENABLE ROW LEVEL SECURITY;
