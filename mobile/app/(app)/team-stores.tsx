import { canManageTeam } from "@awning/contract";
import type { ReactElement } from "react";
import { RoleGuard } from "../../src/components/shell/RoleGuard";
import { TeamStores } from "../../src/components/team-stores/TeamStores";

export default function TeamStoresScreen(): ReactElement {
  return (
    <RoleGuard isAllowed={canManageTeam}>
      <TeamStores />
    </RoleGuard>
  );
}
