// A thread that kills its process at a limit, also while the main thread is busy. V8's heap limit
// would not count decompressed streams.
/** @import { ParserLimits } from "./validate-pdf" */
import { parentPort, workerData } from "node:worker_threads";

const POLL_INTERVAL_MS = 10;
/** @type {ParserLimits} */
const { timeoutMs, maxMemoryBytes } = workerData;

function enforceLimits() {
  if (process.uptime() * 1000 > timeoutMs || process.memoryUsage.rss() > maxMemoryBytes) {
    process.kill(process.pid, "SIGKILL");
  }
}

enforceLimits();
setInterval(enforceLimits, POLL_INTERVAL_MS);
parentPort?.postMessage("ready");
