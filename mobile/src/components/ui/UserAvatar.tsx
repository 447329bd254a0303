import type { User } from "@awning/contract";
import type { ComponentProps, ReactElement } from "react";
import { Avatar } from "./Avatar";

interface UserAvatarProps extends Pick<ComponentProps<typeof Avatar>, "size"> {
  user: User;
}

export function UserAvatar({ user, size }: UserAvatarProps): ReactElement {
  const { id, name, avatarUrl, avatarVersion } = user;
  // The image cache is keyed by URL and never revalidates. The server ignores `version`.
  const imagePath = avatarUrl && avatarVersion && `${avatarUrl}?version=${avatarVersion}`;
  return <Avatar id={id} name={name} imagePath={imagePath} size={size} />;
}
