import type { ApplicationReview } from "@awning/contract";
import type { ReactElement } from "react";
import { InlineNotice } from "../ui/InlineNotice";
import { describeDuplicates } from "./review-text";

export function RiskNotices({ review }: { review: ApplicationReview }): ReactElement {
  const { store, duplicates } = review;
  return (
    <>
      {store?.status === "suspended" && (
        <InlineNotice
          variant="error"
          icon="slash"
          title="This store is suspended"
          message={`${store.statusReason ?? ""}\nApproving won't lift the suspension.`.trim()}
        />
      )}
      {duplicates.length > 0 && (
        <InlineNotice
          variant="warning"
          icon="copy"
          title={duplicates.length === 1 ? "Possible duplicate" : "Possible duplicates"}
          message={describeDuplicates(duplicates)}
        />
      )}
    </>
  );
}
