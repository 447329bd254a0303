import type { JSX } from "hono/jsx/jsx-runtime";
import type { NumberedPage } from "../paging";
import { useAdminContext } from "./useAdminContext";

export function Pager({ page }: { page: NumberedPage<unknown> }): JSX.Element | null {
  const query = useAdminContext().req.query();
  const { pageNumber, hasNextPage } = page;
  if (pageNumber === 1 && !hasNextPage) return null;
  const buildLink = (targetNumber: number): string =>
    `?${new URLSearchParams({ ...query, page: String(targetNumber) }).toString()}`;
  return (
    <nav class="row pager" aria-label="Pages">
      {pageNumber > 1 && (
        <a class="button" rel="prev" href={buildLink(pageNumber - 1)}>
          Previous
        </a>
      )}
      <span class="secondary">Page {pageNumber}</span>
      {hasNextPage && (
        <a class="button" rel="next" href={buildLink(pageNumber + 1)}>
          Next
        </a>
      )}
    </nav>
  );
}
