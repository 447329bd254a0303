export const OFFLINE_SUBMISSION_MESSAGE = "You need a connection to submit.";
export const OFFLINE_ARCHIVE_MESSAGE = "You need a connection to stop pursuing.";
export const OFFLINE_BATCH_SUBMISSION_MESSAGE = "You need a connection to submit stores.";
