import { create } from "zustand";

/** A company sign-in return link that the system delivered and Sign-in has not handled yet. */
export const useReturnLink = create<string | null>(() => null);
