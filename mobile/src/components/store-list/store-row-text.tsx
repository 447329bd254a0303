import { type SearchQuery, type StoreFieldName, type StoreSummary } from "@awning/contract";
import { Fragment, type ReactNode } from "react";
import {
  formatFieldValue,
  SHORT_FIELD_LABELS,
  shortenAddress,
} from "../../lib/stores/field-labels";
import { findFieldMatches, ROW_FIELD_NAMES } from "../../lib/stores/search-matches";
import { highlightRanges } from "./MatchedText";

/**
 * Returns a row's title and subtitle. The subtitle has a line for the owner if `isOwnerShown`, one
 * for the address and district, and one for each other field that explains a match.
 */
export function buildRowText(
  store: StoreSummary,
  searchQuery: SearchQuery,
  isOwnerShown: boolean,
): { title: ReactNode; subtitle: ReactNode } {
  const matches = findFieldMatches(store, searchQuery);
  const ownerLine = isOwnerShown ? `${store.ownerName}\n` : "";
  const shortAddress = shortenAddress(store.address);
  if (matches.length === 0) {
    return { title: store.name, subtitle: `${ownerLine}${shortAddress} · ${store.district}` };
  }

  const matchedFieldNames = [...new Set(matches.map(({ fieldName }) => fieldName))];
  const renderField = (fieldName: StoreFieldName): ReactNode =>
    highlightRanges(
      formatFieldValue(fieldName, store[fieldName]),
      matches.filter((match) => match.fieldName === fieldName),
    );
  const subtitle = (
    <>
      {ownerLine}
      {matchedFieldNames.includes("address") ? renderField("address") : shortAddress}
      {" · "}
      {renderField("district")}
      {matchedFieldNames
        .filter((fieldName) => !ROW_FIELD_NAMES.includes(fieldName))
        .map((fieldName) => (
          <Fragment key={fieldName}>
            {`\n${SHORT_FIELD_LABELS[fieldName]} `}
            {renderField(fieldName)}
          </Fragment>
        ))}
    </>
  );
  return { title: renderField("name"), subtitle };
}
