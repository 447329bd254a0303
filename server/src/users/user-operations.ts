import type { Role } from "@awning/contract";
import type { Insertable } from "kysely";
import { generatePassword, hashPassword } from "../auth/passwords";
import type { Tables } from "../database/tables";
import type { TransactionContext } from "../database/transaction";
import { convertImage } from "../file-storage/images";
import { createNotFoundError, createValidationError } from "../api-error";
import type { Services } from "../services";
import { publishUserChange } from "./events";
import { runOrganizationTransaction } from "./organization-transaction";
import { assignLeader, getTeam } from "./team-operations";

const AVATAR_DIMENSION = 400;

export interface UserInput {
  name: string;
  username: string;
  employeeNo: string;
  phone: string;
  email: string;
  authSubject: string | null;
  teamId: string;
  roles: Role[];
  /** An image replaces the avatar, null removes it, and undefined keeps it. */
  avatar: Uint8Array | null | undefined;
}

type ProfileColumns = Omit<Insertable<Tables["users"]>, "password_hash">;

/** Writes the input's avatar, if it has one. */
async function prepareColumns(services: Services, input: UserInput): Promise<ProfileColumns> {
  const image = input.avatar && (await convertImage(input.avatar, AVATAR_DIMENSION));
  return {
    name: input.name,
    username: input.username,
    employee_no: input.employeeNo,
    phone: input.phone,
    email: input.email,
    auth_subject: input.authSubject,
    team_id: input.teamId,
    roles: input.roles,
    avatar_file_id: image && (await services.fileStorage.writeFile(image)),
  };
}

/** Makes the user the leader of a team that has none. Only `updateTeam` replaces a leader. */
async function assignFirstLeader(
  context: TransactionContext,
  teamId: string,
  userId: string,
): Promise<void> {
  const team = await getTeam(context.transaction, teamId);
  if (team.leaderId) {
    throw createValidationError({
      roles: `${team.name} already has a leader. You can replace them under Teams.`,
    });
  }
  await assignLeader(context, team, userId);
}

/** Returns the new user's id and generated password. */
export async function createUser(
  services: Services,
  input: UserInput,
): Promise<{ id: string; password: string }> {
  const password = generatePassword();
  const passwordHash = await hashPassword(password);
  const columns = await prepareColumns(services, input);
  return runOrganizationTransaction(services, async (context) => {
    const { id } = await context.transaction
      .insertInto("users")
      .values({ ...columns, password_hash: passwordHash })
      .returning("id")
      .executeTakeFirstOrThrow();
    if (input.roles.includes("leader")) await assignFirstLeader(context, input.teamId, id);
    publishUserChange(context, id, input.teamId);
    return { id, password };
  });
}

/** A user who changes team takes their stores along, by foreign key cascade, and stops leading. */
export async function updateUser(
  services: Services,
  userId: string,
  input: UserInput,
): Promise<{ leaderlessTeamName: string | null }> {
  const columns = await prepareColumns(services, input);
  return runOrganizationTransaction(services, async (context) => {
    const { transaction } = context;
    const { previousTeamId, previousAvatarFileId, active } = await transaction
      .selectFrom("users")
      .select(["team_id as previousTeamId", "avatar_file_id as previousAvatarFileId", "active"])
      .where("id", "=", userId)
      .executeTakeFirstOrThrow(() => createNotFoundError(`userId ${userId}`));
    const previousTeam = await getTeam(transaction, previousTeamId);
    const wasLeader = previousTeam.leaderId === userId;
    const hasLeaderRole = input.roles.includes("leader");
    const stopsLeading = wasLeader && (!hasLeaderRole || input.teamId !== previousTeamId);
    const startsLeading = !wasLeader && hasLeaderRole;
    if (startsLeading && !active) {
      throw createValidationError({ roles: "Reactivate them before you make them a leader." });
    }

    // assignLeader derives the final roles from these, and teams_leader_fkey needs it to run
    // before team_id changes.
    const { roles, ...otherColumns } = columns;
    const userUpdate = transaction.updateTable("users").where("id", "=", userId);
    await userUpdate.set({ roles }).execute();
    if (stopsLeading) await assignLeader(context, previousTeam, null);
    await userUpdate.set(otherColumns).execute();
    if (startsLeading) await assignFirstLeader(context, input.teamId, userId);

    if (previousAvatarFileId && input.avatar !== undefined) {
      context.runAfterCommit(() => services.fileStorage.deleteFiles([previousAvatarFileId]));
    }
    publishUserChange(context, userId, input.teamId, previousTeamId);
    return { leaderlessTeamName: stopsLeading ? previousTeam.name : null };
  });
}
