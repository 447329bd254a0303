import { getLatestApplicationStatus, type StoreDetail } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { Page } from "../components/Page";
import { StatusChip } from "../components/StatusChip";
import { Timestamp } from "../components/Timestamp";
import { StatusForm } from "./StatusForm";
import { Timeline } from "./Timeline";

export function StorePage({
  store,
  teamName,
}: {
  store: StoreDetail;
  teamName: string;
}): JSX.Element {
  const details = {
    Status: <StatusChip status={store.status} />,
    Application: <StatusChip status={getLatestApplicationStatus(store)} />,
    Owner: `${store.ownerName} · ${teamName}`,
    Contact: store.contactName,
    Phone: store.contactPhone,
    Address: store.address,
    Licence: store.licenceNo ?? "None",
    Registered: <Timestamp value={store.createdAt} />,
  };
  return (
    <Page title={store.name} subtitle={`${store.category} · ${store.district}`} parent="Stores">
      <div class="stack columns">
        <section class="card stack">
          <h2>Details</h2>
          <dl class="details">
            {Object.entries(details).map(([label, value]) => (
              <div>
                <dt>{label}</dt>
                <dd>{value}</dd>
              </div>
            ))}
          </dl>
        </section>
        <StatusForm status={store.status} />
        <section class="card stack">
          <h2>Timeline</h2>
          <Timeline entries={store.timeline} />
        </section>
      </div>
    </Page>
  );
}
