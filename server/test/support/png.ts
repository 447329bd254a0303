import { crc32, deflateSync } from "node:zlib";

const COLOR_TYPE_BY_SAMPLE_COUNT = { 1: 0, 2: 4, 3: 2, 4: 6 };
const D50_WHITE_POINT = [0.9642, 1, 0.8249];

function encodeIntegers(...values: number[]) {
  const buffer = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => buffer.writeUInt32BE(value >>> 0, index * 4));
  return buffer;
}

function concatenateBytes(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part, "latin1")));
}

function encodeFixedPoint(values: number[]) {
  return encodeIntegers(...values.map((value) => Math.round(value * 65536)));
}

/** Returns an ICC display profile: RGB with the XYZ values of `primaries`, or else greyscale. */
export function createIccProfile(gamma: number, primaries?: number[][]) {
  const encodeXyz = (values) => concatenateBytes("XYZ \0\0\0\0", encodeFixedPoint(values));
  const curve = concatenateBytes("para", encodeIntegers(0, 0), encodeFixedPoint([gamma]));
  const channelTags = primaries?.flatMap((primary, index) => [
    [`${"rgb"[index]}XYZ`, encodeXyz(primary)],
    [`${"rgb"[index]}TRC`, curve],
  ]);
  const tags = [["wtpt", encodeXyz(D50_WHITE_POINT)], ...(channelTags ?? [["kTRC", curve]])];
  let byteCount = 132 + tags.length * 12;
  const tagTable = tags.map(([name, { length }]) => {
    byteCount += length;
    return concatenateBytes(name, encodeIntegers(byteCount - length, length));
  });
  const header = Buffer.alloc(128);
  header.set(encodeIntegers(byteCount, 0, 0x04000000));
  header.write(`mntr${primaries ? "RGB " : "GRAY"}XYZ `, 12);
  header.write("acsp", 36);
  header.set(encodeFixedPoint(D50_WHITE_POINT), 68);
  const tagData = tags.map(([, data]) => data);
  return concatenateBytes(header, encodeIntegers(tags.length), ...tagTable, ...tagData);
}

function encodeChunk(type: string, ...parts) {
  const content = concatenateBytes(type, ...parts);
  return concatenateBytes(
    encodeIntegers(content.length - 4),
    content,
    encodeIntegers(crc32(content)),
  );
}

/**
 * Encodes a one-colour PNG without the library under test. `samples` range from 0 to 255 at either
 * `bitDepth`. A `declaredSize` other than 16 × 16 changes only the header.
 */
export function createPng({ samples, bitDepth = 8, profile = undefined, declaredSize = [16, 16] }) {
  const pixel = samples.flatMap((sample) => Array(bitDepth / 8).fill(sample));
  const row = [0, ...Array(16).fill(pixel).flat()];
  const colorType = COLOR_TYPE_BY_SAMPLE_COUNT[samples.length];
  return concatenateBytes(
    "\x89PNG\r\n\x1a\n",
    encodeChunk("IHDR", encodeIntegers(...declaredSize), [bitDepth, colorType, 0, 0, 0]),
    // Level 0, because libpng ignores an iCCP chunk of fewer than 92 bytes.
    profile ? encodeChunk("iCCP", "profile\0\0", deflateSync(profile, { level: 0 })) : "",
    encodeChunk("IDAT", deflateSync(Buffer.from(Array(16).fill(row).flat()))),
    encodeChunk("IEND"),
  );
}
