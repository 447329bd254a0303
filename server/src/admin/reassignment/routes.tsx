import { getApprovedValues } from "@awning/contract";
import { Hono } from "hono";
import type { Database } from "../../database/tables";
import { lockStoresForReassignment, reassignStores } from "../../transfers/reassignment";
import { resolveNewOwner, suggestOwners } from "../../users/owner-candidates";
import { runOrganizationChange } from "../changes";
import type { AdminContext, AdminEnvironment } from "../environment";
import { formatStoreCount } from "../formatting";
import { handleRecordForm } from "../record-versions";
import { getIdParameter, limitFormSize } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { getMember } from "../staff/queries";
import { countOwnedStores, getStore } from "../stores/queries";
import { reassignmentFormSchema } from "./form-schema";
import { ReassignmentPage, type ReassignmentSource } from "./ReassignmentPage";

async function readStoreSource(database: Database, storeId: string): Promise<ReassignmentSource> {
  const store = await getStore(database, storeId);
  return {
    ...store,
    description: getApprovedValues(store).name,
    returnPath: `/admin/stores/${storeId}`,
    record: { ownerId: { label: "Owner", value: store.ownerId, text: store.ownerName } },
  };
}

async function readOwnerSource(database: Database, ownerId: string): Promise<ReassignmentSource> {
  const { name: ownerName, teamId } = await getMember(database, ownerId);
  const storeCount = await countOwnedStores(database, ownerId);
  return {
    description: formatStoreCount(storeCount),
    ownerId,
    ownerName,
    teamId,
    returnPath: `/admin/staff/${ownerId}`,
    record: { storeCount: { label: "Stores", value: String(storeCount) } },
  };
}

export const reassignmentRoutes = new Hono<AdminEnvironment>();

for (const [path, idColumn, readSource] of [
  ["/stores/:id/reassign", "id", readStoreSource],
  ["/staff/:id/reassign", "owner_id", readOwnerSource],
] as const) {
  const renderForm = async (context: AdminContext): Promise<Response> => {
    const { systemDatabase } = context.get("services");
    const source = await readSource(systemDatabase, getIdParameter(context));
    const suggestions = await suggestOwners(systemDatabase, source.teamId);
    return renderPage(context, <ReassignmentPage source={source} suggestions={suggestions} />);
  };

  reassignmentRoutes.get(path, renderForm);

  reassignmentRoutes.post(path, limitFormSize(), (context) =>
    handleRecordForm(context, {
      schema: reassignmentFormSchema,
      renderForm,
      submitInput: async (input, assertCurrent) => {
        const id = getIdParameter(context);
        const { source, newOwner } = await runOrganizationChange(context, null, async (change) => {
          const stores = await lockStoresForReassignment(change.transaction, idColumn, id);
          const source = await readSource(change.transaction, id);
          assertCurrent(source.record);
          const newOwner = await resolveNewOwner(change.transaction, input.newOwner);
          await reassignStores(change, stores, newOwner, input.reason);
          return { source, newOwner };
        });
        const message = `Reassigned ${source.description} to ${newOwner.name}.`;
        return redirectWithNotice(context, source.returnPath, message);
      },
    }),
  );
}
