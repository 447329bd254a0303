import type { TimelineEntry } from "@awning/contract";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { formatNullableTimestamp, formatTimestamp, queryBuilder } from "../database/expressions";

export const STORE_SUMMARY_QUERY = queryBuilder.selectFrom("stores").select([
  "id",
  "name",
  "category",
  "contact_name as contactName",
  "contact_phone as contactPhone",
  "address",
  "district",
  "licence_no as licenceNo",
  "owner_id as ownerId",
  "owner_name as ownerName",
  "team_id as teamId",
  "status",
  "status_reason as statusReason",
  "revision",
  sql<number>`cardinality(photo_paths)`.as("photoCount"),
  sql<string | null>`photo_paths[1]`.as("coverPhotoPath"),
  formatTimestamp("created_at").as("createdAt"),
  formatTimestamp("updated_at").as("updatedAt"),
  "latest_application as latestApplication",
  // The driver returns a bigint as a string. Every version is exact as a float8.
  sql<number>`sync_version::float8`.as("syncVersion"),
  sql<boolean>`approved_snapshot is not null`.as("hasApprovedSnapshot"),
  "has_unapproved_changes as hasUnapprovedChanges",
  "is_archived as isArchived",
  "unseen_update as unseenUpdate",
]);

/** The columns of an `Application`, for a SELECT or a RETURNING clause. */
export const APPLICATION_COLUMNS = [
  "id",
  "store_id as storeId",
  "submitter_id as submitterId",
  "submitter_name as submitterName",
  "status",
  "version",
  formatTimestamp("submitted_at").as("submittedAt"),
  formatNullableTimestamp("decided_at").as("decidedAt"),
  "approver_id as approverId",
  "approver_name as approverName",
  "reason",
  "snapshot",
  "submission_note as submissionNote",
  "flagged_fields as flaggedFields",
  "flagged_photo_paths as flaggedPhotoPaths",
] as const;

export const APPLICATION_QUERY = queryBuilder
  .selectFrom("applications")
  .select(APPLICATION_COLUMNS);

export const NOTE_QUERY = queryBuilder
  .selectFrom("store_notes")
  .select(["id", "author_name as authorName", formatTimestamp("at").as("at"), "text"]);

const EDIT_QUERY = queryBuilder
  .selectFrom("store_edits")
  .select(["id", "actor_name as actorName", formatTimestamp("at").as("at"), "changes"]);

const BELONGS_TO_STORE = sql<boolean>`store_id = stores.id`;

const TIMELINE = sql<TimelineEntry[]>`(
  select coalesce(json_agg(entry order by at desc, sequence_number desc), '[]') from (
    select at, sequence_number, json_build_object(
      'kind', 'application', 'id', id, 'at', format_timestamp(at), 'actorName', actor_name,
      'note', note, 'applicationId', application_id, 'version', version,
      'fromStatus', from_status, 'toStatus', to_status) as entry
    from application_events where store_id = stores.id
    union all
    select at, sequence_number, json_build_object(
      'kind', 'transfer', 'id', id, 'at', format_timestamp(at), 'actorName', by_user_name,
      'note', reason, 'fromUserName', from_user_name, 'toUserName', to_user_name)
    from transfers where store_id = stores.id
    union all
    select at, sequence_number, json_build_object(
      'kind', 'storeStatus', 'id', id, 'at', format_timestamp(at), 'actorName', actor_name,
      'note', note, 'fromStatus', from_status, 'toStatus', to_status)
    from store_status_events where store_id = stores.id
  ) entries
)`;

export const STORE_ROW_QUERY = STORE_SUMMARY_QUERY.select([
  "photo_paths as photoPaths",
  "approved_snapshot as approvedSnapshot",
]);

export const STORE_DETAIL_QUERY = STORE_ROW_QUERY.select([
  jsonArrayFrom(APPLICATION_QUERY.where(BELONGS_TO_STORE).orderBy("version", "desc")).as(
    "applications",
  ),
  TIMELINE.as("timeline"),
  jsonArrayFrom(EDIT_QUERY.where(BELONGS_TO_STORE).orderBy("sequence_number", "desc")).as("edits"),
  jsonArrayFrom(NOTE_QUERY.where(BELONGS_TO_STORE).orderBy("sequence_number", "desc")).as("notes"),
]);
