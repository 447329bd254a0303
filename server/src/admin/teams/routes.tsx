import { idSchema } from "@awning/contract";
import { Hono } from "hono";
import * as z from "zod";
import { teamNameSchema } from "../../users/field-schemas";
import { createTeam, getTeam, updateTeam } from "../../users/team-operations";
import { runOrganizationChange } from "../changes";
import type { AdminContext, AdminEnvironment } from "../environment";
import { listQuerySchema } from "../paging";
import { optionalNewOwnerSchema } from "../reassignment/form-schema";
import { suggestOwnersIfRequired } from "../reassignment/NewOwnerField";
import { handleRecordForm } from "../record-versions";
import { getIdParameter, handleForm, limitFormSize, parseInput } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { listStaff } from "../staff/queries";
import { listLeaderOptions, listTeams } from "./queries";
import { TeamListPage } from "./TeamListPage";
import { buildTeamRecord, TeamPage } from "./TeamPage";

const newTeamFormSchema = z.object({ name: teamNameSchema });

const teamFormSchema = newTeamFormSchema.extend({
  leaderId: z.union([idSchema, z.literal("").transform(() => null)], "Choose a leader."),
  newOwner: optionalNewOwnerSchema,
});

async function renderTeamListPage(context: AdminContext): Promise<Response> {
  const teams = await listTeams(context.get("services").systemDatabase);
  return renderPage(context, <TeamListPage teams={teams} />);
}

async function renderTeamPage(context: AdminContext): Promise<Response> {
  const { systemDatabase } = context.get("services");
  const team = await getTeam(systemDatabase, getIdParameter(context));
  const listQuery = await parseInput(listQuerySchema, context.req.query());
  return renderPage(
    context,
    <TeamPage
      team={team}
      leaderOptions={await listLeaderOptions(systemDatabase, team)}
      memberPage={await listStaff(systemDatabase, { ...listQuery, teamId: team.id })}
      ownerSuggestions={await suggestOwnersIfRequired(context, team.id)}
    />,
  );
}

export const teamRoutes = new Hono<AdminEnvironment>();

teamRoutes.use(limitFormSize());

teamRoutes.get("/", renderTeamListPage);

teamRoutes.post("/", (context) =>
  handleForm(context, {
    schema: newTeamFormSchema,
    renderForm: renderTeamListPage,
    submitInput: async ({ name }) => {
      await runOrganizationChange(context, null, (change) => createTeam(change, name));
      return redirectWithNotice(
        context,
        context.req.path,
        `${name} was added. Add its people under Staff.`,
      );
    },
  }),
);

teamRoutes.get("/:id", renderTeamPage);

teamRoutes.post("/:id", (context) =>
  handleRecordForm(context, {
    schema: teamFormSchema,
    renderForm: renderTeamPage,
    submitInput: async ({ newOwner, ...input }, assertCurrent) => {
      const id = getIdParameter(context);
      await runOrganizationChange(context, newOwner, async (change) => {
        assertCurrent(buildTeamRecord(await getTeam(change.transaction, id)));
        await updateTeam(change, { id, ...input });
      });
      return redirectWithNotice(context, context.req.path, "Changes saved.");
    },
  }),
);
