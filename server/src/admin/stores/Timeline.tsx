import {
  listTimelineItems,
  STORE_FIELD_LABELS,
  type StoreDetail,
  type StoreNote,
  type TimelineItem,
} from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { Section } from "../components/Section";
import { Timestamp } from "../components/Timestamp";
import { ValueChange } from "../components/ValueChange";

function getEntryTitle(entry: TimelineItem): string {
  switch (entry.kind) {
    case "application":
      return `Version ${entry.version} ${entry.toStatus === "pending" ? "submitted" : entry.toStatus}`;
    case "transfer":
      return `Transferred from ${entry.fromUserName} to ${entry.toUserName}`;
    case "storeStatus":
      return `Changed from ${entry.fromStatus} to ${entry.toStatus}`;
    case "edit":
      return "Details edited";
  }
}

export function TimelineSection({ store }: { store: StoreDetail }): JSX.Element | null {
  const entries = listTimelineItems(store);
  if (entries.length === 0) return null;
  return (
    <Section title="Timeline">
      <ol class="stack timeline">
        {entries.map((entry) => (
          <li>
            <strong>{getEntryTitle(entry)}</strong>
            <small>
              {entry.actorName} · <Timestamp value={entry.at} />
            </small>
            {entry.kind === "edit"
              ? entry.changes.map(({ field, ...values }) => (
                  <ValueChange label={STORE_FIELD_LABELS[field]} {...values} />
                ))
              : entry.note && <p class="note">{entry.note}</p>}
          </li>
        ))}
      </ol>
    </Section>
  );
}

export function NoteSection({ notes }: { notes: StoreNote[] }): JSX.Element | null {
  if (notes.length === 0) return null;
  return (
    <Section title="Notes">
      {notes.map(({ authorName, at, text }) => (
        <div>
          <small>
            {authorName} · <Timestamp value={at} />
          </small>
          <p class="note">{text}</p>
        </div>
      ))}
    </Section>
  );
}
