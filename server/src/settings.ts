import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { APP_REDIRECT_URI, getFieldErrors } from "@awning/contract";
import * as z from "zod";
import { StartupError } from "./startup-error";

export interface OidcSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
}

export interface Settings {
  databaseUrl: string;
  companyTimeZone: string;
  lockTimeoutMs: number;
  uploadDirectory: string;
  /** Lets the server start although `uploadDirectory` lacks the database's files. */
  allowsMissingFiles: boolean;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  trustedProxyCount: number;
  appRedirectUris: string[];
  oidc: OidcSettings | null;
  logLevel: string;
}

export type Environment = Record<string, string | undefined>;

export const DEFAULT_PORT = 3000;
export const DEFAULT_LOCK_TIMEOUT_MS = 1000;
const SECURE_URL_PATTERN = /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;
const OIDC_SETTING_NAMES = ["OIDC_ISSUER", "OIDC_CLIENT_ID", "OIDC_CLIENT_SECRET"] as const;

function isIanaTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    // Intl also accepts offsets and abbreviations, which PostgreSQL interprets differently.
    return timeZone === "UTC" || timeZone.includes("/");
  } catch {
    return false;
  }
}

function createIntegerSchema(minimum: number, maximum: number): z.ZodCoercedNumber {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce.number({ error }).int().min(minimum).max(maximum);
}

export const portSchema = createIntegerSchema(1, 65535);

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be set to a URL such as postgres://USER:PASSWORD@HOST:5432/DATABASE",
  }),
});

export const companyEnvironmentSchema = databaseEnvironmentSchema.extend({
  COMPANY_TIME_ZONE: z
    .string({ error: "must be set to an IANA time zone such as Asia/Shanghai" })
    .refine(isIanaTimeZone, "must be an IANA time zone such as Asia/Shanghai"),
});

const environmentSchema = companyEnvironmentSchema
  .extend({
    UPLOAD_DIRECTORY: z.string({ error: "must be set to the directory for uploaded files" }),
    ALLOW_MISSING_FILES: z.stringbool("must be true or false").default(false),
    DATABASE_LOCK_TIMEOUT_MS: createIntegerSchema(1, 10_000).default(DEFAULT_LOCK_TIMEOUT_MS),
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        error: "must be set to the server's public origin, such as https://awning.example.com",
      })
      .regex(/^https?:\/\/[^/?#]+\/?$/i, "must be an origin, without a path"),
    HOST: z.string().default("127.0.0.1"),
    PORT: portSchema.default(DEFAULT_PORT),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).optional(),
    APP_REDIRECT_URIS: z
      .string()
      .default(APP_REDIRECT_URI)
      .transform((text) => text.split(/[\s,]+/).filter(Boolean))
      .refine((uris) => uris.every((uri) => URL.canParse(uri)), "must be comma-separated URIs"),
    OIDC_ISSUER: z
      .url({ protocol: /^https?$/, error: "must be the provider's URL" })
      .regex(SECURE_URL_PATTERN, "must use https, unless its host is loopback")
      .optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    LOG_LEVEL: z
      .enum(["info", "warn", "error", "silent"], "must be info, warn, error or silent")
      .default("info"),
  })
  // The server speaks plain HTTP, so https implies a proxy, whose address every client would share.
  .refine(
    (values) => values.TRUSTED_PROXY_COUNT !== undefined || !/^https:/i.test(values.PUBLIC_URL),
    {
      path: ["TRUSTED_PROXY_COUNT"],
      error:
        "must be set when PUBLIC_URL is https, to the number of proxies that append to X-Forwarded-For (usually 1)",
    },
  )
  .superRefine((values, context) => {
    const missingNames = OIDC_SETTING_NAMES.filter((name) => values[name] === undefined);
    if (missingNames.length === OIDC_SETTING_NAMES.length) return;
    for (const name of missingNames) {
      const message = "must be set when another OIDC setting is";
      context.addIssue({ code: "custom", path: [name], message });
    }
  });

/** Returns the process environment over `.env`. Values are trimmed; empty ones count as unset. */
export function loadEnvironment(): Environment {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return Object.fromEntries(
    Object.entries(process.env)
      .map(([name, value]) => [name, value?.trim()] as const)
      .filter(([, value]) => value),
  );
}

/** Throws a `StartupError` that names each missing or invalid variable. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: Environment,
): Values {
  const { success, data, error } = schema.safeParse(environment);
  if (success) return data;
  const lines = Object.entries(getFieldErrors(error)).map(([name, text]) => `${name} ${text}.`);
  throw new StartupError([...lines, "Settings come from the environment or .env."].join("\n"));
}

export function parseSettings(environment: Environment): Settings {
  const values = parseEnvironment(environmentSchema, environment);
  const {
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: clientId,
    OIDC_CLIENT_SECRET: clientSecret,
  } = values;
  return {
    databaseUrl: values.DATABASE_URL,
    companyTimeZone: values.COMPANY_TIME_ZONE,
    lockTimeoutMs: values.DATABASE_LOCK_TIMEOUT_MS,
    uploadDirectory: resolve(values.UPLOAD_DIRECTORY),
    allowsMissingFiles: values.ALLOW_MISSING_FILES,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    host: values.HOST,
    port: values.PORT,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT ?? 0,
    appRedirectUris: values.APP_REDIRECT_URIS,
    oidc: issuer && clientId && clientSecret ? { issuer, clientId, clientSecret } : null,
    logLevel: values.LOG_LEVEL,
  };
}
