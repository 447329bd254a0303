import { buildStoreSearchText, type StoreFieldName, type StoreFields } from "@awning/contract";
import type { Tables } from "../database/tables";

type SnakeCase<Text extends string> = Text extends `${infer First}${infer Rest}`
  ? `${First extends Lowercase<First> ? First : `_${Lowercase<First>}`}${SnakeCase<Rest>}`
  : Text;
type FieldColumnName = SnakeCase<StoreFieldName> | "search_text";

export function buildFieldColumns(fields: StoreFields): Pick<Tables["stores"], FieldColumnName> {
  return {
    name: fields.name,
    category: fields.category,
    contact_name: fields.contactName,
    contact_phone: fields.contactPhone,
    address: fields.address,
    district: fields.district,
    licence_no: fields.licenceNo,
    search_text: buildStoreSearchText(fields),
  };
}
