// The entry point of a child process. It reads a PDF from standard input and sends a ParserResult.
// It is JavaScript because the TypeScript loader would also transform pdf.js on every start.
/** @import { ParserResult } from "./validate-pdf" */
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { getDocument, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";

/**
 * @param {Uint8Array} data
 * @returns {Promise<ParserResult>}
 */
async function parsePdf(data) {
  try {
    const options = { data, isEvalSupported: false, verbosity: VerbosityLevel.ERRORS };
    const document = await getDocument(options).promise;
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      await document.getPage(pageNumber);
    }
    return document.numPages > 0 ? "readable" : "unreadable";
  } catch (error) {
    const isProtected = error instanceof Error && error.name === "PasswordException";
    return isProtected ? "passwordProtected" : "unreadable";
  }
}

const watchdog = new Worker(new URL("watchdog.js", import.meta.url), {
  workerData: JSON.parse(process.argv[2] ?? ""),
});
await once(watchdog, "message");
// pdf.js leaves the rejection of a prefetched page unhandled. `getPage` reports it again.
process.on("unhandledRejection", () => undefined);
const content = Buffer.concat(await process.stdin.toArray());
process.send?.(await parsePdf(new Uint8Array(content)), () => process.exit());
