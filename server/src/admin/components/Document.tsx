import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";

const STYLESHEET_NAMES = ["theme", "layout", "tables", "content", "forms", "import"];
const ICON_PATH = "/admin/assets/icon.svg";

type DocumentProps = PropsWithChildren<{ title: string }>;

export function Brand(): JSX.Element {
  return (
    <div class="brand">
      <img src={ICON_PATH} alt="" width={44} height={44} />
      <span>
        Awning <small>Admin console</small>
      </span>
    </div>
  );
}

export function Document({ title, children }: DocumentProps): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Awning`}</title>
        <link rel="icon" href={ICON_PATH} />
        {STYLESHEET_NAMES.map((name) => (
          <link rel="stylesheet" href={`/admin/assets/${name}.css`} />
        ))}
        <script type="module" src="/admin/assets/forms.js" />
      </head>
      <body>{children}</body>
    </html>
  );
}

/** A page without navigation, for a visitor who may not be signed in. */
export function StandalonePage({ title, children }: DocumentProps): JSX.Element {
  return (
    <Document title={title}>
      <main class="standalone">
        <div class="card stack">
          <Brand />
          <h1>{title}</h1>
          {children}
        </div>
      </main>
    </Document>
  );
}
