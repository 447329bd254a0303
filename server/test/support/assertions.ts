import { errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from "@awning/contract";
import { expect, vi } from "vitest";

export function expectError({ status, body }, code: ErrorCode, details?: object) {
  expect({ status, body }).toMatchObject({
    status: HTTP_STATUS_BY_ERROR_CODE[code],
    body: { code, ...(details && { details }) },
  });
  errorResponseSchema.parse(body);
}

export function expectInvalidFields(response, ...fieldNames: string[]) {
  expectError(response, "VALIDATION_FAILED");
  expectSameMembers(Object.keys(response.body.details.fields), fieldNames);
}

/** Compares two arrays of primitives, ignoring their order. */
export function expectSameMembers(actual: unknown[], expected: unknown[]) {
  expect(actual.toSorted()).toEqual(expected.toSorted());
}

/** Repeats `assertion` until it passes. */
export function waitForAssertion(assertion: () => unknown) {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 10 });
}
