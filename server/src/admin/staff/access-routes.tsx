import { Hono } from "hono";
import * as z from "zod";
import type { AdministratorContext } from "../../audit/transaction";
import { resetUserPassword, setUserActive, unlockUser } from "../../users/access-operations";
import { runOrganizationChange } from "../changes";
import { ConfirmationPage } from "../components/ConfirmationPage";
import type { AdminContext, AdminEnvironment, Notice } from "../environment";
import { optionalNewOwnerSchema } from "../reassignment/form-schema";
import { NewOwnerField, suggestOwnersIfRequired } from "../reassignment/NewOwnerField";
import { handleRecordForm } from "../record-versions";
import { getIdParameter } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { buildMemberRecord } from "./form-schema";
import { getMember, getRequestedMember, type StaffMember } from "./queries";

interface AccessAction {
  submitLabel: string;
  variant: "primary" | "destructive";
  getTitle: (member: StaffMember) => string;
  getDescription: (member: StaffMember) => string;
  applyAction: (context: AdministratorContext, member: StaffMember) => Promise<Notice>;
}

const ACTION_BY_PATH: Record<string, AccessAction> = {
  "/deactivate": {
    submitLabel: "Deactivate",
    variant: "destructive",
    getTitle: ({ name }) => `Deactivate ${name}?`,
    getDescription: ({ roles, teamName }) =>
      `They are signed out at once and can't sign in until you reactivate them. ${
        roles.includes("leader")
          ? `They lead ${teamName}. Choose a new leader under Teams first, if their stores should stay there.`
          : `If ${teamName} has a leader, their stores stay there for the leader to transfer.`
      }`,
    applyAction: async (context, { id, name }) => {
      await setUserActive(context, id, false);
      return { message: `${name} was deactivated.` };
    },
  },
  "/reactivate": {
    submitLabel: "Reactivate",
    variant: "primary",
    getTitle: ({ name }) => `Reactivate ${name}?`,
    getDescription: () => "They can sign in to the app again.",
    applyAction: async (context, { id, name }) => {
      await setUserActive(context, id, true);
      return { message: `${name} was reactivated.` };
    },
  },
  "/unlock": {
    submitLabel: "Unlock",
    variant: "primary",
    getTitle: ({ name }) => `Unlock ${name}?`,
    getDescription: () => "They can try their password again at once.",
    applyAction: async (context, { id, name }) => {
      await unlockUser(context, id);
      return { message: `${name} was unlocked.` };
    },
  },
  "/reset-password": {
    submitLabel: "Reset password",
    variant: "destructive",
    getTitle: ({ name }) => `Reset the password for ${name}?`,
    getDescription: () =>
      "Their current password stops working and they are signed out on every phone. You get a temporary password to give them.",
    applyAction: async (context, { id, name, username }) => ({
      message: `${name} has a new password.`,
      credentials: { username, password: await resetUserPassword(context, id) },
    }),
  },
};

const accessFormSchema = z.object({ newOwner: optionalNewOwnerSchema });

export const accessRoutes = new Hono<AdminEnvironment>();

for (const [path, action] of Object.entries(ACTION_BY_PATH)) {
  const renderForm = async (context: AdminContext): Promise<Response> => {
    const member = await getRequestedMember(context);
    const suggestions = await suggestOwnersIfRequired(context, member.teamId);
    const emailError = context.get("rejectedForm")?.errors.email;
    return renderPage(
      context,
      <ConfirmationPage
        title={action.getTitle(member)}
        description={action.getDescription(member)}
        record={buildMemberRecord(member)}
        errorMessage={emailError && `${emailError} Give one of them another address first.`}
        submitLabel={action.submitLabel}
        variant={action.variant}
        cancelPath={`/admin/staff/${member.id}`}
      >
        {suggestions && (
          <NewOwnerField suggestions={suggestions.filter(({ id }) => id !== member.id)} />
        )}
      </ConfirmationPage>,
    );
  };

  accessRoutes.get(path, renderForm);

  accessRoutes.post(path, (context) =>
    handleRecordForm(context, {
      schema: accessFormSchema,
      renderForm,
      submitInput: async ({ newOwner }, assertCurrent) => {
        const userId = getIdParameter(context);
        const notice = await runOrganizationChange(context, newOwner, async (change) => {
          const member = await getMember(change.transaction, userId);
          assertCurrent(buildMemberRecord(member));
          return action.applyAction(change, member);
        });
        return redirectWithNotice(
          context,
          `/admin/staff/${userId}`,
          notice.message,
          notice.credentials,
        );
      },
    }),
  );
}
