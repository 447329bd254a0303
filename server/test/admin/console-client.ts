import { beforeEach, expect } from "vitest";
import { setUpTestServer } from "../support/shared-server";

function encodeForm(fields: Record<string, unknown>) {
  const hasFile = Object.values(fields).some((value) => value instanceof File);
  const form = hasFile ? new FormData() : new URLSearchParams();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) form.append(name, value);
  }
  return form;
}

const CHARACTER_BY_ENTITY = { "&amp;": "&", "&lt;": "<", "&gt;": ">", "&quot;": '"', "&#39;": "'" };
const CONTROL_PATTERNS = [
  /<input(?![^>]*type="(?:checkbox|file)")(?=[^>]* name="(\w+)")[^>]* value="([^"]*)"/g,
  /<textarea[^>]* name="(\w+)"[^>]*>([^<]*)/g,
  /<select[^>]* name="(\w+)"(?:(?:(?!<\/select).)*?value="([^"]*)" selected)?/g,
];

/** Returns the values that a browser would submit for the first form of the page's content. */
export function readForm({ html }) {
  const [form] = /<form class="card stack".*?<\/form>/s.exec(html);
  const values = {};
  for (const [, name, text = ""] of CONTROL_PATTERNS.flatMap((pattern) => [
    ...form.matchAll(pattern),
  ])) {
    values[name] = text.replace(/&[#\w]+;/g, (entity) => CHARACTER_BY_ENTITY[entity]);
  }
  for (const [, name, value] of form.matchAll(/name="(\w+)" value="(\w+)" checked/g)) {
    (values[name] ??= []).push(value);
  }
  return values;
}

/** Returns a client that keeps cookies and follows redirects, as a browser at `origin` does. */
export function createConsoleClient(baseUrl: string, origin = baseUrl) {
  const cookies = new Map<string, string>();

  async function sendRequest(path: string, { headers = {}, ...options } = {}) {
    const response = await fetch(baseUrl + path, {
      ...options,
      redirect: "manual",
      headers: {
        origin,
        connection: "close",
        cookie: [...cookies.values()].join("; "),
        ...headers,
      },
    });
    for (const header of response.headers.getSetCookie()) {
      const [name] = header.split("=");
      if (header.includes("Max-Age=0")) cookies.delete(name);
      else cookies.set(name, header.split(";")[0]);
    }
    return response;
  }

  async function openPage(path: string, options?) {
    const response = await sendRequest(path, options);
    const html = await response.text();
    const location = response.headers.get("location");
    return location ? openPage(location) : { path, status: response.status, html };
  }

  const submitForm = (path: string, fields = {}) =>
    openPage(path, { method: "POST", body: encodeForm(fields) });

  return {
    cookies,
    sendRequest,
    openPage,
    submitForm,
    /** Opens the form at `path` and submits it with `fields` changed. */
    editForm: async (path: string, fields = {}) =>
      submitForm(path, { ...readForm(await openPage(path)), ...fields }),
    signIn: ({ username, password }) => submitForm("/admin/sign-in", { username, password }),
  };
}

/** Like `setUpTestServer`, with `admin`: a console client that is signed in for each test. */
export function setUpConsole(options?) {
  const fixtures = setUpTestServer(options);
  const admin = {} as ReturnType<typeof createConsoleClient>;
  beforeEach(async () => {
    Object.assign(admin, createConsoleClient(fixtures.server.url));
    await admin.signIn(await fixtures.server.createAdministrator());
  });
  return { ...fixtures, admin };
}

let staffFormCount = 0;

export function buildStaffForm(fields: object) {
  const number = ++staffFormCount;
  return {
    name: "Noor Haddad",
    username: `member${number}`,
    employeeNo: `N${number}`,
    phone: "13900000001",
    email: `member${number}@example.com`,
    authSubject: "",
    roles: ["sales"],
    ...fields,
  };
}

export function getGeneratedPassword({ html }) {
  return /id="generated-password">(\w+)</.exec(html)?.[1];
}

export function getPageText({ html }) {
  return html.replace(/(<[^>]*>|\s)+/g, " ");
}

export function getRecordId({ path }) {
  return path.split("/").at(-1);
}

export function getRowTitles({ html }) {
  return [...html.matchAll(/class="row-link"[^>]*>([^<]*)/g)].map(([, title]) => title);
}

export function expectFieldErrors({ status, html }, expectedErrors: object, expectedStatus = 400) {
  const matches = html.matchAll(/id="(\w+)-description" class="field-error">([^<]*)/g);
  const errors = [...matches].map(([, name, text]) => [name, text.replaceAll("&#39;", "'")]);
  expect([status, Object.fromEntries(errors)]).toEqual([expectedStatus, expectedErrors]);
}
