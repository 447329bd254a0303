import { type RefCallback, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "./useReducedMotion";

/** Leaves the end of the previous field visible above the target. */
const SCROLL_MARGIN = 24;

export interface FieldScroll<Name extends string> {
  setScrollView: RefCallback<ScrollView>;
  /** For a view that starts at the top of the scroll view's content. */
  setContentView: RefCallback<View>;
  setFieldView: (name: Name, view: View | null) => void;
  scrollToField: (name: Name) => void;
}

export function useFieldScroll<Name extends string>(): FieldScroll<Name> {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldsRef = useRef(new Map<Name, View | null>());
  return {
    setScrollView(view) {
      scrollRef.current = view;
    },
    setContentView(view) {
      contentRef.current = view;
    },
    setFieldView(name, view) {
      fieldsRef.current.set(name, view);
    },
    scrollToField(name) {
      if (!contentRef.current) return;
      fieldsRef.current.get(name)?.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current?.scrollTo({
          y: Math.max(0, top - SCROLL_MARGIN),
          animated: !isMotionReduced,
        });
      });
    },
  };
}
