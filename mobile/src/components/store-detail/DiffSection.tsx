import type { SnapshotDiff } from "@awning/contract";
import type { ReactElement } from "react";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import type { SectionHeadingProps } from "../ui/SectionHeading";
import { SnapshotDiffView } from "./SnapshotDiffView";

export function DiffSection({
  diff,
  ...headingProps
}: SectionHeadingProps & { diff: SnapshotDiff }): ReactElement {
  return (
    <Section {...headingProps}>
      <Card>
        <SnapshotDiffView diff={diff} />
      </Card>
    </Section>
  );
}
