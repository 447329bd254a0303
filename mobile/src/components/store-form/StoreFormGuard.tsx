import { canOwnStores } from "@awning/contract";
import type { ReactNode } from "react";
import { useUnfinishedFormStore } from "../../hooks/store-form/useUnfinishedFormStore";
import { RoleGuard } from "../shell/RoleGuard";

interface StoreFormGuardProps {
  /** Must also be the element's `key`. */
  storeId?: string;
  children: ReactNode;
}

/** Admits sales staff. Unfinished input stays readable for a user who has lost that role. */
export function StoreFormGuard({ storeId = "", children }: StoreFormGuardProps): ReactNode {
  const hasUnfinishedForm = useUnfinishedFormStore(storeId) !== undefined;
  return hasUnfinishedForm ? children : <RoleGuard isAllowed={canOwnStores}>{children}</RoleGuard>;
}
