import fc from "fast-check";

export const STORE_FIELDS = {
  name: "North Tea",
  category: "Restaurant",
  contactName: "Zhou Min",
  contactPhone: "13800000142",
  address: "18 Canal Street",
  district: "Riverside",
  licenceNo: "LIC-77",
};

export function assertProperty(property) {
  fc.assert(property, { seed: 20_260_101, numRuns: 2000 });
}

export function getFirstMessage(schema, input: unknown) {
  return schema.safeParse(input).error?.issues[0].message;
}
