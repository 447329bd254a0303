import fc from "fast-check";

export const TRANSIENT_FAILURES = [
  "lostResponse",
  "lateResponse",
  "networkError",
  "captivePortal",
  "INTERNAL_ERROR",
  "DATABASE_UNAVAILABLE",
];

export function createCommand(kind, weight, parameters = {}) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), ...parameters }) };
}

/** Passes seeded random sequences of `commandArbitrary` to `runCommands`. */
export async function assertCommands(commandArbitrary, numRuns, runCommands) {
  // Backoff jitter is the only other source of randomness that affects the order of requests.
  jest.spyOn(Math, "random").mockReturnValue(0.5);
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 50, size: "max" });
  await fc
    .assert(fc.asyncProperty(commandsArbitrary, runCommands), { seed: 20270107, numRuns })
    .finally(() => jest.mocked(Math.random).mockRestore());
}
