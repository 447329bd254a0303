import type { Role } from "@awning/contract";
import type { Administrator } from "../../../server/src/audit/transaction";
import { hashPassword } from "../../../server/src/auth/passwords";
import type { Database } from "../../../server/src/database/tables";
import accounts from "../../accounts.json" with { type: "json" };

interface StaffDefinition {
  name: string;
  teamName: string;
  roles: Role[];
}

export interface SeededUser {
  id: string;
  name: string;
  teamId: string;
}

const STAFF_BY_USERNAME = {
  sales1: { name: "Lin Wei", teamName: "East", roles: ["sales"] },
  sales2: { name: "Ana Costa", teamName: "East", roles: ["sales"] },
  sales3: { name: "Ravi Nair", teamName: "West", roles: ["sales"] },
  sales4: { name: "Noor Haddad", teamName: "East", roles: ["sales"] },
  leader1: { name: "Sam Okafor", teamName: "East", roles: ["sales", "leader"] },
  leader2: { name: "Zhao Lei", teamName: "West", roles: ["sales", "leader"] },
  approver1: { name: "Maya Chen", teamName: "Risk", roles: ["approver"] },
  approver2: { name: "Tomás Varga", teamName: "Risk", roles: ["approver"] },
  approver3: { name: "Hana Sato", teamName: "West", roles: ["sales", "approver"] },
} satisfies Record<string, StaffDefinition>;

export type Username = keyof typeof STAFF_BY_USERNAME;

export interface SeededStaff {
  users: Record<Username, SeededUser>;
  administrator: Administrator;
}

function getStaffEmail(username: string): string {
  return `${username}@example.com`;
}

function hashAccountPassword(username: string): Promise<string> {
  const account = accounts.find((entry) => entry.username === username);
  if (!account) throw new Error(`username ${username} is missing from dev/accounts.json`);
  return hashPassword(account.password);
}

async function insertUser(
  database: Database,
  username: string,
  { name, teamName, roles }: StaffDefinition,
  index: number,
): Promise<SeededUser> {
  const team = await database
    .insertInto("teams")
    .values({ name: teamName })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ name: teamName }))
    .returning("id")
    .executeTakeFirstOrThrow();
  const user = await database
    .insertInto("users")
    .values({
      username,
      password_hash: await hashAccountPassword(username),
      name,
      employee_no: `E${1001 + index}`,
      phone: `1390000${1001 + index}`,
      email: getStaffEmail(username),
      team_id: team.id,
      roles,
      // A first sign-in would clear the seeded updates.
      has_signed_in: true,
    })
    .returning(["id", "name", "team_id as teamId"])
    .executeTakeFirstOrThrow();
  if (roles.includes("leader")) {
    await database
      .updateTable("teams")
      .set({ leader_id: user.id })
      .where("id", "=", team.id)
      .execute();
  }
  return user;
}

export async function seedStaff(database: Database): Promise<SeededStaff> {
  const users: Record<string, SeededUser> = {};
  for (const [index, [username, definition]] of Object.entries(STAFF_BY_USERNAME).entries()) {
    users[username] = await insertUser(database, username, definition, index);
  }
  const administrator = await database
    .insertInto("administrators")
    .values({ username: "admin", password_hash: await hashAccountPassword("admin") })
    .returning(["id", "username"])
    .executeTakeFirstOrThrow();
  return { users, administrator };
}
