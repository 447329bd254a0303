import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";
import { StartupError } from "../../server/src/startup-error";

/** Binds `port` (0 for any), releases it and returns its number. Rejects if it is in use. */
export async function probePort(port: number, host = "127.0.0.1"): Promise<number> {
  const server = createServer();
  await once(server.listen(port, host), "listening");
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}

export function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  if (!address) throw new StartupError("--lan needs a network connection with an IPv4 address.");
  return address;
}
