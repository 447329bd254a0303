import type { ReactElement } from "react";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";
import { ScrollScreen } from "../../../src/components/ui/ScrollScreen";
import { useNow } from "../../../src/hooks/useNow";
import { useProfile } from "../../../src/hooks/useProfile";
import { formatLongDate } from "../../../src/lib/format-date";
import { joinDetails } from "../../../src/lib/format-text";

export default function HomeScreen(): ReactElement {
  const profile = useProfile();
  const subtitle = joinDetails(profile.name, profile.teamName, formatLongDate(useNow()));
  return <ScrollScreen header={<ScreenHeader variant="tab" title="Home" subtitle={subtitle} />} />;
}
