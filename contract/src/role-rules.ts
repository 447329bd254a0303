import type { MetricScope } from "./metrics";
import type { Role } from "./users";

export interface UserRoles {
  roles: readonly Role[];
}

export function canOwnStores({ roles }: UserRoles): boolean {
  return roles.includes("sales") || roles.includes("leader");
}

export function canManageTeam({ roles }: UserRoles): boolean {
  return roles.includes("leader");
}

export function canDecideApplications({ roles }: UserRoles): boolean {
  return roles.includes("approver");
}

/** The scopes that the app offers. The API also accepts `own` from a user who cannot own stores. */
export function getAllowedMetricScopes(user: UserRoles): MetricScope[] {
  const scopes: MetricScope[] = canOwnStores(user) ? ["own"] : [];
  if (canManageTeam(user)) scopes.push("team");
  if (canDecideApplications(user)) scopes.push("company");
  return scopes;
}

export function getDefaultMetricScope(user: UserRoles): MetricScope {
  if (canManageTeam(user)) return "team";
  return canDecideApplications(user) && !canOwnStores(user) ? "company" : "own";
}

/** True if a leader may transfer stores to this member of their team. */
export function canReceiveStores(member: UserRoles & { active: boolean }): boolean {
  return member.active && canOwnStores(member);
}
