import { createTextSchema, idSchema } from "@awning/contract";
import { Hono } from "hono";
import * as z from "zod";
import { createTeam, getTeam, updateTeam } from "../../users/team-operations";
import type { AdminContext, AdminEnvironment } from "../environment";
import { getIdParameter, handleForm, limitFormSize } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { listStaff } from "../staff/queries";
import { listTeams } from "./queries";
import { TeamListPage } from "./TeamListPage";
import { TeamPage } from "./TeamPage";

const newTeamFormSchema = z.object({
  name: createTextSchema({
    minLength: 1,
    maxLength: 50,
    requiredMessage: "Enter the team's name.",
  }),
});

const teamFormSchema = newTeamFormSchema.extend({
  leaderId: z.union([idSchema, z.literal("").transform(() => null)], "Choose a leader."),
});

async function renderTeamListPage(context: AdminContext): Promise<Response> {
  const teams = await listTeams(context.get("services").systemDatabase);
  return renderPage(context, <TeamListPage teams={teams} />);
}

async function renderTeamPage(context: AdminContext): Promise<Response> {
  const { systemDatabase } = context.get("services");
  const team = await getTeam(systemDatabase, getIdParameter(context));
  const members = await listStaff(systemDatabase, { teamId: team.id });
  return renderPage(context, <TeamPage team={team} members={members} />);
}

export const teamRoutes = new Hono<AdminEnvironment>();

teamRoutes.use(limitFormSize());

teamRoutes.get("/", renderTeamListPage);

teamRoutes.post("/", (context) =>
  handleForm(context, {
    schema: newTeamFormSchema,
    renderForm: renderTeamListPage,
    submitInput: async ({ name }) => {
      await createTeam(context.get("services"), name);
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
  handleForm(context, {
    schema: teamFormSchema,
    renderForm: renderTeamPage,
    submitInput: async (input) => {
      await updateTeam(context.get("services"), { id: getIdParameter(context), ...input });
      return redirectWithNotice(context, context.req.path, "Changes saved.");
    },
  }),
);
