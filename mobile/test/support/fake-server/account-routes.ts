import {
  changePasswordRequestSchema,
  errorReportRequestSchema,
  loginRequestSchema,
  profileSchema,
} from "@awning/contract";
import { HttpError } from "./http";

export function addAccountRoutes(server) {
  server.addRoute("GET /health", () => ({ status: "ok" }), { isPublic: true });
  server.addRoute("GET /auth/methods", () => ({ isCompanySignInEnabled: false }), {
    isPublic: true,
  });
  server.addRoute(
    "POST /auth/login",
    ({ body }) => {
      const { username, password } = loginRequestSchema.parse(body);
      const user = [...server.users.values()].find((candidate) => candidate.username === username);
      if (user?.password !== password) throw new HttpError("INVALID_CREDENTIALS");
      if (!user.active) throw new HttpError("ACCOUNT_DEACTIVATED");
      return { token: server.createSession(user), user: profileSchema.parse(user) };
    },
    { isPublic: true },
  );
  server.addRoute("POST /auth/password", ({ user, body }) => {
    const request = changePasswordRequestSchema.parse(body);
    if (request.current !== user.password) throw new HttpError("INVALID_CREDENTIALS");
    Object.assign(user, { password: request.new, isPasswordTemporary: false });
  });
  server.addRoute("POST /auth/logout", ({ token }) => {
    server.userIdByToken.delete(token);
  });
  server.addRoute(
    "POST /error-reports",
    ({ body }) => void server.errorReports.push(...errorReportRequestSchema.parse(body).reports),
    { isPublic: true },
  );
  server.addRoute("GET /me", ({ user }) => profileSchema.parse(user));
  server.addRoute("GET /config", () => server.config);
}
