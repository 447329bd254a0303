import { canOwnStores, type Role } from "@awning/contract";
import * as z from "zod";
import type { Database } from "../database/tables";
import { foldText } from "./names";

export interface Owner {
  id: string;
  name: string;
  username: string;
  teamId: string;
  roles: Role[];
  active: boolean;
}

async function readUsersByIdentifier(database: Database): Promise<Map<string, Owner[]>> {
  const users = await database
    .selectFrom("users")
    .select(["id", "name", "username", "team_id as teamId", "roles", "active"])
    .select(["employee_no as employeeNo", "email"])
    .orderBy("active", "desc")
    .execute();
  const usersByIdentifier = new Map<string, Owner[]>();
  for (const user of users) {
    const identifiers = new Set([user.username, user.employeeNo].map(foldText));
    const email = foldText(user.email);
    // A deactivated user's address may have been given to someone else.
    if (user.active || !usersByIdentifier.has(email)) identifiers.add(email);
    for (const identifier of identifiers) {
      usersByIdentifier.set(identifier, [...(usersByIdentifier.get(identifier) ?? []), user]);
    }
  }
  return usersByIdentifier;
}

function getOwnerError(identifier: string, [user, otherUser]: Owner[]): string | null {
  if (identifier === "") return "Enter the owner's username, employee number or e-mail.";
  if (!user)
    return `No one has the username, employee number or e-mail “${identifier.slice(0, 100)}”.`;
  if (otherUser)
    return `“${identifier}” could be ${user.name} or ${otherUser.name}. Use another of the owner's username, employee number and e-mail.`;
  if (!user.active) return `${user.name} is deactivated. Choose another owner.`;
  return canOwnStores(user)
    ? null
    : `${user.name} isn't a salesperson or team leader, so can't own a store.`;
}

/** Returns a schema that turns a username, employee number or e-mail into a user who can own stores. */
export async function createOwnerSchema(database: Database): Promise<z.ZodType<Owner, string>> {
  const usersByIdentifier = await readUsersByIdentifier(database);
  return z.string().transform((identifier, context) => {
    const users = usersByIdentifier.get(foldText(identifier)) ?? [];
    const message = getOwnerError(identifier, users);
    if (message) context.addIssue({ code: "custom", message });
    return users[0] as Owner;
  });
}
