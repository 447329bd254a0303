import type { ApplicationStatus } from "@awning/contract";
import type { StoreStatusAction } from "../../../server/src/stores/status-operations";
import type { Username } from "./staff";
import { getCyclicElement } from "./store-fields";

export interface StorePlan {
  ownerUsername: Username;
  /** The final status of each application version, oldest first. */
  applicationStatuses: ApplicationStatus[];
  /** Hours since the latest submission, or since creation if there is none. */
  ageHours: number;
  statusChange?: { action: StoreStatusAction; reason: string };
  /** The member to whom `leader1` transfers the store. */
  transferTargetUsername?: Username;
}

const RECENT_PLANS: StorePlan[] = [
  { ownerUsername: "sales1", applicationStatuses: ["returned", "returned"], ageHours: 6 },
  { ownerUsername: "sales1", applicationStatuses: ["returned", "pending"], ageHours: 3 },
  { ownerUsername: "sales1", applicationStatuses: ["approved"], ageHours: 2 },
  { ownerUsername: "sales1", applicationStatuses: ["pending"], ageHours: 26 },
  { ownerUsername: "sales1", applicationStatuses: ["rejected"], ageHours: 30 },
  { ownerUsername: "sales1", applicationStatuses: [], ageHours: 1 },
  { ownerUsername: "sales1", applicationStatuses: ["returned"], ageHours: 52 },
  { ownerUsername: "sales1", applicationStatuses: ["withdrawn"], ageHours: 75 },
  { ownerUsername: "sales1", applicationStatuses: [], ageHours: 49 },
  { ownerUsername: "sales2", applicationStatuses: ["pending"], ageHours: 17 },
  { ownerUsername: "sales2", applicationStatuses: ["approved"], ageHours: 1 },
  { ownerUsername: "sales2", applicationStatuses: [], ageHours: 22 },
  { ownerUsername: "sales3", applicationStatuses: ["pending"], ageHours: 0.5 },
  { ownerUsername: "sales3", applicationStatuses: ["returned"], ageHours: 20 },
  { ownerUsername: "leader1", applicationStatuses: ["pending"], ageHours: 8 },
  { ownerUsername: "approver3", applicationStatuses: ["pending"], ageHours: 5 },
  {
    ownerUsername: "sales2",
    applicationStatuses: ["returned", "approved"],
    ageHours: 120,
    transferTargetUsername: "sales1",
  },
  {
    ownerUsername: "sales1",
    applicationStatuses: ["approved"],
    ageHours: 500,
    statusChange: { action: "suspend", reason: "The business licence is under review." },
  },
  {
    ownerUsername: "sales1",
    applicationStatuses: ["approved"],
    ageHours: 900,
    statusChange: { action: "close", reason: "The owner has retired and closed the shop." },
  },
];

const HISTORY_STORE_COUNT = 84;
const HISTORY_OWNERS =
  "sales1 sales2 sales1 sales3 leader1 sales1 sales2 leader2 sales1 sales3 approver3".split(
    " ",
  ) as Username[];
const HISTORY_OUTCOMES: ApplicationStatus[][] = [
  ["approved"],
  ["approved"],
  ["returned", "approved"],
  ["approved"],
  ["rejected", "approved"],
  ["approved"],
  ["approved"],
];

/** Recent stores in every status, then about seven weeks of approved ones. */
export const STORE_PLANS: StorePlan[] = [
  ...RECENT_PLANS,
  ...Array.from({ length: HISTORY_STORE_COUNT }, (_, index) => ({
    ownerUsername: getCyclicElement(HISTORY_OWNERS, index),
    applicationStatuses: getCyclicElement(HISTORY_OUTCOMES, index),
    ageHours: 12 + index * 6 + index ** 2 / 10,
  })),
];
