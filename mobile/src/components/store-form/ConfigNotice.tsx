import type { ReactElement } from "react";
import { getErrorMessage } from "../../api/error-messages";
import { useConfig } from "../../hooks/useConfig";
import { InlineNotice } from "../ui/InlineNotice";
import { TextButton } from "../ui/TextButton";

/** Explains why the category or district picker has nothing to choose from. */
export function ConfigNotice(): ReactElement | null {
  const { data: config, error, refetch } = useConfig();
  const noticeProps = { variant: "warning", icon: "alert-triangle" } as const;

  if (!config) {
    return (
      error && (
        <InlineNotice
          {...noticeProps}
          title="Couldn't load categories and districts"
          message={getErrorMessage(error)}
        >
          <TextButton label="Try again" onPress={refetch} />
        </InlineNotice>
      )
    );
  }
  const emptyLists = (["categories", "districts"] as const).filter(
    (name) => config[name].length === 0,
  );
  if (emptyLists.length === 0) return null;
  return (
    <InlineNotice
      {...noticeProps}
      title={`There are no ${emptyLists.join(" or ")} yet`}
      message="Ask your administrator to add them. Until then, what you enter here stays on this phone."
    >
      <TextButton label="Check again" onPress={refetch} />
    </InlineNotice>
  );
}
