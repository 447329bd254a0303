/** @import { PdfViewerFailure } from "@awning/contract" */
import { sendEvent } from "./messages.js";

/**
 * @param {number} totalBytes 0 if the length is unknown.
 * @returns {TransformStream<Uint8Array, Uint8Array>}
 */
function createProgressStream(totalBytes) {
  let receivedBytes = 0;
  return new TransformStream({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      const percentage = totalBytes > 0 ? Math.floor((receivedBytes / totalBytes) * 100) : 0;
      sendEvent({ type: "progress", percentage });
      controller.enqueue(chunk);
    },
  });
}

/**
 * pdf.js can download a file itself, but it reports a lost connection and a damaged file alike.
 *
 * @param {string} url
 * @param {Record<string, string>} headers
 * @returns {Promise<{ data: ArrayBuffer } | { failure: PdfViewerFailure }>}
 */
export async function downloadFile(url, headers) {
  try {
    const response = await fetch(url, { headers });
    if (!response.ok) return { failure: response.status === 404 ? "notFound" : "serverError" };
    const progressStream = createProgressStream(Number(response.headers.get("Content-Length")));
    return { data: await new Response(response.body?.pipeThrough(progressStream)).arrayBuffer() };
  } catch {
    return { failure: "networkError" };
  }
}
