import { randomUUID } from "node:crypto";
import { APP_REDIRECT_URI, computeSyncDigests } from "@awning/contract";
import { createApp } from "../../src/app";
import { createArticle } from "../../src/articles/operations";
import { generateToken } from "../../src/database/tokens";
import { createLocalOidcSettings } from "../../../dev/server/oidc/mount-provider";
import { DEFAULT_STORE_FIELDS } from "./api-client";
import { createImage } from "./images";
import { createDecidedApplication, listIds } from "./records";

/** Returns every operation of /openapi.json. It needs no database, so it can name test cases. */
export function listOperations() {
  const settings = { publicUrl: "http://127.0.0.1" };
  const app = createApp({ settings: { ...settings, oidc: createLocalOidcSettings(settings) } }, []);
  const { paths } = app.getOpenAPI31Document({});
  return Object.entries(paths).flatMap(([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(
      ([method, { parameters = [], requestBody, security, responses }]) => {
        const [[contentType, content] = []] = Object.entries(requestBody?.content ?? {});
        const bodyInputs = Object.keys(content?.schema.properties ?? {}).map((name) => ({
          in: "body",
          name,
        }));
        return {
          name: `${method.toUpperCase()} ${path}`,
          method: method.toUpperCase(),
          path,
          contentType,
          inputs: [
            ...parameters.map((input) => ({ in: input.in, name: input.name })),
            ...bodyInputs,
          ],
          isSecured: security !== undefined,
          statuses: Object.keys(responses).map(Number),
        };
      },
    ),
  );
}

/** Creates the records that `operation` needs. Returns a permitted user and valid input values. */
export async function createValidRequest(
  { server, salesperson, teammate, leader, approver },
  { name, path },
) {
  const values = {
    ...DEFAULT_STORE_FIELDS,
    id: randomUUID(),
    revision: 1,
    text: "Agreed the standard rate.",
    digests: computeSyncDigests([]),
    file: new Blob([await createImage()]),
    decision: "approved",
    version: 1,
    toUserId: teammate.id,
    username: salesperson.username,
    password: salesperson.password,
    current: salesperson.password,
    new: "replacement-9",
    token: "device-token",
    platform: "ios",
    redirectUri: APP_REDIRECT_URI,
    ...Object.fromEntries(
      ["codeChallenge", "codeVerifier", "code", "state"].map((key) => [key, generateToken()]),
    ),
  };
  const { id: storeId } = await salesperson.api.createStore();
  const pathValues = { id: storeId };
  values.storeId = storeId;
  values.storeIds = [storeId];
  if (/\/(sync|summaries|details|seen|batch)$/.test(path)) values.ids = [storeId];
  if (path.endsWith("/restore"))
    await approver.api.decideApplication(await salesperson.api.submitStore(storeId), "approved");
  if (name === "PUT /stores") values.id = storeId;
  if (path.includes("{photoId}")) pathValues.photoId = (await salesperson.api.addPhoto(storeId)).id;
  if (path.startsWith("/applications/"))
    pathValues.id = (await salesperson.api.submitStore(storeId)).id;
  if (path.startsWith("/notifications")) {
    await createDecidedApplication(salesperson, approver, "rejected");
    values.ids = await listIds(salesperson, "/notifications");
  }
  if (path.startsWith("/users/")) {
    const fileId = await server.services.fileStorage.writeFile(await createImage());
    pathValues.id = (await server.createUser({ avatar_file_id: fileId })).id;
  }
  if (path.startsWith("/articles/")) {
    const article = { category: "Policy", title: "Fees", kind: "pdf", file: Buffer.from("%PDF-") };
    pathValues.id = await createArticle(server.services, article);
  }
  const isApproverRoute = /approvals|claim|decision|outcome/.test(path);
  const user = isApproverRoute ? approver : /team|transfers/.test(path) ? leader : salesperson;
  return { user, storeId, request: { path: pathValues, query: values, body: values } };
}

function encodeBody(contentType, entries) {
  if (contentType !== "multipart/form-data") return contentType && Object.fromEntries(entries);
  const form = new FormData();
  for (const [name, value] of entries)
    form.set(name, value instanceof Blob ? value : formatValue(value));
  return form;
}

function formatValue(value) {
  return typeof value === "string" ? value : JSON.stringify(value);
}

/** Leaves `%` as it is, so that a value can hold a malformed escape sequence. */
function encodeUrlValue(value) {
  return encodeURIComponent(String(formatValue(value)).toWellFormed()).replaceAll("%25", "%");
}

/** `request` maps `path`, `query` and `body` to values by name. `rawBody` replaces the body. */
export function sendOperation(api, { method, path, inputs, contentType }, request) {
  const getEntries = (location) =>
    inputs
      .filter((input) => input.in === location && request[location][input.name] !== undefined)
      .map(({ name }) => [name, request[location][name]]);
  const pathname = path.replace(/{(\w+)}/g, (_, name) => encodeUrlValue(request.path[name]));
  const query = getEntries("query").map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  const body = request.rawBody ?? encodeBody(contentType, getEntries("body"));
  return api.sendRequest(method, `${pathname}?${query.join("&")}`, body);
}
