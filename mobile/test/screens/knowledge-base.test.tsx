import { randomUUID } from "node:crypto";
import { articleSchema } from "@awning/contract";
import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";
import { REQUEST_TIMEOUT_MS } from "../../src/api/client";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer, HttpError } from "../support/fake-server";
import { postMessageToWebView } from "../support/fake-web-view";
import { enterText, getButton, pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openBrowserAsync: jest.fn(async () => ({ type: "opened" })),
}));

let server;
let user;
let articles;

function createArticle(category, title, kind = "richtext") {
  const id = randomUUID();
  return articleSchema.parse({
    id,
    category,
    title,
    kind,
    body: kind === "pdf" ? null : "<p>Photograph the licence.</p>",
    fileUrl: kind === "pdf" ? `/articles/${id}/file` : null,
    fileVersion: kind === "pdf" ? randomUUID() : null,
    publishedAt: "2026-03-05T12:00:00.000Z",
  });
}

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser();
  articles = [
    createArticle("Q&A / 100%", "Café <b>licences</b>"),
    createArticle("Selling", "Rate card", "pdf"),
    createArticle("Selling", "Objections"),
    createArticle("Selling", "Follow-up visits"),
  ];
  server.addRoute("GET /articles", () => ({
    items: articles.map((article) => ({ ...article, body: null })),
  }));
  server.addRoute("GET /articles/:id", ({ params }) => {
    const article = articles.find(({ id }) => id === params.id);
    if (!article) throw new HttpError("NOT_FOUND");
    return article;
  });
});

const renderKnowledgeBase = () => renderApp({ server, user, initialUrl: "/knowledge-base" });
const getWebView = () => screen.getByTestId("web-view", { includeHiddenElements: true });

describe("lists", () => {
  it("opens a category, whatever characters its name has", async () => {
    await renderKnowledgeBase();
    expect(screen.getByText("3 articles")).toBeOnTheScreen();

    await pressButton("Q&A / 100%");

    expect(screen.getByRole("heading", { name: "Q&A / 100%" })).toBeOnTheScreen();
    expect(screen.getByText("Café <b>licences</b>")).toBeOnTheScreen();
    expect(screen.queryByText("Rate card")).toBeNull();
  });

  it("shows an empty state until an article is published", async () => {
    articles = [];
    await renderKnowledgeBase();
    expect(screen.getByText("No articles yet")).toBeOnTheScreen();

    articles.push(createArticle("Selling", "Objections"));
    await applyChange(() => server.emitEvent("sync:required", {}));

    expect(screen.getByText("Objections")).toBeOnTheScreen();
  });

  it("searches titles and shows previously opened articles after an offline restart", async () => {
    const app = await renderKnowledgeBase();
    await pressButton(/Café/);
    await applyChange(() => setNetworkConnected(false));
    await app.restartApp("/knowledge-base");

    await enterText("Search articles", "VISITS follow");
    await pressButton(/Follow-up visits/);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    await pressButton("Back");

    await enterText("Search articles", "cafe");
    expect(screen.queryByText("Follow-up visits")).toBeNull();
    await pressButton(/Café/);
    expect(getWebView().props.source.html).toContain("<p>Photograph the licence.</p>");
  });
});

describe("rich text", () => {
  beforeEach(async () => {
    await renderKnowledgeBase();
    await pressButton(/Café/);
  });

  it("disables scripts and escapes the title", () => {
    const { javaScriptEnabled, source } = getWebView().props;

    expect(javaScriptEnabled).toBe(false);
    expect(source.html).toContain("<h1>Café &#60;b&#62;licences&#60;/b&#62;</h1>");
    expect(source.html).not.toContain("<b>");
  });

  it("opens only web, mail and phone links, and none of them in the WebView", () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    const { onShouldStartLoadWithRequest } = getWebView().props;

    const loadedUrls = [
      "about:blank",
      "HTTPS://awning.test/Rates",
      "mailto:risk@awning.test",
      "tel:13800000142",
      "awning://stores/new",
      "intent://scan",
      "file:///drafts",
    ].filter((url) => onShouldStartLoadWithRequest({ url }));

    expect(loadedUrls).toEqual(["about:blank"]);
    expect(openBrowserAsync.mock.calls).toEqual([["https://awning.test/Rates"]]);
    expect(openUrl.mock.calls).toEqual([["mailto:risk@awning.test"], ["tel:13800000142"]]);
  });

  it.each(["about:blank#heading-1", "about:blank%23heading-1"])(
    "lets the WebView scroll to %s",
    (url) => {
      expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(true);
    },
  );

  it("replaces an open article when it is removed", async () => {
    articles.shift();

    await applyChange(() => server.emitEvent("sync:required", {}));

    expect(screen.getByText("This article was removed")).toBeOnTheScreen();
    expect(screen.queryByTestId("web-view")).toBeNull();
  });

  it("can be shown again after the system ends the WebView's process", async () => {
    await applyChange(() => getWebView().props.onRenderProcessGone());

    await pressButton("Try again");

    expect(getWebView()).toBeOnTheScreen();
  });
});

describe("PDF", () => {
  const getLastCommand = () => JSON.parse(postMessageToWebView.mock.lastCall[0]);
  const emitViewerEvent = (event) =>
    applyChange(() =>
      getWebView().props.onMessage({ nativeEvent: { data: JSON.stringify(event) } }),
    );
  const emitPageEvent = (pageNumber) => emitViewerEvent({ type: "page", pageNumber, pageCount: 2 });

  beforeEach(async () => {
    await renderKnowledgeBase();
    await pressButton(/Rate card/);
  });

  it("passes the token by message, then controls page and zoom", async () => {
    expect(getWebView().props.source).toEqual({ uri: "https://api.awning.test/pdf-viewer/" });
    await emitViewerEvent({ type: "ready" });
    const [token] = server.userIdByToken.keys();
    expect(getLastCommand()).toEqual({
      type: "open",
      url: `https://api.awning.test${articles[1].fileUrl}`,
      headers: { Authorization: `Bearer ${token}` },
    });

    await emitPageEvent(1);
    expect(getButton("Previous page")).toBeDisabled();
    expect(getButton("Zoom out")).toBeDisabled();
    await pressButton("Zoom in");
    expect(getLastCommand()).toEqual({ type: "setZoom", zoomFactor: 1.5 });
    await pressButton("Next page");
    expect(getLastCommand()).toEqual({ type: "setPage", pageNumber: 2 });

    await emitPageEvent(2);
    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
    expect(getButton("Next page")).toBeDisabled();
    expect(getButton("Zoom out")).toBeEnabled();
  });

  it("keeps its page when the article is renamed, and reloads when the file is replaced", async () => {
    const firstWebView = getWebView();
    await emitPageEvent(2);

    articles[1].title = "Rates";
    await applyChange(() => server.emitEvent("sync:required", {}));
    expect(screen.getByRole("heading", { name: "Rates" })).toBeOnTheScreen();
    expect(screen.getByText("2 of 2")).toBeOnTheScreen();

    articles[1].fileVersion = randomUUID();
    await applyChange(() => server.emitEvent("sync:required", {}));
    expect(screen.getByText("Opening the PDF")).toBeOnTheScreen();
    expect(getWebView() === firstWebView).toBe(false);
  });

  it("times out only without progress, and retries in a new WebView", async () => {
    const firstWebView = getWebView();
    for (const percentage of [20, 40]) {
      await emitViewerEvent({ type: "progress", percentage });
      await advanceTime(REQUEST_TIMEOUT_MS - 2_000);
      expect(screen.getByText(`Opening the PDF · ${percentage}%`)).toBeOnTheScreen();
    }

    await advanceTime(2_000);
    expect(screen.getByText("Couldn't load this PDF")).toBeOnTheScreen();
    await pressButton("Try again");

    expect(screen.getByText("Opening the PDF")).toBeOnTheScreen();
    expect(getWebView() === firstWebView).toBe(false);
  });

  it("needs a connection to load, resumes on reconnect and then stays open offline", async () => {
    await applyChange(() => setNetworkConnected(false));
    await emitViewerEvent({ type: "failure", failure: "networkError" });
    expect(screen.getByText(/A PDF needs a connection/)).toBeOnTheScreen();

    await applyChange(() => setNetworkConnected(true));
    expect(screen.getByText("Opening the PDF")).toBeOnTheScreen();
    await emitPageEvent(1);

    await applyChange(() => setNetworkConnected(false));
    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
  });

  it.each([
    ["notFound", "This article was removed"],
    ["outdatedWebView", "Update Android System WebView"],
  ])("explains the failure %s", async (failure, expectedTitle) => {
    await emitViewerEvent({ type: "failure", failure });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("returns to Sign-in when the download fails because the session has expired", async () => {
    server.userIdByToken.clear();

    await emitViewerEvent({ type: "failure", failure: "serverError" });

    expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
  });
});
