import { createTextSchema, MAX_REASON_LENGTH, MIN_REASON_LENGTH } from "@awning/contract";
import { Hono } from "hono";
import * as z from "zod";
import {
  changeStoreStatus,
  STORE_STATUS_ACTIONS,
  type StoreStatusAction,
} from "../../stores/status-operations";
import { getTeam } from "../../users/team-operations";
import type { AdminContext, AdminEnvironment } from "../environment";
import { getIdParameter, handleForm, limitFormSize, parseInput } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { getStore, searchStores, storeFilterSchema } from "./queries";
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
  return renderPage(context, <StorePage store={store} teamName={team.name} />);
}

export const storeRoutes = new Hono<AdminEnvironment>();

storeRoutes.use(limitFormSize());

storeRoutes.get("/", async (context) => {
  const filter = await parseInput(storeFilterSchema, context.req.query());
  const page = await searchStores(context.get("services").systemDatabase, filter);
  return renderPage(context, <StoreListPage page={page} filter={filter} />);
});

storeRoutes.get("/:id", renderStorePage);

storeRoutes.post("/:id", (context) =>
  handleForm(context, {
    schema: statusFormSchema,
    errorsByCode: {
      APPLICATION_PENDING: {
        action: "You can't close this store until its pending application is decided or withdrawn.",
      },
    },
    renderForm: renderStorePage,
    submitInput: async (input) => {
      await changeStoreStatus(context.get("services"), {
        ...input,
        storeId: getIdParameter(context),
        administratorId: context.get("administrator").id,
      });
      return redirectWithNotice(context, context.req.path, RESULT_MESSAGES[input.action]);
    },
  }),
);
