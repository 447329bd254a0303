import { hashPassword } from "../../src/auth/passwords";
import type { Database } from "../../src/database/tables";
import { generateToken, hashToken } from "../../src/database/tokens";
import { createApiClient } from "./api-client";

const TEST_PASSWORD = "fixture-password-7";
export const TEST_CATEGORIES = ["Grocery", "Pharmacy", "Restaurant"];
export const TEST_DISTRICTS = ["Harbour", "Old Town", "Riverside"];

const passwordHash = hashPassword(TEST_PASSWORD);

export async function insertLookupValues(database: Database) {
  const buildRows = (kind, names) => names.map((name) => ({ kind, name }));
  await database
    .insertInto("lookup_values")
    .values([...buildRows("category", TEST_CATEGORIES), ...buildRows("district", TEST_DISTRICTS)])
    .execute();
}

/** Returns functions that insert accounts directly. Each user has a session and an API client. */
export function createAccountFixtures(database: Database, baseUrl: string) {
  let sequenceNumber = 0;

  function createTeam(name = `Team ${++sequenceNumber}`) {
    return database
      .insertInto("teams")
      .values({ name })
      .returning(["id", "name"])
      .executeTakeFirstOrThrow();
  }

  async function createUser({ roles = ["sales"], teamId = undefined, ...columns } = {}) {
    const number = ++sequenceNumber;
    const user = await database
      .insertInto("users")
      .values({
        username: `user${number}`,
        password_hash: await passwordHash,
        name: `User ${number}`,
        employee_no: `E${1000 + number}`,
        phone: `139${String(number).padStart(8, "0")}`,
        email: `user${number}@example.com`,
        team_id: teamId ?? (await createTeam()).id,
        roles,
        ...columns,
      })
      .returning(["id", "username", "name", "email", "team_id as teamId"])
      .executeTakeFirstOrThrow();
    if (roles.includes("leader")) {
      await database
        .updateTable("teams")
        .set({ leader_id: user.id })
        .where("id", "=", user.teamId)
        .execute();
    }
    const token = generateToken();
    await database
      .insertInto("sessions")
      .values({ token_hash: hashToken(token), user_id: user.id })
      .execute();
    return { ...user, password: TEST_PASSWORD, token, api: createApiClient(baseUrl, token) };
  }

  /** A leader and two salespeople in one new team, a salesperson in another, and two approvers. */
  async function createStaff() {
    const { id: teamId } = await createTeam();
    return {
      leader: await createUser({ name: "Sam Okafor", roles: ["sales", "leader"], teamId }),
      salesperson: await createUser({ name: "Lin Wei", teamId }),
      teammate: await createUser({ name: "Ana Costa", teamId }),
      otherTeamSalesperson: await createUser({ name: "Ravi Nair" }),
      approver: await createUser({ name: "Maya Chen", roles: ["approver"] }),
      secondApprover: await createUser({ name: "Tomás Varga", roles: ["approver"] }),
    };
  }

  async function createAdministrator() {
    const administrator = await database
      .insertInto("administrators")
      .values({ username: `administrator${++sequenceNumber}`, password_hash: await passwordHash })
      .returning(["id", "username"])
      .executeTakeFirstOrThrow();
    return { ...administrator, password: TEST_PASSWORD };
  }

  return { createTeam, createUser, createStaff, createAdministrator };
}
