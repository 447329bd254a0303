import { MAX_PHOTO_BYTES } from "@awning/contract";
import { Hono } from "hono";
import { createNotFoundError } from "../../api-error";
import { generatePassword, hashPassword } from "../../auth/passwords";
import { createJpegResponse } from "../../http/jpeg-response";
import { convertAvatar, setUserAvatar } from "../../users/avatar-operations";
import {
  createUser,
  lockUser,
  updateUser,
  type UserUpdateResult,
} from "../../users/user-operations";
import { runOrganizationChange } from "../changes";
import type { AdminContext, AdminEnvironment } from "../environment";
import { suggestOwnersIfRequired } from "../reassignment/NewOwnerField";
import { handleRecordForm } from "../record-versions";
import { getIdParameter, handleForm, limitFormSize, parseInput } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { countOwnedStores } from "../stores/queries";
import { searchStores } from "../stores/search";
import { listTeamOptions } from "../teams/queries";
import { AVATAR_ERRORS_BY_CODE, buildMemberRecord, staffFormSchema } from "./form-schema";
import { MemberPage } from "./MemberPage";
import { NewMemberPage } from "./NewMemberPage";
import { getMember, getRequestedMember, listStaff, staffFilterSchema } from "./queries";
import { StaffListPage } from "./StaffListPage";

const RECENT_STORE_COUNT = 10;

function formatUpdateResult({ isSignedOut, leaderlessTeamName }: UserUpdateResult): string {
  const sentences = ["Changes saved."];
  if (isSignedOut) sentences.push("They were signed out on every phone.");
  if (leaderlessTeamName) sentences.push(`${leaderlessTeamName} now has no leader.`);
  return sentences.join(" ");
}

async function renderNewMemberPage(context: AdminContext): Promise<Response> {
  const teamOptions = await listTeamOptions(context.get("services").systemDatabase);
  return renderPage(context, <NewMemberPage teamOptions={teamOptions} />);
}

async function renderMemberPage(context: AdminContext): Promise<Response> {
  const member = await getRequestedMember(context);
  const { systemDatabase } = context.get("services");
  const ownerFilter = { ownerId: member.id };
  return renderPage(
    context,
    <MemberPage
      member={member}
      teamOptions={await listTeamOptions(systemDatabase)}
      ownerSuggestions={await suggestOwnersIfRequired(context, member.teamId)}
      storeCount={await countOwnedStores(systemDatabase, member.id)}
      recentStores={await searchStores(systemDatabase, ownerFilter, 0, RECENT_STORE_COUNT)}
    />,
  );
}

export const staffRoutes = new Hono<AdminEnvironment>();

staffRoutes.use(limitFormSize(MAX_PHOTO_BYTES));

staffRoutes.get("/", async (context) => {
  const { systemDatabase } = context.get("services");
  const filter = await parseInput(staffFilterSchema, context.req.query());
  const page = await listStaff(systemDatabase, filter);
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
      const avatar = input.avatar && (await convertAvatar(input.avatar));
      const password = generatePassword();
      const passwordHash = await hashPassword(password);
      const id = await runOrganizationChange(context, null, async (change) => {
        const userId = await createUser(change, input, passwordHash);
        if (avatar) await setUserAvatar(change, userId, avatar);
        return userId;
      });
      return redirectWithNotice(context, `/admin/staff/${id}`, `${input.name} was added.`, {
        username: input.username,
        password,
      });
    },
  }),
);

staffRoutes.get("/:id", renderMemberPage);

staffRoutes.post("/:id", (context) =>
  handleRecordForm(context, {
    schema: staffFormSchema,
    errorsByCode: AVATAR_ERRORS_BY_CODE,
    renderForm: renderMemberPage,
    submitInput: async (input, assertCurrent) => {
      const userId = getIdParameter(context);
      const avatar = input.avatar && (await convertAvatar(input.avatar));
      const result = await runOrganizationChange(context, input.newOwner, async (change) => {
        await lockUser(change.transaction, userId);
        assertCurrent(buildMemberRecord(await getMember(change.transaction, userId)));
        const updateResult = await updateUser(change, userId, input);
        if (avatar || input.removeAvatar) await setUserAvatar(change, userId, avatar);
        return updateResult;
      });
      return redirectWithNotice(context, context.req.path, formatUpdateResult(result));
    },
  }),
);

staffRoutes.get("/:id/avatar", async (context) => {
  const { id, avatarFileId } = await getRequestedMember(context);
  if (!avatarFileId) throw createNotFoundError(`The avatar of userId ${id}`);
  const content = await context.get("services").fileStorage.readFile(avatarFileId);
  return createJpegResponse(content, "no-store");
});
