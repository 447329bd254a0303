import {
  AnnotationEditorType,
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
} from "pdfjs-dist/legacy/build/pdf.mjs";
// This module requires pdf.mjs to be evaluated first.
import { EventBus, PDFLinkService, PDFViewer } from "pdfjs-dist/legacy/web/pdf_viewer.mjs";
import { downloadFile } from "./download.js";
import { listenForCommands, sendEvent } from "./messages.js";

const LIBRARY_URL = import.meta.resolve("pdfjs-dist/");
GlobalWorkerOptions.workerSrc = `${LIBRARY_URL}legacy/build/pdf.worker.min.mjs`;
const worker = new PDFWorker();
const isWorkerLoaded = worker.promise.then(
  () => true,
  () => false,
);

const container = /** @type {HTMLDivElement} */ (document.getElementById("container"));
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  removePageBorders: true,
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
  imageResourcesPath: `${LIBRARY_URL}legacy/web/images/`,
});
linkService.setViewer(viewer);
let zoomFactor = 1;

function sendPagePosition() {
  sendEvent({ type: "page", pageNumber: viewer.currentPageNumber, pageCount: viewer.pagesCount });
}

/**
 * @param {string} url
 * @param {Record<string, string>} headers
 * @returns {Promise<void>}
 */
async function openDocument(url, headers) {
  const result = await downloadFile(url, headers);
  if ("failure" in result) return sendEvent({ type: "failure", failure: result.failure });
  if (!(await isWorkerLoaded)) return sendEvent({ type: "failure", failure: "networkError" });
  try {
    const pdfDocument = await getDocument({
      data: result.data,
      worker,
      isEvalSupported: false,
      // Also disables ICC profiles: pdf.js draws nothing for an image whose profile does not fit it.
      useWorkerFetch: false,
      cMapUrl: `${LIBRARY_URL}cmaps/`,
      standardFontDataUrl: `${LIBRARY_URL}standard_fonts/`,
      wasmUrl: `${LIBRARY_URL}wasm/`,
    }).promise;
    viewer.setDocument(pdfDocument);
    linkService.setDocument(pdfDocument);
    await viewer.firstPagePromise;
    await viewer.onePageRendered;
    sendPagePosition();
    eventBus.on("pagechanging", sendPagePosition);
  } catch (error) {
    const isProtected = error instanceof Error && error.name === "PasswordException";
    sendEvent({ type: "failure", failure: isProtected ? "passwordProtected" : "unreadable" });
  }
}

/**
 * Makes each page `zoomFactor` times as wide as the view. The viewer's own scale applies to all
 * pages alike, so a landscape page after a portrait one would overflow.
 */
function scalePages() {
  const halfWidth = container.clientWidth / 2;
  const centerFraction = (container.scrollLeft + halfWidth) / container.scrollWidth;
  const currentPage = viewer.getPageView(viewer.currentPageNumber - 1).div;
  const topFraction = (container.scrollTop - currentPage.offsetTop) / currentPage.offsetHeight;
  const pageWidth = container.clientWidth * zoomFactor;
  for (let pageIndex = 0; pageIndex < viewer.pagesCount; pageIndex++) {
    const pageView = viewer.getPageView(pageIndex);
    if (Math.abs(pageView.width - pageWidth) < 1) continue;
    pageView.update({ scale: (pageView.scale * pageWidth) / pageView.width });
    pageView.div.style.setProperty("--scale-factor", pageView.viewport.scale);
  }
  container.scrollTo(
    centerFraction * container.scrollWidth - halfWidth,
    currentPage.offsetTop + topFraction * currentPage.offsetHeight,
  );
  viewer.update();
}

eventBus.on("pagesinit", () => {
  viewer.currentScaleValue = "page-width";
});
// Until this event, every page has the size of the first.
eventBus.on("pagesloaded", scalePages);

// pdf.js handles a link within the document first, and prevents its default action.
container.addEventListener("click", (event) => {
  const link = /** @type {Element} */ (event.target).closest("a");
  if (!link || event.defaultPrevented) return;
  event.preventDefault();
  sendEvent({ type: "link", url: link.href });
});

listenForCommands((command) => {
  switch (command.type) {
    case "open":
      void openDocument(command.url, command.headers);
      break;
    case "setPage":
      viewer.currentPageNumber = command.pageNumber;
      break;
    case "setZoom":
      zoomFactor = command.zoomFactor;
      scalePages();
  }
});
