import { findChromium } from "../../dev/server/chromium";
import { exportWebBuild } from "../../dev/server/web-build";

export default async function setUpSuite() {
  findChromium();
  if (!process.env.REUSE_WEB_BUILD) await exportWebBuild();
}
