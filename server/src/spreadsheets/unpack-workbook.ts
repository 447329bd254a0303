import { posix } from "node:path";
import yauzl from "yauzl";
import { MAX_UNPACKED_BYTES, SpreadsheetError, UNPACKED_SIZE_MESSAGE } from "./limits";
import { listElements } from "./xml";

/** The XML parts of a workbook, by their path in its archive. */
export type WorkbookParts = Map<string, Buffer>;

export interface SheetReference {
  path: string;
  isHidden: boolean;
}

const XML_PATH_PATTERN = /\.(xml|rels)$/;

/** Checks the declared sizes first. yauzl stops an entry that inflates past its declared size. */
export async function unpackWorkbook(content: Buffer): Promise<WorkbookParts> {
  const archive = await yauzl.fromBufferPromise(content);
  const parts: WorkbookParts = new Map();
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (!XML_PATH_PATTERN.test(entry.fileName)) continue;
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) throw new SpreadsheetError(UNPACKED_SIZE_MESSAGE);
    const stream = await archive.openReadStreamPromise(entry);
    parts.set(entry.fileName, Buffer.concat((await stream.toArray()) as Buffer[]));
  }
  return parts;
}

export function getPartText(parts: WorkbookParts, path: string): string {
  return parts.get(path)?.toString() ?? "";
}

/** Returns the sheets in the order of their tabs. */
export function listSheetReferences(parts: WorkbookParts): SheetReference[] {
  const relationships = listElements(
    getPartText(parts, "xl/_rels/workbook.xml.rels"),
    "Relationship",
  );
  const targetById = new Map(relationships.map(({ Id, Target }) => [Id, Target]));
  return listElements(getPartText(parts, "xl/workbook.xml"), "sheet").map((sheet) => ({
    path: posix.resolve("/xl", targetById.get(sheet.id) ?? "").slice(1),
    isHidden: sheet.state !== undefined && sheet.state !== "visible",
  }));
}
