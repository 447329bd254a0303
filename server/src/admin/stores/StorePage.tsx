import { getApprovedValues, getDisplayStatus, type StoreDetail } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { Page } from "../components/Page";
import { Section } from "../components/Section";
import { StatusChip } from "../components/StatusChip";
import { Timestamp } from "../components/Timestamp";
import { DuplicateSection } from "./DuplicateSection";
import type { StoreDuplicate } from "./queries";
import { StatusForm } from "./StatusForm";
import { FieldSection, PhotoSection } from "./StoreDetails";
import { NoteSection, TimelineSection } from "./Timeline";

interface StorePageProps {
  store: StoreDetail;
  teamName: string;
  duplicates: StoreDuplicate[];
}

export function StorePage({ store, teamName, duplicates }: StorePageProps): JSX.Element {
  const subtitle = (
    <>
      Added <Timestamp value={store.createdAt} />
    </>
  );
  const chips = (
    <>
      <StatusChip status={getDisplayStatus(store)} />
      <StatusChip status={store.status} />
      {store.isArchived && <StatusChip status="archived" />}
    </>
  );
  return (
    <Page title={getApprovedValues(store).name} subtitle={subtitle} parent="Stores" actions={chips}>
      <div class="stack columns">
        <div class="stack">
          <FieldSection store={store} />
          <PhotoSection store={store} />
          <DuplicateSection duplicates={duplicates} />
          <TimelineSection store={store} />
        </div>
        <div class="stack">
          <Section title="Owner">
            <div>
              <a href={`/admin/staff/${store.ownerId}`}>
                <strong>{store.ownerName}</strong>
              </a>
              <small>{teamName}</small>
            </div>
            <a class="button" href={`/admin/stores/${store.id}/reassign`}>
              Reassign
            </a>
          </Section>
          <StatusForm store={store} />
          <NoteSection notes={store.notes} />
        </div>
      </div>
    </Page>
  );
}
