/* global document */

const REPEAT_SUBMIT_DELAY_MS = 3000;

// The server refuses an oversized body unread, so it could not return the form's other fields.
for (const input of document.querySelectorAll("input[data-max-bytes]")) {
  input.addEventListener("change", () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeError : "");
    input.reportValidity();
  });
}

// A double click would repeat the action and discard the first response.
for (const form of document.querySelectorAll("form[method=post]")) {
  const submitTimeByAction = new Map();
  form.addEventListener("submit", (event) => {
    const action = event.submitter?.value ?? "";
    const submitTimeMs = submitTimeByAction.get(action) ?? -Infinity;
    if (event.timeStamp - submitTimeMs < REPEAT_SUBMIT_DELAY_MS) event.preventDefault();
    else submitTimeByAction.set(action, event.timeStamp);
  });
}
