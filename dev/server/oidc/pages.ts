import { html, raw } from "hono/html";
import { PAGE_STYLES } from "./styles";

type Html = ReturnType<typeof html>;

interface ListedUser {
  name: string;
  email: string;
  active: boolean;
}

function renderPage(content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Development sign-in provider</title>
        ${raw(`<style>${PAGE_STYLES}</style>`)}
      </head>
      <body>
        <main>${content}</main>
      </body>
    </html>`;
}

function renderUserButton({ name, email, active }: ListedUser): Html {
  return html`<button class="row" name="email" value="${email}">
    <span>${name} <small>${email}${active ? "" : " · deactivated in Awning"}</small></span>
  </button>`;
}

export function renderLoginPage(users: ListedUser[]): Html {
  return renderPage(
    html`<header>
        <h1>Choose an account</h1>
        <form method="post"><button class="tonal">Cancel</button></form>
      </header>
      <p>This development provider replaces your company's sign-in page. It needs no password.</p>
      <form method="post" class="accounts">${users.map(renderUserButton)}</form>
      <form method="post" class="fields">
        <label for="email">Another e-mail address</label>
        <div class="row">
          <input id="email" name="email" type="email" value="unknown@example.com" required />
          <button class="primary">Continue</button>
        </div>
        <label class="row"
          ><input type="checkbox" name="isUnverified" />Report it as unverified</label
        >
      </form>`,
  );
}

export function renderErrorPage(description: string): Html {
  return renderPage(
    html`<h1>This sign-in can't continue</h1>
      <p>Close this window and start again in Awning.</p>
      <small>${description}</small>`,
  );
}
