import type { TimelineEntry } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { Timestamp } from "../components/Timestamp";

function getEntryTitle(entry: TimelineEntry): string {
  switch (entry.kind) {
    case "application":
      return `Version ${entry.version} ${entry.toStatus === "pending" ? "submitted" : entry.toStatus}`;
    case "transfer":
      return `Transferred from ${entry.fromUserName} to ${entry.toUserName}`;
    case "storeStatus":
      return `Changed from ${entry.fromStatus} to ${entry.toStatus}`;
  }
}

export function Timeline({ entries }: { entries: TimelineEntry[] }): JSX.Element {
  if (entries.length === 0) return <p class="secondary">This store hasn't been submitted yet.</p>;
  return (
    <ol class="stack timeline">
      {entries.map((entry) => (
        <li>
          <strong>{getEntryTitle(entry)}</strong>
          <small>
            {entry.actorName} · <Timestamp value={entry.at} />
          </small>
          {entry.note && <p class="note">{entry.note}</p>}
        </li>
      ))}
    </ol>
  );
}
