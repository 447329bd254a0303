import { ROLES, type Role } from "./users";

export const ROLE_LABELS: Record<Role, string> = {
  sales: "Salesperson",
  leader: "Team leader",
  approver: "Approver",
};

/** Returns "Salesperson, Team leader", whatever the order of `roles`. */
export function formatRoles(roles: readonly Role[]): string {
  return ROLES.filter((role) => roles.includes(role))
    .map((role) => ROLE_LABELS[role])
    .join(", ");
}
