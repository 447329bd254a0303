import type { ApplicationStatus, StoreFields } from "@awning/contract";
import type { StoreStatusAction } from "../../../server/src/stores/status-operations";
import type { Username } from "./staff";
import { getCyclicElement } from "./store-fields";

export interface StorePlan {
  ownerUsername: Username;
  /** The final status of each application version, oldest first. */
  applicationStatuses: ApplicationStatus[];
  /** Hours since the latest submission, or since creation if there is none. */
  ageHours: number;
  /** Replace generated values, which match no other store's. */
  fieldOverrides?: Partial<StoreFields>;
  /** Stores with the same name and `pictureIndex` have identical photos. */
  pictureIndex?: number;
  /** Imported as an active store, so without photos. */
  isImported?: boolean;
  /** Sent with the latest application. */
  submissionNote?: string;
  /** The approver who has claimed the pending application. */
  claimantUsername?: Username;
  /** The owner's edit after the last approval. */
  unapprovedChanges?: Partial<StoreFields>;
  isArchived?: boolean;
  /** Oldest first. */
  notes?: { authorUsername: Username; ageHours: number; text: string }[];
  statusChange?: { action: StoreStatusAction; reason: string };
  /** The member to whom `leader1` transfers the store. */
  transferTargetUsername?: Username;
}

const RECENT_PLANS: StorePlan[] = [
  { ownerUsername: "sales1", applicationStatuses: ["returned"], ageHours: 6 },
  {
    ownerUsername: "sales1",
    applicationStatuses: ["returned", "pending"],
    ageHours: 3,
    submissionNote: "I checked the house number with the owner and added the licence.",
  },
  { ownerUsername: "sales1", applicationStatuses: ["approved"], ageHours: 2 },
  {
    ownerUsername: "sales1",
    applicationStatuses: ["pending"],
    ageHours: 26,
    claimantUsername: "approver2",
    notes: [
      { authorUsername: "sales1", ageHours: 25, text: "Agreed the standard rate." },
      { authorUsername: "leader1", ageHours: 7, text: "Owner is back on Thursday after 3 pm." },
    ],
  },
  { ownerUsername: "sales1", applicationStatuses: ["rejected"], ageHours: 44 },
  { ownerUsername: "sales1", applicationStatuses: [], ageHours: 1 },
  { ownerUsername: "sales1", applicationStatuses: ["returned", "returned"], ageHours: 52 },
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
    notes: [{ authorUsername: "sales2", ageHours: 60, text: "Visit before 11 am. Lunch is busy." }],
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
  { ownerUsername: "sales1", applicationStatuses: [], ageHours: 1.5 },
  {
    ownerUsername: "sales1",
    applicationStatuses: ["approved"],
    ageHours: 620,
    unapprovedChanges: { contactPhone: "13900000177", licenceNo: "9131 0000 TEST 0920" },
  },
  { ownerUsername: "sales1", applicationStatuses: [], ageHours: 96, isImported: true },
  {
    ownerUsername: "sales1",
    applicationStatuses: ["rejected"],
    ageHours: 150,
    isArchived: true,
    notes: [
      { authorUsername: "sales1", ageHours: 120, text: "The owner won't renew the licence." },
    ],
  },
];

const TEA_ROOM = {
  pictureIndex: 0,
  fieldOverrides: {
    name: "Pearl Tea Room",
    category: "Café and tea",
    licenceNo: "9131 0000 TEST 0901",
  },
};
const GROCERY = {
  pictureIndex: 1,
  fieldOverrides: {
    name: "Ferry Grocers",
    category: "Grocery",
    contactPhone: "13800000902",
    licenceNo: "9131 0000 TEST 0902",
  },
};
const CHAIN_FIELDS = {
  name: "Crane Laundry",
  category: "Services",
  contactName: "He Ping",
  contactPhone: "13800000903",
};

/** Pairs of matching stores: two merchants that were registered twice, and a chain's branches. */
const DUPLICATE_PLANS: StorePlan[] = [
  { ownerUsername: "sales3", applicationStatuses: ["approved"], ageHours: 400, ...TEA_ROOM },
  { ownerUsername: "sales2", applicationStatuses: ["pending"], ageHours: 19, ...TEA_ROOM },
  { ownerUsername: "sales2", applicationStatuses: ["approved"], ageHours: 300, ...GROCERY },
  { ownerUsername: "sales1", applicationStatuses: [], ageHours: 2.5, ...GROCERY },
  {
    ownerUsername: "sales1",
    applicationStatuses: ["approved"],
    ageHours: 200,
    fieldOverrides: CHAIN_FIELDS,
  },
  {
    ownerUsername: "sales1",
    applicationStatuses: ["pending"],
    ageHours: 4,
    fieldOverrides: CHAIN_FIELDS,
    submissionNote: "It is their second branch.",
  },
];

const HISTORY_STORE_COUNT = 76;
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

/** Recent stores in every state, duplicates, then about seven weeks of approved stores. */
export const STORE_PLANS: StorePlan[] = [
  ...RECENT_PLANS,
  ...DUPLICATE_PLANS,
  ...Array.from({ length: HISTORY_STORE_COUNT }, (_, index) => ({
    ownerUsername: getCyclicElement(HISTORY_OWNERS, index),
    applicationStatuses: getCyclicElement(HISTORY_OUTCOMES, index),
    ageHours: 12 + index * 6 + index ** 2 / 8,
  })),
];
