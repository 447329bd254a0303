export function getImportPath({ id }: { id: string }, action?: string): string {
  return `/admin/import/${id}${action ? `/${action}` : ""}`;
}

export function formatRowCount(count: number, adjective?: string): string {
  return [count.toLocaleString("en"), adjective, count === 1 ? "row" : "rows"]
    .filter(Boolean)
    .join(" ");
}

export function formatPersonCount(count: number): string {
  return `${count.toLocaleString("en")} ${count === 1 ? "person" : "people"}`;
}
