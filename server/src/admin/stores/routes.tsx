import {
  createTextSchema,
  MAX_REASON_LENGTH,
  MIN_REASON_LENGTH,
  photoParamsSchema,
} from "@awning/contract";
import { Hono } from "hono";
import * as z from "zod";
import { createNotFoundError } from "../../api-error";
import { createJpegResponse } from "../../http/jpeg-response";
import { lockStore } from "../../stores/locking";
import {
  changeStoreStatus,
  STORE_STATUS_ACTIONS,
  type StoreStatusAction,
} from "../../stores/status-operations";
import { getTeam } from "../../users/team-operations";
import { runChange } from "../changes";
import type { AdminContext, AdminEnvironment } from "../environment";
import { readNumberedPage } from "../paging";
import { handleRecordForm } from "../record-versions";
import { getIdParameter, limitFormSize, parseInput } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { getMember } from "../staff/queries";
import { getPhotoFileId, getStore, listStoreDuplicates } from "./queries";
import { searchStores, storeFilterSchema } from "./search";
import { buildStatusRecord } from "./StatusForm";
import { StoreListPage } from "./StoreListPage";
import { StorePage } from "./StorePage";

const RESULT_MESSAGES: Record<StoreStatusAction, string> = {
  suspend: "The store was suspended.",
  reactivate: "The store was reactivated.",
  close: "The store was closed.",
  reopen: "The store was reopened.",
};

const statusFormSchema = z.object({
  action: z.enum(STORE_STATUS_ACTIONS, "Choose what to do with this store."),
  reason: createTextSchema({
    minLength: MIN_REASON_LENGTH,
    maxLength: MAX_REASON_LENGTH,
    isMultiline: true,
    requiredMessage: "Give a reason.",
  }),
});

async function renderStorePage(context: AdminContext): Promise<Response> {
  const { systemDatabase } = context.get("services");
  const store = await getStore(systemDatabase, getIdParameter(context));
  const team = await getTeam(systemDatabase, store.teamId);
  const duplicates = await listStoreDuplicates(systemDatabase, store.id);
  return renderPage(
    context,
    <StorePage store={store} teamName={team.name} duplicates={duplicates} />,
  );
}

export const storeRoutes = new Hono<AdminEnvironment>();

storeRoutes.use(limitFormSize());

storeRoutes.get("/", async (context) => {
  const filter = await parseInput(storeFilterSchema, context.req.query());
  const { systemDatabase } = context.get("services");
  const owner = filter.ownerId ? await getMember(systemDatabase, filter.ownerId) : null;
  const page = await readNumberedPage(filter.page, (offset, limit) =>
    searchStores(systemDatabase, filter, offset, limit),
  );
  return renderPage(context, <StoreListPage page={page} filter={filter} owner={owner} />);
});

storeRoutes.get("/:id", renderStorePage);

storeRoutes.post("/:id", (context) =>
  handleRecordForm(context, {
    schema: statusFormSchema,
    errorsByCode: {
      APPLICATION_PENDING: {
        action: "You can't close this store until its pending application is decided or withdrawn.",
      },
    },
    renderForm: renderStorePage,
    submitInput: async (input, assertCurrent) => {
      const storeId = getIdParameter(context);
      await runChange(context, async (change) => {
        assertCurrent(buildStatusRecord(await lockStore(change.transaction, storeId)));
        await changeStoreStatus(change, { ...input, storeId });
      });
      return redirectWithNotice(context, context.req.path, RESULT_MESSAGES[input.action]);
    },
  }),
);

storeRoutes.get("/:id/photos/:photoId", async (context) => {
  const { systemDatabase, fileStorage } = context.get("services");
  const { data: parameters } = photoParamsSchema.safeParse(context.req.param());
  if (!parameters) throw createNotFoundError(`Page ${context.req.path}`);
  const isThumbnail = context.req.query("size") === "thumbnail";
  const fileId = await getPhotoFileId(systemDatabase, parameters, isThumbnail);
  return createJpegResponse(await fileStorage.readFile(fileId), "no-store");
});
