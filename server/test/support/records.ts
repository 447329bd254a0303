import { readdir } from "node:fs/promises";
import { CompiledQuery } from "kysely";
import { runAuditedTransaction } from "../../src/audit/transaction";
import { changeStoreStatus } from "../../src/stores/status-operations";

export function getIds(records: { id: string }[]) {
  return records.map((record) => record.id);
}

export async function queryRows(database, text: string, ...parameters: unknown[]) {
  return (await database.executeQuery(CompiledQuery.raw(text, parameters))).rows;
}

/** Follows `nextCursor` from `path`, which must have a query string. Returns each page's items. */
export async function readAllPages(user, path: string) {
  const pages = [];
  let cursor = "";
  do {
    const { body } = await user.api.get(`${path}&cursor=${cursor}`);
    pages.push(body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

export async function listItems(user, path: string) {
  return (await user.api.get(path)).body.items;
}

export async function listIds(user, path: string) {
  return getIds(await listItems(user, path));
}

/** Returns the recipient of each notification about the application, in id order. */
export async function listRecipientIds(server, applicationId: string) {
  const text = "select user_id as id from notifications where application_id = $1 order by 1";
  return getIds(await queryRows(server.database, text, applicationId));
}

export function runConcurrently(taskCount: number, runTask: (index: number) => Promise<unknown>) {
  return Promise.all(Array.from({ length: taskCount }, (_, index) => runTask(index)));
}

export function deactivateUser(server, user) {
  return queryRows(server.database, "update users set active = false where id = $1", user.id);
}

export async function applyStatusAction(server, storeId: string, action, reason = "Under review.") {
  await runAuditedTransaction(server.services, await server.createAdministrator(), (context) =>
    changeStoreStatus(context, { storeId, action, reason }),
  );
}

/** Creates and submits a store of `owner`, and returns the application after the decision. */
export async function createDecidedApplication(owner, approver, decision: string, fields = {}) {
  return approver.api.decideApplication(await owner.api.createPendingApplication(fields), decision);
}

/** Inserts drafts that share one timestamp, and returns their ids. */
export async function insertStores(server, owner, storeCount: number, createdAt = new Date()) {
  const rows = await queryRows(
    server.database,
    `insert into stores (id, owner_id, creator_id, team_id, owner_name, created_at, updated_at,
       search_text, name, category, contact_name, contact_phone, address, district)
     select gen_random_uuid(), $1, $1, $2, $3, $4, $4, 'kiosk', 'Kiosk ' || number, 'Grocery',
       'Zhou Min', '13800000142', '18 Canal Street', 'Harbour'
     from generate_series(1, $5) number returning id`,
    ...[owner.id, owner.teamId, owner.name, createdAt, storeCount],
  );
  return getIds(rows);
}

export function setApplicationAge(server, application, interval: string) {
  const text = "update applications set submitted_at = now() - $2::interval where id = $1";
  return queryRows(server.database, text, application.id, interval);
}

export async function listUploadedFileNames(server) {
  const options = { recursive: true, withFileTypes: true } as const;
  const entries = await readdir(server.services.settings.uploadDirectory, options);
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .toSorted();
}

/** Returns every row of every table, and the names of the uploaded files. */
export async function readServerState(server) {
  // Both queries have a parameter, so the pool prepares them: planning costs more than running.
  const tableQuery = "select tablename from pg_tables where schemaname = $1";
  const columns = (await queryRows(server.database, tableQuery, "public")).map(
    ({ tablename: table }) => `array(select ${table}::text from ${table} order by 1) as ${table}`,
  );
  const files = await listUploadedFileNames(server);
  const [state] = await queryRows(server.database, `select ${columns}, $1::text[] as files`, files);
  return state;
}
