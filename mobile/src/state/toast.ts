import { create } from "zustand";

export type ToastVariant = "success" | "info" | "warning" | "error";

interface Toast {
  message: string;
  variant: ToastVariant;
  onPress?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if there is one. With `onPress`, the toast is a button. */
export function showToast(
  message: string,
  variant: ToastVariant = "success",
  onPress?: () => void,
): void {
  useToast.setState({ toast: { message, variant, onPress } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function hidePressableToast(): void {
  if (useToast.getState().toast?.onPress) hideToast();
}
