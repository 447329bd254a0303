import type { JSX } from "hono/jsx/jsx-runtime";
import { StandalonePage } from "../components/Document";
import { TextField } from "../components/Fields";

export function SignInPage({ hasAdministrator }: { hasAdministrator: boolean }): JSX.Element {
  return (
    <StandalonePage title="Sign in">
      {!hasAdministrator && (
        <p class="note">
          There is no administrator yet. Create one on the server with{" "}
          <code>npm run admin:create -- USERNAME</code>
        </p>
      )}
      <form class="stack" method="post">
        <TextField
          name="username"
          label="Administrator username"
          autocomplete="username"
          autocapitalize="none"
        />
        <TextField
          name="password"
          label="Password"
          type="password"
          autocomplete="current-password"
        />
        <button class="button primary">Sign in</button>
      </form>
      <small>For administrators only. Staff sign in to the app.</small>
    </StandalonePage>
  );
}
