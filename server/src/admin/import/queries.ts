import { getImport, type ImportRecord } from "../../import/records";
import type { AdminContext } from "../environment";
import { getIdParameter } from "../requests";

export function getRequestedImport(context: AdminContext): Promise<ImportRecord> {
  return getImport(context.get("services").systemDatabase, getIdParameter(context));
}
