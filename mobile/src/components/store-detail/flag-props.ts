import type { FieldScroll } from "../../hooks/ui/useFieldScroll";
import type { FlagItem, FlagTarget } from "../../lib/stores/flags";

/** For a block that marks its flagged items, and that a `FlagChecklist` can scroll to. */
export interface FlagProps extends Partial<Pick<FieldScroll<FlagTarget>, "setFieldView">> {
  flagItems?: readonly FlagItem[];
}
