import type { QueuePosition } from "@awning/contract";
import { sql } from "kysely";
import type { Session } from "../database/session";
import type { Services } from "../services";

/** From this count on, the median is costly to compute and a few more decisions barely move it. */
const MIN_CACHED_DECISION_COUNT = 500;
const CACHE_DURATION_MS = 300_000;

interface DecisionStatistics {
  decisionCount: number;
  medianHours: number | null;
}

const cachedMedians = new WeakMap<Services, { medianHours: number | null; expiresAtMs: number }>();

async function getMedianDecisionHours(session: Session): Promise<number | null> {
  const cachedMedian = cachedMedians.get(session.services);
  if (cachedMedian && cachedMedian.expiresAtMs > Date.now()) return cachedMedian.medianHours;
  const { decisionCount, medianHours } = await session.readRow(
    sql<DecisionStatistics>`(
      select decision_count as "decisionCount", median_hours as "medianHours"
      from get_decision_statistics()
    )`,
    "The decision statistics",
  );
  if (decisionCount >= MIN_CACHED_DECISION_COUNT) {
    const expiresAtMs = Date.now() + CACHE_DURATION_MS;
    cachedMedians.set(session.services, { medianHours, expiresAtMs });
  }
  return medianHours;
}

/** A closed application has none ahead of it and is not in review. */
export async function getQueuePosition(
  session: Session,
  applicationId: string,
): Promise<QueuePosition> {
  const position = await session.readRow(
    sql<Omit<QueuePosition, "medianDecisionHours">>`(
      select coalesce(ahead_count, 0) as "aheadCount", is_in_review is true as "isInReview"
      from applications left join get_queue_position(id) on true
      where id = ${applicationId}
    )`,
    `applicationId ${applicationId}`,
  );
  return { ...position, medianDecisionHours: await getMedianDecisionHours(session) };
}
