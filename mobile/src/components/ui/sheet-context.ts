import { createContext, type ReactNode } from "react";

export interface SheetContent {
  title: string;
  /** Called for the close button, the backdrop, the system back action and Escape. */
  onClose: () => void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  /** True if `children` is a virtualised list, which a scroll view must not contain. */
  hasOwnScrollView?: boolean;
  children?: ReactNode;
}

export interface SheetEntry {
  id: string;
  content: SheetContent;
  /** True during the exit transition, which shows the last `content`. */
  isClosing: boolean;
}

type SheetAction =
  { type: "render"; id: string; content: SheetContent } | { type: "close" | "remove"; id: string };

export function reduceSheets(sheets: SheetEntry[], action: SheetAction): SheetEntry[] {
  const { id } = action;
  switch (action.type) {
    case "render": {
      const entry = { id, content: action.content, isClosing: false };
      return sheets.some((sheet) => sheet.id === id)
        ? sheets.map((sheet) => (sheet.id === id ? entry : sheet))
        : [...sheets, entry];
    }
    case "close":
      return sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet));
    case "remove":
      return sheets.filter((sheet) => sheet.id !== id);
  }
}

export const SheetDispatchContext = createContext<(action: SheetAction) => void>(({ id }) => {
  throw new Error(`BottomSheet with id ${id} is rendered outside a SheetHost`);
});
