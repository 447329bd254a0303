import type { JSX } from "hono/jsx/jsx-runtime";
import { useAdminContext } from "./useAdminContext";

/** Shows an ISO 8601 time in the company's time zone. */
export function Timestamp({ value }: { value: string }): JSX.Element {
  const timeZone = useAdminContext().get("services").settings.companyTimeZone;
  const options = { dateStyle: "medium", timeStyle: "short", timeZone } as const;
  return <time datetime={value}>{new Date(value).toLocaleString("en-GB", options)}</time>;
}
