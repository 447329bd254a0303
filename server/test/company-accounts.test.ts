import { beforeEach, describe, expect, it } from "vitest";
import { createLocalOidcSettings, mountLocalProvider } from "../../dev/server/oidc/mount-provider";
import { getPrompt } from "../src/auth/company/oidc-client";
import { createServer } from "../src/server";
import { buildStaffForm, expectFieldErrors, readForm, setUpConsole } from "./admin/console-client";
import { createApiClient } from "./support/api-client";
import { expectError } from "./support/assertions";
import { startSignIn } from "./support/company-sign-in";
import { connectSocket, waitForDisconnection } from "./support/sockets";

/** The e-mail claims of each provider's ID token and userinfo response, for the scope `openid email`. */
const CLAIM_BUILDERS = {
  "Entra ID": (email, isVerified) => ({
    id_token: { email, xms_edov: isVerified },
    userinfo: { email },
  }),
  Google: (email, isVerified) => ({
    id_token: { email, email_verified: isVerified },
    userinfo: { email, email_verified: isVerified },
  }),
  Okta: (email, isVerified) => ({
    id_token: { email },
    userinfo: { email, email_verified: isVerified },
  }),
  Keycloak: (email, isVerified) => CLAIM_BUILDERS.Google(email, isVerified),
};

let buildClaims;
beforeEach(() => void (buildClaims = CLAIM_BUILDERS.Keycloak));

const { server, admin, approver, salesperson } = setUpConsole({
  async createInstance(settings) {
    const oidc = createLocalOidcSettings(settings);
    const instance = await createServer({ ...settings, oidc });
    mountLocalProvider(instance, oidc, (email, isVerified) => buildClaims(email, isVerified));
    return instance;
  },
});

async function requestCode(email: string, fields = {}) {
  const { codeVerifier, submitLogin, openCallback } = await startSignIn(server.url);
  const appUrl = await openCallback(await submitLogin({ email, ...fields }));
  return { ...Object.fromEntries(appUrl.searchParams), codeVerifier };
}

async function signIn(email: string) {
  return (await server.api.post("/auth/company/exchange", await requestCode(email))).body;
}

function editUser({ id }, fields) {
  return admin.editForm(`/admin/staff/${id}`, fields);
}

describe("providers", () => {
  it.each(Object.keys(CLAIM_BUILDERS))(
    "links only an address that %s has verified",
    async (name) => {
      buildClaims = CLAIM_BUILDERS[name];
      expect((await requestCode(approver.email, { isUnverified: "on" })).error).toBe(
        "ACCOUNT_NOT_FOUND",
      );
      expect((await signIn(approver.email)).user.id).toBe(approver.id);
    },
  );

  it("does not link an Entra ID address without the optional claim xms_edov", async () => {
    buildClaims = (email) => ({ id_token: { email }, userinfo: { email } });
    expect((await requestCode(approver.email)).error).toBe("ACCOUNT_NOT_FOUND");
  });

  it("sends each provider one prompt that it documents", async () => {
    expect((await startSignIn(server.url)).location.searchParams.get("prompt")).toBe("login");
    expect(getPrompt("https://accounts.google.com")).toBe("select_account");
    expect(getPrompt("https://login.microsoftonline.com/tenant/v2.0")).toBe("login");
  });
});

describe("a change in the console", () => {
  it("removes the subject, sessions and codes that a wrong e-mail address gave", async () => {
    const { token } = await signIn(approver.email);
    const connection = await connectSocket(server.url, token);
    const unusedCode = await requestCode(approver.email);

    const page = await editUser(approver, { email: "corrected@example.com" });

    expect(readForm(page).authSubject).toBe("");
    await waitForDisconnection(connection);
    expectError(await createApiClient(server.url, token).get("/me"), "SESSION_EXPIRED");
    expectError(await server.api.post("/auth/company/exchange", unusedCode), "INVALID_CREDENTIALS");
    expect((await requestCode(approver.email)).error).toBe("ACCOUNT_NOT_FOUND");
    expect((await signIn("corrected@example.com")).user.id).toBe(approver.id);
  });

  it("revokes sessions for a cleared subject, but not for a phone or the address's case", async () => {
    const api = createApiClient(server.url, (await signIn(approver.email)).token);
    await editUser(approver, { phone: "13911112222", email: approver.email.toUpperCase() });
    expect((await api.get("/me")).status).toBe(200);
    await editUser(approver, { authSubject: "" });
    expectError(await api.get("/me"), "SESSION_EXPIRED");
  });

  it("keeps a subject that an administrator entered", async () => {
    await editUser(approver, { authSubject: "entered" });
    const page = await editUser(approver, { email: "renamed@example.com" });
    expect(readForm(page).authSubject).toBe("entered");
  });
});

describe("an e-mail address", () => {
  const expectedErrors = { email: "Someone else has this e-mail address." };

  it("belongs to one active user, in any letter case", async () => {
    const email = approver.email.toUpperCase();
    const newUserForm = buildStaffForm({ teamId: approver.teamId, email });
    expectFieldErrors(await admin.submitForm("/admin/staff/new", newUserForm), expectedErrors);
    expectFieldErrors(await editUser(salesperson, { email }), expectedErrors);
  });

  it("of a deactivated user can be reused, which blocks their reactivation", async () => {
    await admin.editForm(`/admin/staff/${approver.id}/deactivate`);
    await editUser(salesperson, { email: approver.email });
    expect((await signIn(approver.email)).user.id).toBe(salesperson.id);
    expect(await admin.editForm(`/admin/staff/${approver.id}/reactivate`)).toMatchObject({
      status: 400,
      html: expect.stringContaining(expectedErrors.email),
    });
  });

  it("that two users already share blocks no other change", async () => {
    const user = await server.createUser({ email: approver.email });
    expect((await editUser(user, { phone: "13911112222" })).status).toBe(200);
  });
});

it("asks for no new password after a company sign-in", async () => {
  const { email } = await server.createUser({ is_password_temporary: true });
  expect((await signIn(email)).user.isPasswordTemporary).toBe(false);
});
