import { Hono } from "hono";
import { resetUserPassword, setUserActive, unlockUser } from "../../users/access-operations";
import { ConfirmationPage } from "../components/ConfirmationPage";
import type { AdminEnvironment } from "../environment";
import { redirectWithNotice, renderPage } from "../responses";
import { getRequestedMember } from "./queries";

export const accessRoutes = new Hono<AdminEnvironment>();

accessRoutes.get("/deactivate", async (context) => {
  const { id, name, roles, teamName } = await getRequestedMember(context);
  return renderPage(
    context,
    <ConfirmationPage
      title={`Deactivate ${name}?`}
      submitLabel="Deactivate"
      cancelPath={`/admin/staff/${id}`}
    >
      They are signed out at once and can't sign in until you reactivate them. Their stores stay in
      the team, where the leader can transfer them.
      {roles.includes("leader") && ` They lead ${teamName}, so choose a new leader afterwards.`}
    </ConfirmationPage>,
  );
});

accessRoutes.post("/deactivate", async (context) => {
  const { id, name } = await getRequestedMember(context);
  await setUserActive(context.get("services"), id, false);
  return redirectWithNotice(context, `/admin/staff/${id}`, `${name} was deactivated.`);
});

accessRoutes.post("/reactivate", async (context) => {
  const { id, name } = await getRequestedMember(context);
  await setUserActive(context.get("services"), id, true);
  return redirectWithNotice(context, `/admin/staff/${id}`, `${name} was reactivated.`);
});

accessRoutes.post("/unlock", async (context) => {
  const { id, name } = await getRequestedMember(context);
  await unlockUser(context.get("services"), id);
  return redirectWithNotice(context, `/admin/staff/${id}`, `${name} was unlocked.`);
});

accessRoutes.get("/reset-password", async (context) => {
  const { id, name } = await getRequestedMember(context);
  return renderPage(
    context,
    <ConfirmationPage
      title={`Reset the password for ${name}?`}
      submitLabel="Reset password"
      cancelPath={`/admin/staff/${id}`}
    >
      Their current password stops working and they are signed out on every phone. You get a new
      password to give them.
    </ConfirmationPage>,
  );
});

accessRoutes.post("/reset-password", async (context) => {
  const { id, name, username } = await getRequestedMember(context);
  const password = await resetUserPassword(context.get("services"), id);
  return redirectWithNotice(context, `/admin/staff/${id}`, `${name} has a new password.`, {
    username,
    password,
  });
});
