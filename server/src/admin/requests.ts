import {
  getFieldErrors,
  HTTP_STATUS_BY_ERROR_CODE,
  idSchema,
  type ErrorCode,
} from "@awning/contract";
import type { MiddlewareHandler } from "hono";
import * as z from "zod";
import { ApiError, createNotFoundError, createValidationError } from "../api-error";
import { MAX_FORM_TEXT_BYTES, parseFormValues } from "../http/form-values";
import { limitBodySize, MULTIPART_OVERHEAD_BYTES } from "../http/middleware";
import { isMultipartRequest } from "../http/multipart";
import type { AdminContext } from "./environment";

/** The content of a file field. A browser sends a field with no chosen file without a name. */
export const optionalFileSchema = z
  .unknown()
  .optional()
  .transform(async (file) =>
    file instanceof File && file.name ? new Uint8Array(await file.arrayBuffer()) : null,
  );

interface FormOptions<Input> {
  schema: z.ZodType<Input>;
  /** Field errors for the codes, other than VALIDATION_FAILED, that `submitInput` may throw. */
  errorsByCode?: FormErrorsByCode;
  renderForm: (context: AdminContext) => Promise<Response>;
  submitInput: (input: Input) => Promise<Response>;
}

export type FormErrorsByCode = Partial<Record<ErrorCode, Record<string, string>>>;

export function limitFormSize(maxFileBytes = 0): MiddlewareHandler {
  const maxBytes = maxFileBytes + MULTIPART_OVERHEAD_BYTES;
  const limitMultipartForm = limitBodySize(maxBytes);
  const limitTextForm = limitBodySize(Math.min(maxBytes, MAX_FORM_TEXT_BYTES));
  return (context, next) =>
    (isMultipartRequest(context.req.raw) ? limitMultipartForm : limitTextForm)(context, next);
}

export async function parseInput<Input>(schema: z.ZodType<Input>, values: unknown): Promise<Input> {
  const result = await schema.safeParseAsync(values);
  if (!result.success) throw createValidationError(getFieldErrors(result.error));
  return result.data;
}

export function getIdParameter(context: AdminContext): string {
  const { data: id } = idSchema.safeParse(context.req.param("id"));
  if (!id) throw createNotFoundError(`Page ${context.req.path}`);
  return id;
}

/** Consumes the body, so call it once per request. */
export function readFormValues(context: AdminContext): Promise<Record<string, unknown>> {
  return parseFormValues(context.req.raw);
}

/** Submits a valid form. Otherwise it renders the form again, with the input and its errors. */
export async function handleForm<Input>(
  context: AdminContext,
  { schema, errorsByCode, renderForm, submitInput }: FormOptions<Input>,
): Promise<Response> {
  const values = await readFormValues(context);
  try {
    return await submitInput(await parseInput(schema, values));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const errors = error.details?.fields ?? errorsByCode?.[error.code];
    if (!errors) throw error;
    context.set("rejectedForm", { values, errors });
    context.status(HTTP_STATUS_BY_ERROR_CODE[error.code]);
    return renderForm(context);
  }
}
