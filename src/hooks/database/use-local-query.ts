import {
  type InfiniteData,
  keepPreviousData,
  type NotifyOnChangeProps,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { getTableName, type Table } from "drizzle-orm";

import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";

import { useDatabase } from "./database-provider";

const PAGE_SIZE = 30;

/**
 * By default react-query re-renders only for the properties that have been read so far. A sheet
 * renders its content late, so a query could finish unnoticed before its `data` is first read.
 */
const OBSERVED_PROPERTIES: NotifyOnChangeProps = [
  "data",
  "status",
  "isPlaceholderData",
  "hasNextPage",
  "isFetchingNextPage",
];

interface LocalQueryOptions {
  queryKey: QueryKey;
  /** Every table that `queryFn` reads. The query refetches after a commit to one of them. */
  tables: readonly Table[];
  enabled?: boolean;
  /** Shows the previous key's result while a new key loads, as a search or filter should. */
  keepsPreviousData?: boolean;
}

function buildQueryOptions({ queryKey, tables, enabled, keepsPreviousData }: LocalQueryOptions) {
  return {
    queryKey,
    enabled,
    staleTime: Infinity,
    notifyOnChangeProps: OBSERVED_PROPERTIES,
    meta: { tableNames: tables.map((table) => getTableName(table)) },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

/** Reads the local database. `queryFn` returns `null`, never `undefined`, for a missing row. */
export function useLocalQuery<T>({
  queryFn,
  ...options
}: LocalQueryOptions & { queryFn: (reader: Reader) => Promise<T> }): UseQueryResult<T> {
  const { reader } = useDatabase();
  return useQuery<T>({ ...buildQueryOptions(options), queryFn: () => queryFn(reader) });
}

function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
  return pages.flat();
}

/** Reads a list one page at a time. `data` holds all the rows loaded so far. */
export function useLocalPagedQuery<Row>({
  queryFn,
  ...options
}: LocalQueryOptions & {
  queryFn: (reader: Reader, page: Page) => Promise<Row[]>;
}): UseInfiniteQueryResult<Row[]> {
  const { reader } = useDatabase();
  return useInfiniteQuery({
    ...buildQueryOptions({ keepsPreviousData: true, ...options }),
    queryFn: ({ pageParam }) => queryFn(reader, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < PAGE_SIZE ? undefined : lastOffset + PAGE_SIZE,
    select: flattenPages<Row>,
  });
}
