import type { DisplayStatus, StoreStatus } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";

type Status =
  StoreStatus | DisplayStatus | "archived" | "locked" | "deactivated" | "retired" | "done";

/** The stylesheet capitalises the text and colours the chip by its class. */
export function StatusChip({ status }: { status: Status }): JSX.Element {
  return <span class={`chip ${status}`}>{status === "none" ? "not submitted" : status}</span>;
}
