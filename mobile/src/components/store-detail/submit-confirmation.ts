export const UNCHANGED_CONFIRMATION = {
  title: "Submit without changes?",
  message:
    "Nothing has changed since the last application. The approver will see the same details and photos.",
  confirmLabel: "Submit anyway",
};
