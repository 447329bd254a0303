import type { JSX } from "hono/jsx/jsx-runtime";
import type { StaffMember } from "./queries";

const graphemeSegmenter = new Intl.Segmenter();

export function Avatar({ member }: { member: StaffMember }): JSX.Element {
  if (member.avatarFileId) {
    return <img class="avatar" src={`/admin/staff/${member.id}/avatar`} alt="" loading="lazy" />;
  }
  return (
    <span class="avatar" aria-hidden="true">
      {graphemeSegmenter.segment(member.name.toUpperCase()).containing(0)?.segment}
    </span>
  );
}
