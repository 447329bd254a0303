import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { MARK_COLORS } from "../../theme/colors";

/** The drawing of assets/mark.svg, for dark backgrounds. */
export function AwningMark({ size }: { size: number | "100%" }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        fill={MARK_COLORS.stripe}
        d="M9.5 6h7.25L14 18.5a5 5 0 0 1-10 0zM24 6h7.25L34 18.5a5 5 0 0 1-10 0z"
      />
      <Path
        fill={MARK_COLORS.base}
        d="M16.75 6H24v12.5a5 5 0 0 1-10 0zM31.25 6h7.25L44 18.5a5 5 0 0 1-10 0z"
      />
      <Path
        fill="none"
        stroke={MARK_COLORS.base}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
        d="M15.75 33.75 22 40l11.25-11.25"
      />
    </Svg>
  );
}
