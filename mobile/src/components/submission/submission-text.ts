export const OFFLINE_SUBMISSION_MESSAGE = "You need a connection to submit.";
