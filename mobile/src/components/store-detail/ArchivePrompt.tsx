import type { ReactElement } from "react";
import { useStoreActions } from "../../hooks/store-detail/useStoreActions";
import { useIsOnline } from "../../hooks/useIsOnline";
import { ARCHIVE_PROMPT } from "../submission/submission-text";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { PromptRow } from "../ui/PromptRow";

/** Asks for no confirmation, because Resume reverses it. */
export function ArchivePrompt({ storeId }: { storeId: string }): ReactElement {
  const { setArchived } = useStoreActions(storeId);
  const isOnline = useIsOnline();
  return (
    <DoubleTapGuard>
      <PromptRow
        {...ARCHIVE_PROMPT}
        action={{ label: "Stop pursuing", isDisabled: !isOnline, onPress: () => setArchived(true) }}
      />
    </DoubleTapGuard>
  );
}
