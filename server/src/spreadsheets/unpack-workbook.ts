import { posix } from "node:path";
import { constants, inflateRawSync } from "node:zlib";
import yauzl from "yauzl";
import { MAX_UNPACKED_BYTES, SpreadsheetError, UNPACKED_SIZE_MESSAGE } from "./limits";
import { listElements } from "./xml";

/** The XML parts of a workbook, by their path in its archive. */
export type WorkbookParts = Map<string, Buffer>;

export interface SheetReference {
  path: string;
  isHidden: boolean;
}

const STORED_METHOD = 0;
const XML_PATH_PATTERN = /\.(xml|rels)$/;

/** Throws as soon as the entry inflates past its declared size. */
async function readEntry(archive: yauzl.ZipFile, entry: yauzl.Entry): Promise<Buffer> {
  // One call into one buffer is several times faster than yauzl's stream of 16 KB chunks.
  const stream = await archive.openReadStreamPromise(entry, { decodeFileData: false });
  const content = Buffer.concat((await stream.toArray()) as Buffer[]);
  const maxOutputLength = Math.max(entry.uncompressedSize + 1, constants.Z_MIN_CHUNK);
  return entry.compressionMethod === STORED_METHOD
    ? content
    : inflateRawSync(content, { maxOutputLength, chunkSize: maxOutputLength });
}

/** Checks each part's declared size before it inflates the part. */
export async function unpackWorkbook(content: Buffer): Promise<WorkbookParts> {
  const archive = await yauzl.fromBufferPromise(content);
  const parts: WorkbookParts = new Map();
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (!XML_PATH_PATTERN.test(entry.fileName)) continue;
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) throw new SpreadsheetError(UNPACKED_SIZE_MESSAGE);
    parts.set(entry.fileName, await readEntry(archive, entry));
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
