import { createReadStream } from "node:fs";
import type { ImportKind } from "../database/schema/imports";
import type { Database } from "../database/tables";
import type { ImportRun } from "./records";

const CHUNK_BYTES = 128 * 1024;

/** Stores the file as a new import, and returns the run that is to preview it. */
export function storeUpload(
  database: Database,
  kind: ImportKind,
  { fileName, filePath }: { fileName: string; filePath: string },
): Promise<ImportRun> {
  return database.transaction().execute(async (transaction) => {
    const run = await transaction
      .insertInto("imports")
      .values({ kind, status: "checking", file_name: fileName })
      .returning(["id", "run_id as runId"])
      .executeTakeFirstOrThrow();
    let chunkIndex = 0;
    for await (const chunk of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
      await transaction
        .insertInto("import_chunks")
        .values({ import_id: run.id, chunk_index: chunkIndex++, content: chunk as Buffer })
        .execute();
    }
    return run;
  });
}

export async function readUpload(database: Database, importId: string): Promise<Buffer> {
  const chunks = await database
    .selectFrom("import_chunks")
    .select("content")
    .where("import_id", "=", importId)
    .orderBy("chunk_index")
    .execute();
  return Buffer.concat(chunks.map(({ content }) => content));
}

export async function deleteUpload(database: Database, importId: string): Promise<void> {
  await database.deleteFrom("import_chunks").where("import_id", "=", importId).execute();
}
