import type { User } from "@awning/contract";
import type { SelectOption } from "../../hooks/ui/usePickerOptions";

/** Marks the signed-in user and deactivated members. Equal names get their employee numbers. */
export function createMemberOptions(members: User[], userId: string): SelectOption[] {
  return members.map(({ id, name, employeeNo, active }) => {
    const qualifiers = [
      members.some((other) => other.name === name && other.id !== id) && employeeNo,
      id === userId && "you",
      !active && "deactivated",
    ].filter(Boolean);
    return {
      value: id,
      label: qualifiers.length > 0 ? `${name} (${qualifiers.join(", ")})` : name,
    };
  });
}
