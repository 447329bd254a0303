import { useDecisionToast } from "../../hooks/store-list/useDecisionToast";

/** A component of its own, so that a change of pathname does not render the navigator again. */
export function DecisionToast(): null {
  useDecisionToast();
  return null;
}
