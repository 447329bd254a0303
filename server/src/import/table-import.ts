import type { AuditedContext } from "../audit/transaction";
import type { RowResult, SourceRow } from "./rows";

export interface ImportProgress {
  completedRowCount: number;
  rowCount: number;
}

export type ProgressListener = (progress: ImportProgress) => void;

export interface ImportContext extends AuditedContext {
  importId: string;
  /** False in a dry run, or if `results` has an invalid row that may not be skipped. */
  canCommit: (results: RowResult[]) => boolean;
  reportProgress: ProgressListener;
}

const NEW_NAME_LABELS = {
  team: "New teams",
  category: "New categories",
  district: "New districts",
};

export type NewNames = Partial<Record<keyof typeof NEW_NAME_LABELS, string[]>>;

export interface TableImport {
  /** In row order. */
  results: RowResult[];
  newNames: NewNames;
  /** Called only if the transaction is to commit. */
  completeWrites: () => Promise<void>;
}

/** It may write: the transaction of a dry run is rolled back. */
export type TableImporter = (context: ImportContext, rows: SourceRow[]) => Promise<TableImport>;

export function listNewNames(newNames: NewNames): { label: string; names: string[] }[] {
  return Object.entries(NEW_NAME_LABELS)
    .map(([kind, label]) => ({ label, names: newNames[kind as keyof NewNames] ?? [] }))
    .filter(({ names }) => names.length > 0);
}
