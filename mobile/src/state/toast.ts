import { create } from "zustand";

export type ToastVariant = "success" | "info" | "warning" | "error";

interface Toast {
  message: string;
  variant: ToastVariant;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if there is one. */
export function showToast(message: string, variant: ToastVariant = "success"): void {
  useToast.setState({ toast: { message, variant } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
