import type { UserRoles } from "@awning/contract";
import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { useProfile } from "../../hooks/useProfile";
import { navigateHome } from "../../lib/navigation";

interface RoleGuardProps {
  /** A role rule of the contract, such as `canManageTeam`. */
  isAllowed: (user: UserRoles) => boolean;
  children: ReactNode;
}

/** Renders `children` only for a user who passes `isAllowed`, and sends anyone else to Home. */
export function RoleGuard({ isAllowed, children }: RoleGuardProps): ReactNode {
  const profile = useProfile();
  return isAllowed(profile) ? children : <HomeRedirect />;
}

function HomeRedirect(): null {
  useFocusEffect(navigateHome);
  return null;
}
