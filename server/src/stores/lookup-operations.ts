import type { LookupKind } from "../database/schema/stores";
import { runSystemTransaction } from "../database/transaction";
import { createNotFoundError, createValidationError } from "../api-error";
import type { Services } from "../services";

export function addLookupValue(services: Services, kind: LookupKind, name: string): Promise<void> {
  return runSystemTransaction(services, async ({ transaction, publishMessage }) => {
    await transaction
      .insertInto("lookup_values")
      .values({ kind, name })
      .onConflict((conflict) => conflict.doNothing())
      .returning("name")
      .executeTakeFirstOrThrow(() =>
        createValidationError({ name: `This ${kind} is already in the list.` }),
      );
    publishMessage({ kind: "syncRequired" });
  });
}

export function setLookupValueRetired(
  services: Services,
  kind: LookupKind,
  name: string,
  isRetired: boolean,
): Promise<void> {
  return runSystemTransaction(services, async ({ transaction, publishMessage }) => {
    await transaction
      .updateTable("lookup_values")
      .set({ is_retired: isRetired })
      .where((builder) => builder.and({ kind, name }))
      .returning("name")
      .executeTakeFirstOrThrow(() => createNotFoundError(`${kind} ${name}`));
    publishMessage({ kind: "syncRequired" });
  });
}
