import { transferRequestSchema, type StoreSummary, type TransferRequest } from "@awning/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import * as z from "zod";
import { hasErrorCode } from "../../api/api-error";
import { useTransferStores } from "./useTransferStores";

const transferFormSchema = transferRequestSchema
  .pick({ reason: true })
  .extend({ toUserId: z.string().min(1, "Choose the new owner.") });
type TransferFormValues = z.infer<typeof transferFormSchema>;

interface TransferForm {
  control: Control<z.input<typeof transferFormSchema>, unknown, TransferFormValues>;
  targetId: string;
  /** The number of stores that will move: those that the target does not own yet. */
  transferCount: number;
  error: Error | null;
  isPending: boolean;
  submitForm: () => Promise<void>;
}

interface TransferListeners {
  onTransferred: (request: TransferRequest) => void;
  onFailed: (error: unknown) => void;
}

export function useTransferForm(
  stores: StoreSummary[],
  { onTransferred, onFailed }: TransferListeners,
): TransferForm {
  const { mutateAsync, error, isPending } = useTransferStores(stores, onTransferred);
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(transferFormSchema),
    defaultValues: { toUserId: "", reason: "" },
  });
  /** Owner changes that the server reported after `stores` were selected. */
  const [ownerIdByStoreId, setOwnerIdByStoreId] = useState<Record<string, string>>({});
  const targetId = useWatch({ control, name: "toUserId" });
  const storeIds = stores
    .filter(({ id, ownerId }) => (ownerIdByStoreId[id] ?? ownerId) !== targetId)
    .map(({ id }) => id);

  async function sendTransfer(values: TransferFormValues): Promise<void> {
    await mutateAsync({ ...values, storeIds }).catch((cause: unknown) => {
      onFailed(cause);
      if (hasErrorCode(cause, "INVALID_TRANSFER_TARGET")) resetField("toUserId");
      if (hasErrorCode(cause, "ALREADY_OWNER")) {
        const entries = (cause.details.storeIds ?? []).map((id) => [id, values.toUserId] as const);
        setOwnerIdByStoreId({ ...ownerIdByStoreId, ...Object.fromEntries(entries) });
      }
    });
  }

  return {
    control,
    targetId,
    transferCount: storeIds.length,
    error,
    isPending,
    submitForm: () => handleSubmit(sendTransfer)(),
  };
}
