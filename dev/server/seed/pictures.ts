import type { StoreFields } from "@awning/contract";
import sharp from "sharp";
import { getCyclicElement } from "./store-fields";

const ACCENT_COLORS = ["#b5452f", "#2b7468", "#2d5d8f", "#94465f", "#b07d1a", "#477538", "#5b5189"];
const TRIM_COLORS = ["#f0b545", "#e58f7a", "#8fc7b1", "#39424a", "#86b6dc"];
const WALL_COLORS = ["#e9dcc7", "#d8e2e6", "#e6d3cf", "#dfe3d0"];

function escapeXml(text: string): string {
  return text.replace(/[<&]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

function drawText(text: string, y: number, fontSize: number, color: string): string {
  return `<text x="400" y="${y}" font-size="${fontSize}" fill="${color}" font-family="sans-serif"
    font-weight="bold" text-anchor="middle">${escapeXml(text)}</text>`;
}

function drawAwning(stripeColor: string): string {
  return repeatShape(
    9,
    (index) =>
      `<path d="M${85 + index * 70} 170h70v70a35 35 0 0 1-70 0z" fill="${index % 2 ? "#fffaf0" : stripeColor}"/>`,
  );
}

function drawStorefront(fields: StoreFields, pictureIndex: number, accentColor: string): string {
  const trimColor = getCyclicElement(TRIM_COLORS, pictureIndex);
  const glassColor = pictureIndex % 4 === 0 ? "#ffe9b8" : "#cfe6ee";
  const [windowX, doorX] = pictureIndex % 2 ? [350, 160] : [160, 510];
  const hasAwning = pictureIndex % 3 !== 2;
  const radius = hasAwning ? 6 : 65;
  return `<rect x="100" y="40" width="600" height="490" fill="${accentColor}"/>
    ${drawText(fields.name, 122, 38, "#fffaf0")}
    <rect x="${windowX}" y="230" width="290" height="220" rx="${radius}" fill="${glassColor}"/>
    <path d="M${windowX + 70} 450l110-220h45l-110 220z" fill="#fff" opacity="0.4"/>
    <rect x="${doorX}" y="230" width="130" height="370" rx="${radius}" fill="${glassColor}"/>
    <rect x="${doorX + 15}" y="370" width="10" height="60" fill="#39424a"/>
    <rect y="530" width="800" height="70" fill="#9aa1a6"/>
    ${hasAwning ? drawAwning(trimColor) : `<rect x="85" y="165" width="630" height="26" fill="${trimColor}"/>`}`;
}

function drawInterior(fields: StoreFields, pictureIndex: number, accentColor: string): string {
  const goods = repeatShape(30, (index) => {
    const height = 45 + ((index * 13 + pictureIndex * 7) % 35);
    const y = 150 + Math.floor(index / 10) * 120 - height;
    const color = getCyclicElement(ACCENT_COLORS, index * index + pictureIndex);
    return `<rect x="${95 + (index % 10) * 62}" y="${y}" width="48" height="${height}" rx="6" fill="${color}"/>`;
  });
  const shelves = repeatShape(
    3,
    (index) => `<rect x="70" y="${150 + index * 120}" width="660" height="14" fill="#8a6a4b"/>`,
  );
  return `${goods}${shelves}<rect y="470" width="800" height="130" fill="${accentColor}"/>
    <rect y="455" width="800" height="22" fill="#fffaf0"/>${drawText(fields.name, 550, 30, "#fffaf0")}`;
}

function drawLicence(fields: StoreFields): string {
  return `<rect x="90" y="70" width="620" height="460" fill="#fffdf5" stroke="#b08d3c" stroke-width="10"/>
    ${drawText("BUSINESS LICENCE", 170, 42, "#8a2b22")}${drawText(fields.name, 260, 30, "#222")}
    ${drawText(fields.licenceNo ?? "", 310, 24, "#444")}${drawText(fields.address, 355, 20, "#444")}
    <circle cx="600" cy="440" r="52" fill="none" stroke="#c0392b" stroke-width="6"/>`;
}

function blurScene(scene: string): string {
  return `<filter id="blur"><feGaussianBlur stdDeviation="3"/></filter><g filter="url(#blur)">${scene}</g>`;
}

/** Returns JPEG drawings of the storefront, the interior and, if it has one, the licence. */
export function drawStorePictures(
  fields: StoreFields,
  pictureIndex: number,
  isLicenceBlurred: boolean,
): Promise<Buffer[]> {
  const accentColor = getCyclicElement(ACCENT_COLORS, pictureIndex);
  const scenes = [
    drawStorefront(fields, pictureIndex, accentColor),
    drawInterior(fields, pictureIndex, accentColor),
  ];
  if (fields.licenceNo)
    scenes.push(isLicenceBlurred ? blurScene(drawLicence(fields)) : drawLicence(fields));
  const background = `<rect width="800" height="600" fill="${getCyclicElement(WALL_COLORS, pictureIndex)}"/>`;
  return Promise.all(
    scenes.map((scene) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${background}${scene}</svg>`;
      return sharp(Buffer.from(svg)).jpeg().toBuffer();
    }),
  );
}
