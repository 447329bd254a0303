import { formatRoles, type User } from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { getDirectoryQueryOptions } from "../../api/directory";
import { useApiClient } from "../../hooks/useApiClient";
import { groupItems } from "../../lib/group-items";
import type { CardListSection } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { ListRow } from "../ui/ListRow";
import { SearchableList } from "../ui/SearchableList";
import { UserAvatar } from "../ui/UserAvatar";
import { PersonSheet } from "./PersonSheet";

/** Everyone shares the domain, so its letters would match every person. */
function removeEmailDomain(text: string): string {
  return text.replace(/@\S*/g, "@");
}

function getSearchValues({ name, employeeNo, phone, email, teamName }: User): string[] {
  return [name, employeeNo, phone, removeEmailDomain(email), teamName];
}

/** Not a search value, because a name such as "Son" or "Per" would match every salesperson. */
function getRoleText({ roles }: User): string {
  return formatRoles(roles);
}

function createTeamSections(users: User[]): CardListSection<User>[] {
  return groupItems(users, (user) => user.teamName).map((group) => ({
    ...group,
    detail: group.items.length,
  }));
}

export function DirectoryList(): ReactElement {
  const query = useQuery(getDirectoryQueryOptions(useApiClient()));
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedUser = query.data?.items.find((user) => user.id === selectedUserId);
  return (
    <>
      <SearchableList
        query={query}
        searchLabel="Search people"
        searchPlaceholder="Name, team, role or phone"
        getSearchValues={getSearchValues}
        getKeywordText={getRoleText}
        normalizeQuery={removeEmailDomain}
        createSections={createTeamSections}
        renderRow={(user) => (
          <ListRow
            title={user.name}
            subtitle={getRoleText(user)}
            leading={<UserAvatar user={user} />}
            onPress={() => setSelectedUserId(user.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="users"
            title="No people yet"
            message="Colleagues appear here when your administrator adds them."
          />
        }
      />
      {selectedUser && <PersonSheet user={selectedUser} onClose={() => setSelectedUserId(null)} />}
    </>
  );
}
