import { HOUR_MS } from "@awning/contract";
import sharp from "sharp";
import { expect } from "vitest";
import { queryRows } from "./records";

const METRIC_COLUMNS = [
  "new_stores",
  "submissions",
  "approvals",
  "rejections",
  "approval_hours_sum",
];

/** Each query returns the rows that violate its rule. */
const VIOLATION_QUERIES = {
  "a store shows its latest application": `select id from stores
    where latest_application_status <> coalesce((select status from applications
      where store_id = stores.id order by version desc limit 1), 'none')`,
  "a store is active exactly after an approval": `select id from stores
    where status in ('draft', 'active') and (status = 'active') <> exists (
      select from applications where store_id = stores.id and status = 'approved')`,
  "each transition has a timeline entry": `select id from applications
    where (select count(*) from application_events where application_id = applications.id)
      <> case when status = 'pending' then 1 else 2 end`,
  "a return or rejection has a notification": `select id from applications
    where status in ('returned', 'rejected') and not exists (
      select from notifications where application_id = applications.id and type = status)`,
  "the latest transfer names the owner": `select id from stores where owner_id <> (
    select to_user_id from transfers where store_id = stores.id order by sequence_number desc limit 1)`,
  "a listed photo has a row": `select unnest(photo_paths) from stores except select path from photos`,
  "a photo row is listed": `select path from photos except select unnest(photo_paths) from stores
    except select json_array_elements_text(snapshot -> 'photoPaths') from applications`,
};

function sumByKey(entries) {
  const sums = {};
  for (const [key, value] of entries) sums[key] = (sums[key] ?? 0) + Number(value);
  return Object.fromEntries(
    Object.entries(sums)
      .map(([key, sum]) => [key, Math.round(sum * HOUR_MS) / HOUR_MS])
      .filter(([, sum]) => sum !== 0),
  );
}

async function recountMetrics({ database, services }) {
  const dateFormat = new Intl.DateTimeFormat("sv", { timeZone: services.settings.companyTimeZone });
  const entries = [];
  const addCredit = (userId, time, column, value = 1) => {
    for (const scope of [userId, "company"]) {
      entries.push([`${scope} ${dateFormat.format(time)} ${column}`, value]);
    }
  };
  for (const store of await queryRows(database, "select creator_id, created_at from stores")) {
    addCredit(store.creator_id, store.created_at, "new_stores");
  }
  for (const application of await queryRows(database, "select * from applications")) {
    const { submitter_id: userId, submitted_at: submittedAt, decided_at: decidedAt } = application;
    addCredit(userId, submittedAt, "submissions");
    if (application.status === "rejected") addCredit(userId, decidedAt, "rejections");
    if (application.status !== "approved") continue;
    addCredit(userId, decidedAt, "approvals");
    addCredit(userId, decidedAt, "approval_hours_sum", (decidedAt - submittedAt) / HOUR_MS);
  }
  return sumByKey(entries);
}

async function readStoredMetrics({ database }) {
  const rows = await queryRows(
    database,
    `select user_id || ' ' || date as key, ${METRIC_COLUMNS} from daily_metrics
     union all select 'company ' || date, ${METRIC_COLUMNS} from company_daily_metrics`,
  );
  return sumByKey(
    rows.flatMap((row) => METRIC_COLUMNS.map((column) => [`${row.key} ${column}`, row[column]])),
  );
}

export async function expectMetricsEqualRecount(server) {
  expect(await readStoredMetrics(server)).toEqual(await recountMetrics(server));
}

/** Checks that no write is partial, each photo has complete files, and metrics equal a recount. */
export async function expectConsistentRecords(server) {
  for (const [rule, text] of Object.entries(VIOLATION_QUERIES)) {
    expect(await queryRows(server.database, text), rule).toEqual([]);
  }
  const fileQuery = "select unnest(array[file_id, thumbnail_file_id]) as id from photos";
  for (const { id } of await queryRows(server.database, fileQuery)) {
    const content = await server.services.fileStorage.readFile(id);
    await sharp(content).raw().toBuffer();
  }
  await expectMetricsEqualRecount(server);
}
