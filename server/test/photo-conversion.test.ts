import { crc32 } from "node:zlib";
import { MAX_PHOTO_BYTES } from "@awning/contract";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { expectError } from "./support/assertions";
import { createImage } from "./support/images";
import { createIccProfile, createPng } from "./support/png";
import { setUpTestServer } from "./support/shared-server";

const DISPLAY_P3_PROFILE = createIccProfile(2.2, [
  [0.5151, 0.2412, -0.0011],
  [0.292, 0.6922, 0.0419],
  [0.1571, 0.0666, 0.7841],
]);
const ADOBE_RGB_PROFILE = createIccProfile(2.2, [
  [0.6097, 0.3111, 0.0195],
  [0.2053, 0.6257, 0.0609],
  [0.1492, 0.0632, 0.7446],
]);
const LINEAR_GREY_PROFILE = createIccProfile(1);
const WHITE = [255, 255, 255];
const ORANGE = [200, 100, 50];

const { salesperson } = setUpTestServer();

async function uploadImage(content) {
  return salesperson.api.uploadPhoto((await salesperson.api.createStore()).id, { content });
}

async function convertThroughApi(content, query = "") {
  const { status, body } = await uploadImage(content);
  expect(status).toBe(201);
  return sharp((await salesperson.api.get(body.path + query)).body);
}

/** Compares stored sample values, with a tolerance for JPEG compression. */
async function expectPixel(image, expectedColor, { left = 4, top = 4, tolerance = 4 } = {}) {
  const color = [...(await image.extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
  const differences = color.map((sample, index) => Math.abs(sample - expectedColor[index]));
  expect(Math.max(...differences), `rgb(${color})`).toBeLessThanOrEqual(tolerance);
}

it.each([
  [1, 64, 4, 4],
  [2, 64, 60, 4],
  [3, 64, 60, 44],
  [4, 64, 4, 44],
  [5, 48, 4, 4],
  [6, 48, 44, 4],
  [7, 48, 44, 60],
  [8, 48, 4, 60],
])("turns EXIF orientation %i upright", async (orientation, expectedWidth, left, top) => {
  const content = await sharp(createPng({ samples: ORANGE }))
    .extend({ right: 48, bottom: 32, background: "white" })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  const image = await convertThroughApi(content);
  const metadata = await image.metadata();
  expect([metadata.width, metadata.orientation]).toEqual([expectedWidth, undefined]);
  await expectPixel(image, ORANGE, { left, top });
});

it.each([
  ["jpeg", 3200, 800, "", 1600, 400],
  ["png", 500, 2000, "", 400, 1600],
  ["webp", 100, 60, "", 100, 60],
  ["png", 9000, 1, "", 1600, 1],
  ["jpeg", 640, 480, "?size=thumbnail", 320, 240],
  ["jpeg", 1, 1, "?size=thumbnail", 1, 1],
])(
  "serves a %s of %i × %i %s as %i × %i",
  async (format, width, height, query, ...expectedSize) => {
    const image = await convertThroughApi(await createImage({ format, width, height }), query);
    const metadata = await image.metadata();
    expect([metadata.format, metadata.width, metadata.height]).toEqual(["jpeg", ...expectedSize]);
  },
);

it("removes the GPS position and other metadata", async () => {
  const content = await sharp(await createImage())
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "31/1 14/1 0/1" } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
    .toBuffer();
  expect(await sharp(content).metadata()).toHaveProperty("exif");
  const { exif, xmp } = await (await convertThroughApi(content)).metadata();
  expect([exif, xmp]).toEqual([undefined, undefined]);
});

// The expected colours follow from each profile's matrix and curve and from the sRGB definition.
describe.each([8, 16])("a %i-bit PNG", (bitDepth) => {
  it.each([
    ["RGB without a profile", ORANGE, undefined, ORANGE],
    ["Display P3", ORANGE, DISPLAY_P3_PROFILE, [216, 93, 24]],
    ["Adobe RGB", ORANGE, ADOBE_RGB_PROFILE, [227, 100, 42]],
    ["opaque Adobe RGB with alpha", [...ORANGE, 255], ADOBE_RGB_PROFILE, [227, 100, 42]],
    ["greyscale without a profile", [100], undefined, [100, 100, 100]],
    ["linear greyscale", [100], LINEAR_GREY_PROFILE, [168, 168, 168]],
    ["transparent RGB", [...ORANGE, 0], undefined, WHITE],
    ["transparent Display P3", [...ORANGE, 0], DISPLAY_P3_PROFILE, WHITE],
    ["transparent greyscale", [100, 0], undefined, WHITE],
    ["transparent linear greyscale", [100, 0], LINEAR_GREY_PROFILE, WHITE],
    ["half-transparent RGB", [...ORANGE, 128], undefined, [227, 177, 152]],
  ])("keeps the appearance of %s", async (_, samples, profile, expectedColor) => {
    await expectPixel(
      await convertThroughApi(createPng({ samples, bitDepth, profile })),
      expectedColor,
    );
  });
});

// Encoding the fixture as CMYK is itself lossy, hence the wider tolerance.
it.each([
  ["Display P3 JPEG", 4, (image) => image.withIccProfile("p3").jpeg()],
  ["Display P3 WebP", 4, (image) => image.withIccProfile("p3").webp({ lossless: true })],
  ["CMYK JPEG", 18, (image) => image.toColourspace("cmyk").withIccProfile("cmyk").jpeg()],
  ["CMYK JPEG without a profile", 18, (image) => image.toColourspace("cmyk").jpeg()],
])("keeps the appearance of a %s", async (_, tolerance, encodeImage) => {
  const content = await encodeImage(sharp(createPng({ samples: ORANGE }))).toBuffer();
  const image = await convertThroughApi(content);
  expect(await image.metadata()).toMatchObject({ space: "srgb", hasProfile: false });
  await expectPixel(image, ORANGE, { tolerance });
});

it("accepts exactly 10 MB and refuses more", async () => {
  const image = await createImage();
  const uploadPadded = (byteCount) => uploadImage(Buffer.concat([image], byteCount));
  expect((await uploadPadded(MAX_PHOTO_BYTES)).status).toBe(201);
  expectError(await uploadPadded(MAX_PHOTO_BYTES + 1), "PAYLOAD_TOO_LARGE");
  expectError(await uploadPadded(2 * MAX_PHOTO_BYTES), "PAYLOAD_TOO_LARGE");
});

it("refuses more than 120 megapixels from the header alone", async () => {
  const uploadSize = (...declaredSize) => uploadImage(createPng({ samples: [0], declaredSize }));
  expectError(await uploadSize(12_000, 10_001), "PAYLOAD_TOO_LARGE");
  // At the limit the decoder runs, and finds the pixel data incomplete.
  expectError(await uploadSize(12_000, 10_000), "UNSUPPORTED_MEDIA_TYPE");
});

it("refuses an image whose decoder would need over 128 MB, from the header alone", async () => {
  const source = sharp(await createImage());
  const jpeg = await source.clone().jpeg({ progressive: true }).toBuffer();
  const webp = await source.clone().webp({ lossless: true }).toBuffer();
  const png = await source.clone().png({ progressive: true }).toBuffer();
  for (const content of [jpeg, webp, png]) expect((await uploadImage(content)).status).toBe(201);

  const [width, height] = [12_000, 9_000];
  // After the SOF2 marker, its length and the sample precision.
  jpeg.writeUInt32BE(height * 2 ** 16 + width, jpeg.indexOf("ffc2", 0, "hex") + 5);
  // After the VP8L signature, 14 bits each.
  webp.writeUInt32LE((height - 1) * 2 ** 14 + width - 1, webp.indexOf("VP8L") + 9);
  // In the IHDR chunk, whose checksum follows.
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  const widePng = createPng({ samples: ORANGE, declaredSize: [900_000, 100] });
  for (const content of [jpeg, webp, png, widePng]) {
    expectError(await uploadImage(content), "PAYLOAD_TOO_LARGE");
  }
});

it.each(["jpeg", "png", "webp"])("refuses a truncated %s", async (format) => {
  const image = await createImage({ format, width: 800, height: 600 });
  for (const byteCount of [0, 20, image.length * 0.6, image.length * 0.9]) {
    expectError(await uploadImage(image.subarray(0, byteCount)), "UNSUPPORTED_MEDIA_TYPE");
  }
});

it.each([
  ["SVG", () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ["HEIC", () => "\0\0\0\x18ftypheic\0\0\0\0mif1heic"],
  ["GIF", () => createImage({ format: "gif" })],
  ["AVIF", () => createImage({ format: "avif" })],
  ["TIFF", () => createImage({ format: "tiff" })],
])("refuses %s content in a file named .jpg", async (_, createContent) => {
  expectError(await uploadImage(await createContent()), "UNSUPPORTED_MEDIA_TYPE");
});
