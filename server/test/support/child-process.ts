import { spawn } from "node:child_process";
import { once } from "node:events";

/** Starts a command in its own process group, so that `stop` signals it as a terminal would. */
export function startChildProcess(command: string, parameters: string[], variables: object) {
  const child = spawn(command, parameters, {
    env: { ...process.env, ...variables },
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  const output = { stdout: "", stderr: "" };
  for (const name of Object.keys(output)) child[name].on("data", (data) => (output[name] += data));
  const completion = once(child, "close").then(([exitCode]) => ({ exitCode, ...output }));
  return {
    /** Resolves to `{ exitCode, stdout, stderr }`. */
    completion,
    async waitForOutput(text: string) {
      while (!output.stdout.includes(text)) {
        const result = await Promise.race([once(child.stdout, "data"), completion]);
        if ("exitCode" in result) throw new Error(`${command} exited: ${JSON.stringify(result)}`);
      }
    },
    /** Sends `signal` to the command only. Its descendants delay `completion` until they exit. */
    terminateCommand(signal = "SIGTERM") {
      child.kill(signal);
      return completion;
    },
    stop(signal = "SIGKILL") {
      if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, signal);
      return completion;
    },
  };
}
