import type { Article } from "@awning/contract";
import type { Generated } from "kysely";
import type { Timestamp } from "./columns";

export interface ArticleTables {
  articles: {
    id: Generated<string>;
    published_at: Timestamp;
    category: string;
    title: string;
    search_text: string;
    kind: Article["kind"];
    markdown: string | null;
    html: string | null;
    html_version: Generated<number>;
    file_id: string | null;
  };
}
