export const DEFAULT_ERROR_REPORT = {
  occurredAt: "2026-03-02T08:00:00.000Z",
  appVersion: "1.1.0",
  platform: "android",
  source: "draft-upload",
  isFatal: false,
  name: "TypeError",
  message: "Cannot read property 'id' of undefined",
  stack: "at uploadDraft (address at index.android.bundle:1:1834412)",
};
