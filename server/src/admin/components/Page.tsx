import type { Child, PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { Notice } from "../environment";
import { Brand, Document } from "./Document";
import { useAdminContext } from "./useAdminContext";

const SECTION_PATHS = {
  Overview: "/admin",
  Staff: "/admin/staff",
  Teams: "/admin/teams",
  Stores: "/admin/stores",
  Categories: "/admin/categories",
  Districts: "/admin/districts",
  Articles: "/admin/articles",
  Import: "/admin/import",
  Export: "/admin/export",
  Audit: "/admin/audit",
};

export type SectionName = keyof typeof SECTION_PATHS;

type PageProps = PropsWithChildren<{
  title: string;
  subtitle?: Child;
  /** Adds a link back to this section. */
  parent?: SectionName;
  actions?: Child;
}>;

export function getSectionPath(name: SectionName): string {
  return SECTION_PATHS[name];
}

function Sidebar(): JSX.Element {
  const context = useAdminContext();
  const currentPath = context.req.path.split("/", 3).join("/");
  return (
    <header class="sidebar">
      <Brand />
      <nav aria-label="Sections">
        {Object.entries(SECTION_PATHS).map(([name, path]) => (
          <a href={path} aria-current={path === currentPath ? "page" : undefined}>
            {name}
          </a>
        ))}
      </nav>
      <form class="account" method="post" action="/admin/sign-out">
        <small>Signed in as {context.get("administrator").username}</small>
        <button>Sign out</button>
      </form>
    </header>
  );
}

function NoticeBanner({ message, credentials }: Notice): JSX.Element {
  return (
    <div class="notice" role="status">
      <strong>{message}</strong>
      {credentials && (
        <>
          <dl class="credentials">
            <div>
              <dt>Username</dt>
              <dd>{credentials.username}</dd>
            </div>
            <div>
              <dt>Password</dt>
              <dd id="generated-password">{credentials.password}</dd>
            </div>
          </dl>
          <p>
            Copy the password now and give it to them. It won't be shown again. The app asks them to
            choose their own.
          </p>
        </>
      )}
    </div>
  );
}

export function Page({ title, subtitle, parent, actions, children }: PageProps): JSX.Element {
  const notice = useAdminContext().get("notice");
  return (
    <Document title={title}>
      <a class="skip-link" href="#content">
        Skip to content
      </a>
      <Sidebar />
      <main id="content">
        {parent && (
          <a class="back-link" href={getSectionPath(parent)} aria-label={`Back to ${parent}`}>
            ‹ {parent}
          </a>
        )}
        <div class="page-header">
          <div>
            <h1>{title}</h1>
            {subtitle && <p class="secondary">{subtitle}</p>}
          </div>
          {actions && <div class="actions">{actions}</div>}
        </div>
        {notice && <NoticeBanner {...notice} />}
        {children}
      </main>
    </Document>
  );
}
