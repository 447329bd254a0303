import { once } from "node:events";
import { Agent, request as createRequest } from "node:http";
import { errorResponseSchema, MAX_JSON_BODY_BYTES } from "@awning/contract";
import fc from "fast-check";
import { expect, it, onTestFinished } from "vitest";
import { createDevServer } from "../../dev/server/create-dev-server";
import { expectError, expectInvalidFields } from "./support/assertions";
import { createImage } from "./support/images";
import { createValidRequest, listOperations, sendOperation } from "./support/openapi";
import { readServerState } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const NIL_ID = "00000000-0000-0000-0000-000000000000";
const IMAGE = await createImage();
/** Every input of every operation receives each of these. */
const COMMON_VALUES = ["a\0b", "ab\ud800", "%ed%a0%80%", "x".repeat(5000), 2 ** 31, null];
const CURSORS = [
  "0000-01-01T00:00:00.000Z",
  "2023-02-30T00:00:00.000Z",
  "2023-01-01T24:00:60.000Z",
  "infinity",
].map((time) => Buffer.from(`${time} ${NIL_ID}`).toString("base64url"));
const VALUES_BY_INPUT_NAME = {
  cursor: CURSORS,
  date: ["0000-01-01", "1970-01-01", "9998-12-31", "9999-12-31"],
  file: [0, 3, 200, -10].map((byteCount) => new Blob([IMAGE.subarray(0, byteCount)])),
};

const valueArbitrary = fc.oneof(
  fc.constantFrom(undefined, "", "'; --", "\\", "{}", "__proto__", -1, 0.5, 1e308, [null], {}),
  fc.constantFrom(NIL_ID, `${NIL_ID}\n`, `{${NIL_ID}}`, NIL_ID.slice(1), [NIL_ID, "1"]),
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 2 }),
);
const rawBodyArbitrary = fc
  .tuple(
    fc.oneof(
      fc.uint8Array(),
      fc.json(),
      fc.constantFrom("{", "[".repeat(100_000), "--a\r\n", " ".repeat(MAX_JSON_BODY_BYTES + 1)),
    ),
    fc.constantFrom(
      "application/json",
      "text/plain",
      "",
      "multipart/form-data",
      "multipart/form-data; boundary=a",
      "application/x-www-form-urlencoded",
    ),
  )
  .map(([content, type]) => new Blob([content], { type }));

const context = setUpTestServer({ createInstance: (settings) => createDevServer(settings, []) });
const { server, salesperson } = context;

function createJsonBlob(text) {
  return new Blob([text], { type: "application/json" });
}

it.each(
  listOperations()
    .filter(({ inputs }) => inputs.length > 0)
    .map((operation) => [operation.name, operation]),
)("%s never returns 500, and changes nothing when it refuses input", async (_, operation) => {
  const { user, request } = await createValidRequest(context, operation);
  const mutations = [
    fc.record({ input: fc.constantFrom(...operation.inputs), value: valueArbitrary }),
  ];
  if (operation.contentType) mutations.push(fc.record({ rawBody: rawBodyArbitrary }));
  const examples = operation.inputs.flatMap((input) =>
    [...COMMON_VALUES, ...(VALUES_BY_INPUT_NAME[input.name] ?? [])].map((value) => [
      { input, value },
    ]),
  );
  let previousState = await readServerState(server);

  await fc.assert(
    fc.asyncProperty(fc.oneof(...mutations), async ({ input, value, rawBody }) => {
      const change = input
        ? { [input.in]: { ...request[input.in], [input.name]: value } }
        : { rawBody };
      const { status, body } = await sendOperation(user.api, operation, { ...request, ...change });
      expect(status).toBeLessThan(500);
      const state = await readServerState(server);
      // A wrong password is valid input, and counts toward the lockout.
      const isFailedSignIn = operation.path === "/auth/login" && status === 401;
      if (status >= 400 && !isFailedSignIn) {
        errorResponseSchema.parse(body);
        expect(state).toEqual(previousState);
      }
      previousState = state;
    }),
    { seed: 6, numRuns: examples.length + 20, examples, endOnFailure: true },
  );
});

it("names the body as the invalid field when it is not a JSON object", async () => {
  for (const text of ["{", "null", "[]"]) {
    expectInvalidFields(await salesperson.api.post("/stores", createJsonBlob(text)), "body");
  }
});

it("treats an empty body with a JSON content type as an absent one", async () => {
  const { id } = await salesperson.api.createStore();
  expect(
    (await salesperson.api.post(`/stores/${id}/applications`, createJsonBlob(""))).status,
  ).toBe(201);
  expectError(await salesperson.api.post("/stores", createJsonBlob("")), "VALIDATION_FAILED");
});

it("treats an empty query parameter as an absent one", async () => {
  const operations = listOperations().filter(
    ({ method, isSecured }) => method === "GET" && isSecured,
  );
  for (const operation of operations) {
    const queryInputs = operation.inputs.filter((input) => input.in === "query");
    if (queryInputs.length === 0) continue;
    const query = Object.fromEntries(queryInputs.map(({ name }) => [name, ""]));
    const { user, request } = await createValidRequest(context, operation);
    const { status } = await sendOperation(user.api, operation, { ...request, query });
    expect(status, operation.name).toBe(200);
  }
});

it("treats null in an optional field as an absent value", async () => {
  const { leader, teammate } = context;
  const { id } = await salesperson.api.createStore();
  const transfer = { storeIds: [id], toUserId: teammate.id, reason: null, batchId: null };
  const responses = [
    await salesperson.api.post(`/stores/${id}/applications`, { id: null }),
    await leader.api.post("/transfers", transfer),
    await teammate.api.post("/notifications/read", { ids: null, markAll: true }),
    await teammate.api.post("/notifications/read", { ids: null, markAll: null }),
  ];
  expect(responses.map(({ status }) => status)).toEqual([201, 201, 204, 400]);
});

it.each(["a Content-Length", "chunked encoding"])(
  "limits a JSON body with %s to 256 KB",
  async (framing) => {
    async function postPaddedBody(byteCount) {
      const blob = createJsonBlob('{"markAll":true}'.padEnd(byteCount));
      const { status } = await fetch(`${server.url}/notifications/read`, {
        method: "POST",
        headers: {
          authorization: `Bearer ${salesperson.token}`,
          "content-type": blob.type,
          connection: "close",
        },
        body: framing === "chunked encoding" ? blob.stream() : blob,
        duplex: "half",
      });
      return status;
    }
    expect(await postPaddedBody(MAX_JSON_BODY_BYTES)).toBe(204);
    expect(await postPaddedBody(MAX_JSON_BODY_BYTES + 1)).toBe(413);
  },
);

it("serves the next request on a keep-alive connection after a 413", async () => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  async function postLogin(byteCount) {
    const options = { method: "POST", agent, headers: { "content-type": "application/json" } };
    const request = createRequest(`${server.url}/auth/login`, options).end("{}".padEnd(byteCount));
    const [response] = await once(request, "response");
    return response.resume().statusCode;
  }
  expect(await Promise.all([2 * MAX_JSON_BODY_BYTES, 2].map(postLogin))).toEqual([413, 400]);
});

it("returns an uncacheable JSON error for an unknown route, and allows no other origin", async () => {
  const response = await fetch(`${server.url}/unknown`, {
    headers: { origin: "https://example.com" },
  });
  expectError({ status: response.status, body: await response.json() }, "NOT_FOUND");
  expect(response.headers.get("cache-control")).toBe("no-store");
  expect(response.headers.has("access-control-allow-origin")).toBe(false);
});
