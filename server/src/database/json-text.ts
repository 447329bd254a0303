declare const VALUE_TYPE: unique symbol;

/** The JSON encoding of a `Value`. A response can carry PostgreSQL's JSON without parsing it. */
export type JsonText<Value> = string & { [VALUE_TYPE]: Value };

export function encodeJson<Value>(value: Value): JsonText<Value> {
  return JSON.stringify(value) as JsonText<Value>;
}

export function parseJson<Value>(text: JsonText<Value>): Value {
  return JSON.parse(text) as Value;
}

export function buildJsonArray<Item>(items: JsonText<Item>[]): JsonText<Item[]> {
  return `[${items.join(",")}]` as JsonText<Item[]>;
}

export function buildJsonObject<Value>(properties: {
  [Key in keyof Value]: JsonText<Value[Key]>;
}): JsonText<Value> {
  const members = Object.entries<string>(properties).map(
    ([key, text]) => `${encodeJson(key)}:${text}`,
  );
  return `{${members.join(",")}}` as JsonText<Value>;
}
