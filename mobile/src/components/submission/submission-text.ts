export const ARCHIVE_PROMPT = {
  text: "Not going ahead?",
  disabledReason: "You need a connection to stop pursuing.",
};

export const BATCH_SUBMISSION_PROMPT = {
  text: "Ready for approval?",
  disabledReason: "You need a connection to submit stores.",
};
