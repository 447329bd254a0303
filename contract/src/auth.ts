import * as z from "zod";
import { countCodePoints, createNormalizedSchema, createTextSchema } from "./text";
import { profileSchema } from "./users";

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 32;
export const MAX_FAILED_LOGIN_COUNT = 5;
export const LOCKOUT_MINUTES = 15;

export const usernameSchema = createTextSchema({
  minLength: 1,
  maxLength: 100,
  requiredMessage: "Enter your username.",
}).toLowerCase();

/** Passwords are not trimmed. NFC makes composed and decomposed keyboard input hash equally. */
export function normalizePassword(password: string): string {
  return password.normalize("NFC");
}

function getNewPasswordError(password: string): string | null {
  const length = countCodePoints(password);
  if (length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    return `Use ${MIN_PASSWORD_LENGTH}–${MAX_PASSWORD_LENGTH} characters.`;
  }
  return /\p{L}/u.test(password) && /\d/.test(password)
    ? null
    : "Use at least one letter and one digit.";
}

const existingPasswordSchema = z
  .string()
  .min(1, "Enter your password.")
  .max(200, { error: "This password is too long.", abort: true })
  .overwrite(normalizePassword);

export const loginRequestSchema = z.object({
  username: usernameSchema,
  password: existingPasswordSchema,
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const loginResponseSchema = z.object({ token: z.string(), user: profileSchema });
export type LoginResponse = z.infer<typeof loginResponseSchema>;

export const changePasswordRequestSchema = z
  .object({
    current: existingPasswordSchema,
    new: createNormalizedSchema(normalizePassword, getNewPasswordError),
  })
  .refine((request) => request.new !== request.current, {
    path: ["new"],
    error: "Choose a password that differs from your current one.",
  });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const authMethodsSchema = z.object({ isCompanySignInEnabled: z.boolean() });
export type AuthMethods = z.infer<typeof authMethodsSchema>;

/** The app's route to which company sign-in returns. */
export const APP_REDIRECT_PATH = "company-sign-in";
/** The release app's return address for company sign-in. */
export const APP_REDIRECT_URI = `awning://${APP_REDIRECT_PATH}`;

const COMPANY_SIGN_IN_ERRORS = [
  "OIDC_CANCELLED",
  "OIDC_UNAVAILABLE",
  "ACCOUNT_NOT_FOUND",
  "ACCOUNT_DEACTIVATED",
] as const;
export type CompanySignInError = (typeof COMPANY_SIGN_IN_ERRORS)[number];

export const companySignInQuerySchema = z.object({
  redirectUri: z.string().max(2000),
  codeChallenge: z
    .string()
    .regex(/^[\w-]{43}$/)
    .meta({ description: "PKCE S256 challenge: the base64url SHA-256 of codeVerifier." }),
});
export type CompanySignInQuery = z.infer<typeof companySignInQuerySchema>;

/** The query parameters with which the server redirects to the app. */
export const companySignInResultSchema = z.union([
  z.object({ code: z.string() }),
  z.object({ error: z.enum(COMPANY_SIGN_IN_ERRORS) }),
]);
export type CompanySignInResult = z.infer<typeof companySignInResultSchema>;

export const companySignInExchangeRequestSchema = z.object({
  code: z.string().min(1).max(200),
  codeVerifier: z.string().min(1).max(128),
});
export type CompanySignInExchangeRequest = z.infer<typeof companySignInExchangeRequestSchema>;
