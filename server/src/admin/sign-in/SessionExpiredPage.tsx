import type { JSX } from "hono/jsx/jsx-runtime";
import { StandalonePage } from "../components/Document";

/** The response to a form posted without a session. A reload resends the form, files included. */
export function SessionExpiredPage({ signInPath }: { signInPath: string }): JSX.Element {
  return (
    <StandalonePage title="You were signed out">
      <p>Nothing was saved yet. Keep this tab open, so that what you entered isn't lost.</p>
      <a class="button primary" href={signInPath} target="_blank">
        Sign in again in a new tab
      </a>
      <p>Then reload this page, and let the browser send the form again.</p>
    </StandalonePage>
  );
}
