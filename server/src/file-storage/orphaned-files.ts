import { readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { HOUR_MS } from "@awning/contract";
import { runSystemTransaction } from "../database/transaction";
import type { Services } from "../services";
import { selectOrphanedFileIds } from "./file-references";
import { getAgeMs } from "./file-system";

/** A row can still appear: its upload is in progress, or the database is an older snapshot. */
const ORPHAN_RETENTION_MS = 30 * 24 * HOUR_MS;
const BATCH_SIZE = 1000;

/**
 * Deletes the files that have had no row for `ORPHAN_RETENTION_MS`. An orphan stays in place, and
 * an empty marker file records when it was first seen. The markers are outside the database so
 * that a run against the current database removes those of a run against a snapshot.
 */
export async function deleteOrphanedFiles(services: Services, signal?: AbortSignal): Promise<void> {
  const { fileStorage, logger } = services;
  const getMarkerPath = (fileId: string): string => join(fileStorage.markerDirectory, fileId);
  const obsoleteMarkerIds = new Set(await readdir(fileStorage.markerDirectory));
  let newOrphanCount = 0;

  for await (const fileIds of fileStorage.listFileIds(BATCH_SIZE)) {
    if (signal?.aborted) return;
    const orphanIds = await runSystemTransaction(services, ({ transaction }) =>
      selectOrphanedFileIds(transaction, fileIds),
    );
    for (const fileId of orphanIds) {
      const markerAgeMs = await getAgeMs(getMarkerPath(fileId));
      if (markerAgeMs === null) {
        await writeFile(getMarkerPath(fileId), "");
        newOrphanCount++;
      } else if (markerAgeMs < ORPHAN_RETENTION_MS) {
        obsoleteMarkerIds.delete(fileId);
      } else {
        await fileStorage.deleteFiles([fileId]);
        logger.info({ fileId }, "Orphaned file deleted");
      }
    }
  }

  for (const fileId of obsoleteMarkerIds) await rm(getMarkerPath(fileId), { force: true });
  if (newOrphanCount > 0) logger.warn({ newOrphanCount }, "Files without a row found");
}
