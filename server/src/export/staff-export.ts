import { collateName } from "../database/collation";
import { STAFF_COLUMNS } from "../import/columns";
import { formatStaffValues, STAFF_QUERY, type StaffValues } from "../import/staff-rows";
import { createTableExporter, listImportableColumns } from "./export-table";

export const exportStaff = createTableExporter<StaffValues & { active: boolean }>(
  () =>
    STAFF_QUERY.orderBy(collateName("teams.name"))
      .orderBy(collateName("users.name"))
      .orderBy("employee_no"),
  [
    ...listImportableColumns(
      STAFF_COLUMNS,
      (member: StaffValues, key) => formatStaffValues(member)[key],
    ),
    { heading: "Status", getValue: ({ active }) => (active ? "Active" : "Deactivated") },
  ],
);
