import type { SnapshotDiff } from "@awning/contract";
import type { ReactElement } from "react";
import { CardSection } from "../ui/CardSection";
import type { SectionHeadingProps } from "../ui/SectionHeading";
import { SnapshotDiffView } from "./SnapshotDiffView";

export function DiffSection({
  diff,
  ...headingProps
}: SectionHeadingProps & { diff: SnapshotDiff }): ReactElement {
  return (
    <CardSection {...headingProps}>
      <SnapshotDiffView diff={diff} />
    </CardSection>
  );
}
