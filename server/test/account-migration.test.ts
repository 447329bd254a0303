import { afterAll, beforeAll, expect, it } from "vitest";
import { hashToken } from "../src/database/tokens";
import { createConsoleClient, getRowTitles } from "./admin/console-client";
import { createApiClient, DEFAULT_STORE_FIELDS } from "./support/api-client";
import { queryRows } from "./support/records";
import { startUpgradedServer } from "./support/released-database";

const SNAPSHOT = JSON.stringify({ ...DEFAULT_STORE_FIELDS, photoPaths: [] });

let server;
let api;

beforeAll(async () => {
  server = await startUpgradedServer((client) =>
    client.query(`
      insert into teams (name) values ('East');
      insert into users (username, password_hash, auth_subject, name, employee_no, phone, email,
        team_id, roles)
      select username, '', subject, username, username, '', 'shared@example.com', id, '{sales}'
      from teams, (values ('lin', 'subject'), ('ana', null)) accounts (username, subject);
      insert into sessions select '${hashToken("token")}', id from users where username = 'lin';

      set timezone = 'Pacific/Pago_Pago';
      insert into stores (id, owner_id, creator_id, team_id, owner_name, created_at, name,
        search_text, category, contact_name, contact_phone, address, district)
      select gen_random_uuid(), id, id, team_id, name, created_at::timestamptz, store_name,
        '', '', '', '', '', ''
      from users, (values ('Deleted', '2022-05-10T10:00Z'), ('Draft', '2022-05-20T10:00Z'),
        ('Edited', '2022-05-21T10:00Z')) plans (store_name, created_at)
      where username = 'lin';
      insert into applications (store_id, submitter_id, submitter_name, version, snapshot, status,
        approver_id, approver_name, decided_at)
      select stores.id, owner_id, '', 1, '${SNAPSHOT}', 'approved', users.id, '', now()
      from stores, users where stores.name = 'Edited' and username = 'ana';

      set timezone = 'Asia/Shanghai';
      delete from stores where name = 'Deleted'`),
  );
  api = createApiClient(server.url, "token");
});
afterAll(() => server.close());

function listStoreCounts(table: string) {
  const text = `select date::text, new_stores from ${table} where new_stores <> 0 order by 1`;
  return queryRows(server.database, text);
}

it("keeps shared addresses, sessions and passwords, and treats subjects as linked by e-mail", async () => {
  expect((await api.get("/me")).body).toMatchObject({ name: "lin", isPasswordTemporary: false });
  expect(await queryRows(server.database, "table users order by username")).toMatchObject([
    { email: "shared@example.com", is_subject_linked_by_email: false },
    { email: "shared@example.com", is_subject_linked_by_email: true, auth_subject: "subject" },
  ]);
});

it("credits figures and applications to the present team", async () => {
  const text = "select team_id from daily_metrics union select submitter_team_id from applications";
  const { teamId } = (await api.get("/me")).body;
  expect(await queryRows(server.database, text)).toEqual([{ team_id: teamId }]);
});

it("repairs a negative store count, and subtracts an older draft from the day that counted it", async () => {
  const [{ id }] = (await api.get("/stores?q=draft")).body.items;
  await api.delete(`/stores/${id}`);
  for (const table of ["daily_metrics", "company_daily_metrics"]) {
    expect(await listStoreCounts(table)).toEqual([{ date: "2022-05-20", new_stores: 1 }]);
  }
});

it("finds an edited store in the console by its approved name", async () => {
  const admin = createConsoleClient(server.url);
  await admin.signIn(await server.createAdministrator());
  expect(getRowTitles(await admin.openPage("/admin/stores?q=sunrise"))).toEqual(["Sunrise Tea"]);
});
