export const APPROVERS_ROOM = "approvers";

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getLeaderRoom(teamId: string): string {
  return `leader:${teamId}`;
}
