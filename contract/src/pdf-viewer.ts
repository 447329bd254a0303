import * as z from "zod";

/** A public page that renders PDFs. It exchanges JSON messages with the view that embeds it. */
export const PDF_VIEWER_PATH = "/pdf-viewer/";

export type PdfViewerCommand =
  | { type: "open"; url: string; headers: Record<string, string> }
  | { type: "setPage"; pageNumber: number }
  /** At a `zoomFactor` of 1 a page is as wide as the view. */
  | { type: "setZoom"; zoomFactor: number };

const pdfViewerFailureSchema = z.enum([
  "unreadable",
  "passwordProtected",
  "notFound",
  "serverError",
  "networkError",
  "outdatedWebView",
]);
export type PdfViewerFailure = z.infer<typeof pdfViewerFailureSchema>;

export const pdfViewerEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("progress"), percentage: z.number() }),
  z.object({ type: z.literal("page"), pageNumber: z.int(), pageCount: z.int() }),
  z.object({ type: z.literal("link"), url: z.string() }),
  z.object({ type: z.literal("failure"), failure: pdfViewerFailureSchema }),
]);
export type PdfViewerEvent = z.infer<typeof pdfViewerEventSchema>;
