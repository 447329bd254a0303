/** Keys have no namespace prefix, and values are not unescaped. */
export type Attributes = Partial<Record<string, string>>;

const ATTRIBUTE_PATTERN = /\b(\w+)="([^"]*)"/g;

export function parseAttributes(tag: string): Attributes {
  const attributes: Attributes = {};
  for (const [, name = "", value] of tag.matchAll(ATTRIBUTE_PATTERN)) attributes[name] = value;
  return attributes;
}

/** Returns the attributes of each element that has `tagName`, in any namespace. */
export function listElements(xml: string, tagName: string): Attributes[] {
  const tags = xml.match(new RegExp(`<(?:\\w+:)?${tagName}\\b[^<>]*>`, "g")) ?? [];
  return tags.map(parseAttributes);
}
