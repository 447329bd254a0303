import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, expect, it, vi } from "vitest";
import { runWithMultipartForm } from "../src/http/multipart";

const temporaryDirectory = await mkdtemp(join(tmpdir(), "awning-multipart-"));
vi.stubEnv("TMPDIR", temporaryDirectory);
afterEach(async () => expect(await readdir(temporaryDirectory)).toEqual([]));
afterAll(async () => {
  vi.unstubAllEnvs();
  await rm(temporaryDirectory, { recursive: true });
});

function buildPart(parameters: string, content: string, contentType?: string) {
  const typeHeader = contentType ? `Content-Type: ${contentType}\r\n` : "";
  return `--b\r\nContent-Disposition: form-data; ${parameters}\r\n${typeHeader}\r\n${content}\r\n`;
}

const ID_PART = buildPart('name="id"', "1");
const FILE_PART = buildPart('name="file"; filename="a.jpg"', "image");
const CLOSING_DELIMITER = "--b--\r\n";
const EXPECTED_FORM = { id: "1", content: "image" };

/** Sends each string as one chunk of the body. An Error interrupts the body. */
function parseChunks(...chunks) {
  async function* generateBody() {
    for (const chunk of chunks) {
      if (chunk instanceof Error) throw chunk;
      yield Buffer.from(chunk);
    }
  }
  const request = new Request("http://127.0.0.1", {
    method: "POST",
    headers: { "content-type": "multipart/form-data; boundary=b" },
    body: generateBody(),
    duplex: "half",
  });
  return runWithMultipartForm(request, "file", async ({ fields, filePath }) => ({
    id: fields.get("id"),
    content: filePath && (await readFile(filePath, "utf8")),
  }));
}

it.each([
  ["after", ID_PART + FILE_PART + CLOSING_DELIMITER],
  ["before", FILE_PART + ID_PART + CLOSING_DELIMITER],
])("parses a file %s the id, with a chunk boundary at any offset", async (_, body) => {
  for (let offset = 1; offset < body.length; offset++) {
    const form = await parseChunks(body.slice(0, offset), body.slice(offset));
    expect(form, `offset ${offset}`).toEqual(EXPECTED_FORM);
  }
});

it.each([
  ["an image without a filename", ID_PART + buildPart('name="file"', "image", "image/jpeg")],
  ["an id with a filename", buildPart('name="id"; filename="id"', "1") + FILE_PART],
  [
    "a large file under another name",
    buildPart('name="other"; filename="b.jpg"', "x".repeat(2_000_000)) + FILE_PART + ID_PART,
  ],
])("parses a form with %s", async (_, parts) => {
  const chunks = parts.match(/.{1,65536}/gs);
  expect(await parseChunks(...chunks, CLOSING_DELIMITER)).toEqual(EXPECTED_FORM);
});

it("refuses a second file instead of discarding it", async () => {
  await expect(parseChunks(ID_PART, FILE_PART, FILE_PART, CLOSING_DELIMITER)).rejects.toMatchObject(
    { details: { fields: { file: "Expected one file part" } } },
  );
});

it("refuses a body that ends or is interrupted at any offset", async () => {
  const body = ID_PART + FILE_PART;
  for (let offset = 1; offset <= body.length; offset++) {
    for (const errors of [[], [new Error("aborted")]]) {
      await expect(parseChunks(body.slice(0, offset), ...errors)).rejects.toMatchObject({
        code: "VALIDATION_FAILED",
      });
    }
  }
});

it("enforces MAX_FORM_FIELD_COUNT, also for parts without a name", async () => {
  const parseParts = (part, count) =>
    parseChunks(FILE_PART, ...Array(count).fill(part), CLOSING_DELIMITER);
  expect(await parseParts(ID_PART, 99)).toEqual(EXPECTED_FORM);
  for (const part of [ID_PART, "--b\r\nA: b\r\n\r\n\r\n"]) {
    await expect(parseParts(part, 100)).rejects.toMatchObject({ code: "PAYLOAD_TOO_LARGE" });
  }
});
