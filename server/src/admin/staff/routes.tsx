import { MAX_PHOTO_BYTES } from "@awning/contract";
import { Hono } from "hono";
import { createNotFoundError } from "../../api-error";
import { createJpegResponse } from "../../http/jpeg-response";
import { createUser, updateUser } from "../../users/user-operations";
import type { AdminContext, AdminEnvironment } from "../environment";
import { readNumberedPage } from "../paging";
import { getIdParameter, handleForm, limitFormSize, parseInput } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { listTeamOptions } from "../teams/queries";
import { AVATAR_ERRORS_BY_CODE, staffFormSchema } from "./form-schema";
import { MemberPage } from "./MemberPage";
import { NewMemberPage } from "./NewMemberPage";
import { getRequestedMember, listStaff, staffFilterSchema } from "./queries";
import { StaffListPage } from "./StaffListPage";

async function renderNewMemberPage(context: AdminContext): Promise<Response> {
  const teamOptions = await listTeamOptions(context.get("services").systemDatabase);
  return renderPage(context, <NewMemberPage teamOptions={teamOptions} />);
}

async function renderMemberPage(context: AdminContext): Promise<Response> {
  const member = await getRequestedMember(context);
  const teamOptions = await listTeamOptions(context.get("services").systemDatabase);
  return renderPage(context, <MemberPage member={member} teamOptions={teamOptions} />);
}

export const staffRoutes = new Hono<AdminEnvironment>();

staffRoutes.use(limitFormSize(MAX_PHOTO_BYTES));

staffRoutes.get("/", async (context) => {
  const { systemDatabase } = context.get("services");
  const filter = await parseInput(staffFilterSchema, context.req.query());
  const members = await listStaff(systemDatabase, filter);
  const page = await readNumberedPage(filter.page, (offset, limit) =>
    members.slice(offset, offset + limit),
  );
  const teamOptions = await listTeamOptions(systemDatabase);
  return renderPage(
    context,
    <StaffListPage page={page} filter={filter} teamOptions={teamOptions} />,
  );
});

staffRoutes.get("/new", renderNewMemberPage);

staffRoutes.post("/new", (context) =>
  handleForm(context, {
    schema: staffFormSchema,
    errorsByCode: AVATAR_ERRORS_BY_CODE,
    renderForm: renderNewMemberPage,
    submitInput: async (input) => {
      const { id, password } = await createUser(context.get("services"), input);
      return redirectWithNotice(context, `/admin/staff/${id}`, `${input.name} was added.`, {
        username: input.username,
        password,
      });
    },
  }),
);

staffRoutes.get("/:id", renderMemberPage);

staffRoutes.post("/:id", (context) =>
  handleForm(context, {
    schema: staffFormSchema,
    errorsByCode: AVATAR_ERRORS_BY_CODE,
    renderForm: renderMemberPage,
    submitInput: async (input) => {
      const userId = getIdParameter(context);
      const { leaderlessTeamName } = await updateUser(context.get("services"), userId, input);
      const message = leaderlessTeamName
        ? `Changes saved. ${leaderlessTeamName} now has no leader.`
        : "Changes saved.";
      return redirectWithNotice(context, context.req.path, message);
    },
  }),
);

staffRoutes.get("/:id/avatar", async (context) => {
  const { id, avatarFileId } = await getRequestedMember(context);
  if (!avatarFileId) throw createNotFoundError(`The avatar of userId ${id}`);
  const content = await context.get("services").fileStorage.readFile(avatarFileId);
  return createJpegResponse(content, "no-store");
});
