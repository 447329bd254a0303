import { constants, deflateRawSync } from "node:zlib";
import { Zip, type ZipInputFile } from "fflate";
import writeXlsxFile from "write-excel-file/node";
import {
  COLUMNS_BY_KIND,
  type StaffColumnKey,
  type StoreColumnKey,
} from "../../../server/src/import/columns";
import { generateStoreFields } from "./store-fields";

const TEAM_COUNT = 12;
const STAFF_COUNT = 160;
const OWNER_COUNT = 150;

function generateStaffRow(index: number): Record<StaffColumnKey, string> {
  const { contactName, contactPhone } = generateStoreFields(index);
  const salesRoles = index < TEAM_COUNT ? "Salesperson, Team leader" : "Salesperson";
  return {
    name: contactName,
    employeeNo: `S${index}`,
    phone: contactPhone,
    email: `s${index}@example.com`,
    team: `Region ${(index % TEAM_COUNT) + 1}`,
    roles: index < OWNER_COUNT ? salesRoles : "Approver",
    username: "",
  };
}

function generateStoreRow(index: number): Record<StoreColumnKey, string | null> {
  const fields = generateStoreFields(index);
  return {
    ...fields,
    name: `${fields.name} ${index}`,
    address: `Unit ${index}, ${fields.address}`,
    owner: `S${index % OWNER_COUNT}`,
    status: "",
  };
}

/** Returns a workbook of distinct, valid rows. The stores belong to the first staff rows. */
export function generateImportFile(
  kind: "staff" | "stores",
  rowCount = STAFF_COUNT,
): Promise<Buffer> {
  const columns = Object.entries(COLUMNS_BY_KIND[kind]);
  const generateRow: (index: number) => Record<string, string | null> =
    kind === "staff" ? generateStaffRow : generateStoreRow;
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const values = generateRow(index);
    return columns.map(([key]) => values[key]);
  });
  return writeXlsxFile([columns.map(([, { heading }]) => heading), ...rows]).toBuffer();
}

/** Returns an archive of about 3 MB whose sheet inflates to 3 GiB and declares `declaredBytes`. */
export function generateZipBomb(declaredBytes = 3 * 2 ** 30): Buffer {
  const block = deflateRawSync(Buffer.alloc(2 ** 20, " "), { finishFlush: constants.Z_FULL_FLUSH });
  const content = Buffer.concat([...Array<Buffer>(3 * 1024).fill(block), deflateRawSync("")]);
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  const entry: ZipInputFile = {
    filename: "xl/worksheets/sheet1.xml",
    size: declaredBytes,
    crc: 0,
    compression: 8,
  };
  archive.add(entry);
  entry.ondata?.(null, content, true);
  archive.end();
  return Buffer.concat(chunks);
}
