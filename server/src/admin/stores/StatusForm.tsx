import {
  MAX_REASON_LENGTH,
  MIN_REASON_LENGTH,
  type StoreStatus,
  type StoreSummary,
} from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { getStoreStatusActions, type StoreStatusAction } from "../../stores/status-operations";
import { TextAreaField } from "../components/Fields";
import { FormCard } from "../components/Form";
import type { FormRecord } from "../record-versions";

const STATUS_DESCRIPTIONS: Record<StoreStatus, string> = {
  draft: "A draft can be closed. Only an approved store can be suspended.",
  active:
    "A suspended or closed store can't be edited or submitted. Suspending it also notifies the owner and their leader.",
  suspended: "Reactivating lets the owner edit and submit it again.",
  closed: "Reopening gives it back the status it had before it was closed.",
};

const ACTION_BUTTONS: Record<StoreStatusAction, { label: string; class: string }> = {
  suspend: { label: "Suspend", class: "button primary" },
  reactivate: { label: "Reactivate", class: "button primary" },
  close: { label: "Close store", class: "button destructive" },
  reopen: { label: "Reopen", class: "button primary" },
};

export function buildStatusRecord(store: StoreSummary): FormRecord {
  return {
    status: { label: "Status", value: store.status },
    statusReason: { label: "Reason", value: store.statusReason },
  };
}

export function StatusForm({ store }: { store: StoreSummary }): JSX.Element {
  return (
    <FormCard record={buildStatusRecord(store)}>
      <h2>Change status</h2>
      <p class="secondary">{STATUS_DESCRIPTIONS[store.status]}</p>
      <TextAreaField
        name="reason"
        label="Reason"
        rows={3}
        hint={`${MIN_REASON_LENGTH}–${MAX_REASON_LENGTH} characters. Staff see it in the timeline.`}
      />
      <div class="actions">
        {getStoreStatusActions(store).map((action) => (
          <button class={ACTION_BUTTONS[action].class} name="action" value={action}>
            {ACTION_BUTTONS[action].label}
          </button>
        ))}
      </div>
    </FormCard>
  );
}
