import type { ReactElement } from "react";
import { DirectoryList } from "../../src/components/directory/DirectoryList";
import { Screen } from "../../src/components/ui/Screen";
import { ScreenHeader } from "../../src/components/ui/ScreenHeader";

export default function DirectoryScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Directory" />}>
      <DirectoryList />
    </Screen>
  );
}
