import type { Page } from "@awning/contract";
import type {
  DataTag,
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from "@tanstack/react-query";
import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";
import * as z from "zod";
import type { ApiClient, ApiRequest } from "./client";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Makes the query persistent. Restored data is discarded unless it matches. */
      persistedSchema?: z.ZodType;
    };
  }
}

interface QueryDefinition<Data> extends Pick<ApiRequest<Data>, "path" | "params" | "schema"> {
  queryKey: QueryKey;
}

export type ApiQueryOptions<Data> = UseQueryOptions<Data> & {
  queryKey: DataTag<QueryKey, Data, Error>;
};

export type PagedData<Item> = InfiniteData<Page<Item>>;

export type PagedQueryOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  PagedData<Item>,
  QueryKey,
  string | null
>;

/** Returns the options of a persisted GET query. */
export function createQueryOptions<Data>(
  apiClient: ApiClient,
  { queryKey, ...request }: QueryDefinition<Data>,
): ApiQueryOptions<Data> {
  return queryOptions({
    queryKey,
    queryFn: ({ signal }) => apiClient.sendRequest({ ...request, signal }),
    meta: { persistedSchema: request.schema },
  });
}

/** Returns the options of a persisted infinite query over a `{ items, nextCursor }` route. */
export function createPagedQueryOptions<Item>(
  apiClient: ApiClient,
  { queryKey, path, params, schema }: QueryDefinition<Page<Item>>,
): PagedQueryOptions<Item> {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      apiClient.sendRequest({ path, params: { ...params, cursor: pageParam }, schema, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: {
      persistedSchema: z.object({
        pages: z.array(schema),
        pageParams: z.array(z.string().nullable()),
      }),
    },
  });
}
