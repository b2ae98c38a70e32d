import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { logError } from '../services/log';
import { causeOf } from '../utils/failure';

const RECORDS = 'records';

export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery(),
  tagTypes: [RECORDS],
  endpoints: () => ({}),
});

export const reloadQueries = () => queries.util.invalidateTags([RECORDS]);

/** Makes a hook `(argument, options) => { data, error, refetch }` that loads again after every write. */
export function defineQuery(name, load) {
  async function queryFn(argument) {
    try {
      return { data: (await load(argument)) ?? null };
    } catch (error) {
      logError(`loading ${name}`, error);
      return { error: { message: causeOf(error) } };
    }
  }
  const { endpoints } = queries.injectEndpoints({
    endpoints: (build) => ({ [name]: build.query({ queryFn, providesTags: [RECORDS] }) }),
    overrideExisting: true,
  });
  return endpoints[name].useQuery;
}
