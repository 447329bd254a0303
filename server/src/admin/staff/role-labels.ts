import { ROLES, type Role } from "@awning/contract";

export const ROLE_LABELS: Record<Role, { label: string; hint: string }> = {
  sales: { label: "Salesperson", hint: "Registers stores and submits applications." },
  leader: {
    label: "Team leader",
    hint: "Also sees and transfers the team's stores. One per team.",
  },
  approver: { label: "Approver", hint: "Decides applications from every team." },
};

export function formatRoles(roles: Role[]): string {
  return ROLES.filter((role) => roles.includes(role))
    .map((role) => ROLE_LABELS[role].label)
    .join(", ");
}
