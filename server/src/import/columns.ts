import { STORE_FIELD_LABELS, type StoreFieldName } from "@awning/contract";
import type { ImportKind } from "../database/schema/imports";

export interface ImportColumn {
  heading: string;
  /** Other headings that are recognised when the sheet has no column named `heading`. */
  aliases?: string[];
  isOptional?: boolean;
  /** What the console says about the column's values. */
  hint?: string;
  /** In characters, in a written workbook. */
  width?: number;
}

export type ImportColumns<Key extends string = string> = Record<Key, ImportColumn>;

export type StaffColumnKey =
  "name" | "employeeNo" | "phone" | "email" | "team" | "roles" | "username";
export type StoreColumnKey = StoreFieldName | "owner" | "status";

const PHONE_ALIASES = [
  "Phone number",
  "Phone no",
  "Mobile",
  "Mobile phone",
  "Mobile number",
  "Telephone",
  "Tel",
];

export const STAFF_COLUMNS: ImportColumns<StaffColumnKey> = {
  name: { heading: "Name", aliases: ["Full name", "Employee name"], width: 24 },
  employeeNo: {
    heading: "Employee number",
    aliases: ["Employee no", "Employee ID", "Staff number"],
  },
  phone: { heading: "Phone", aliases: PHONE_ALIASES },
  email: { heading: "E-mail", aliases: ["E-mail address"], width: 32 },
  team: { heading: "Team", aliases: ["Team name"] },
  roles: {
    heading: "Roles",
    aliases: ["Role"],
    hint: "Salesperson, Team leader or Approver. Separate several with commas.",
    width: 28,
  },
  username: {
    heading: "Username",
    aliases: ["Work username", "Login"],
    isOptional: true,
    hint: "If it's empty, a new person signs in with their employee number.",
  },
};

export const STORE_COLUMNS: ImportColumns<StoreColumnKey> = {
  name: { heading: "Name", aliases: [STORE_FIELD_LABELS.name, "Store"], width: 28 },
  category: { heading: STORE_FIELD_LABELS.category },
  contactName: { heading: STORE_FIELD_LABELS.contactName, aliases: ["Contact", "Contact person"] },
  contactPhone: { heading: STORE_FIELD_LABELS.contactPhone, aliases: ["Phone", ...PHONE_ALIASES] },
  address: { heading: STORE_FIELD_LABELS.address, aliases: ["Store address"], width: 36 },
  district: { heading: STORE_FIELD_LABELS.district },
  owner: {
    heading: "Owner",
    aliases: ["Salesperson"],
    hint: "The salesperson's username, employee number or e-mail.",
  },
  licenceNo: {
    heading: STORE_FIELD_LABELS.licenceNo,
    aliases: ["Licence", "License", "Business licence", "Business license"].flatMap((name) => [
      name,
      `${name} no`,
      `${name} number`,
    ]),
    isOptional: true,
    width: 24,
  },
  status: {
    heading: "Status",
    aliases: ["Store status"],
    isOptional: true,
    hint: "Active, or Draft for a store that still needs approval. Empty means Active.",
  },
};

export const COLUMNS_BY_KIND: Record<ImportKind, ImportColumns> = {
  staff: STAFF_COLUMNS,
  stores: STORE_COLUMNS,
};

export const IMPORT_LABELS: Record<ImportKind, string> = { staff: "Staff", stores: "Stores" };
