import { createTextSchema, MAX_LOOKUP_VALUE_LENGTH } from "@awning/contract";
import { Hono } from "hono";
import * as z from "zod";
import type { LookupKind } from "../../database/schema/stores";
import { addOrRenameLookupValue, setLookupValueRetired } from "../../stores/lookup-operations";
import { runChange } from "../changes";
import { getSectionPath, type SectionName } from "../components/Page";
import type { AdminContext, AdminEnvironment } from "../environment";
import { handleForm, limitFormSize, parseInput, readFormValues } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { LookupListPage } from "./LookupListPage";
import { listLookupValues } from "./queries";

const lookupFormSchema = z.object({
  name: createTextSchema({
    minLength: 1,
    maxLength: MAX_LOOKUP_VALUE_LENGTH,
    requiredMessage: "Enter a name.",
  }),
});

export function createLookupRoutes(kind: LookupKind, section: SectionName): Hono<AdminEnvironment> {
  const routes = new Hono<AdminEnvironment>();
  const listPath = getSectionPath(section);

  async function renderListPage(context: AdminContext): Promise<Response> {
    const values = await listLookupValues(context.get("services").systemDatabase, kind);
    return renderPage(context, <LookupListPage kind={kind} section={section} values={values} />);
  }

  routes.use(limitFormSize());

  routes.get("/", renderListPage);

  routes.post("/", (context) =>
    handleForm(context, {
      schema: lookupFormSchema,
      renderForm: renderListPage,
      submitInput: async ({ name }) => {
        const previousName = await runChange(context, (change) =>
          addOrRenameLookupValue(change, kind, name),
        );
        const message = previousName
          ? `${previousName} is now ${name}, also in existing stores.`
          : `${name} was added.`;
        return redirectWithNotice(context, listPath, message);
      },
    }),
  );

  for (const action of ["retire", "restore"]) {
    routes.post(`/${action}`, async (context) => {
      const { name } = await parseInput(lookupFormSchema, await readFormValues(context));
      await runChange(context, (change) =>
        setLookupValueRetired(change, kind, name, action === "retire"),
      );
      return redirectWithNotice(context, listPath, `${name} was ${action}d.`);
    });
  }

  return routes;
}
