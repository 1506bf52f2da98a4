import type { ApiClient, ApiRequest } from './http-client';

export interface Page<Row> {
  results: Row[];
  next: string | null;
}

/**
 * The request for the page at `pageUrl`, or `firstRequest` when it is null. Only the query string
 * of `pageUrl` is used, so the access token never goes to a host or scheme that a response names.
 */
export function buildPageRequest<Result>(
  firstRequest: ApiRequest<Result>,
  pageUrl: string | null,
): ApiRequest<Result> {
  if (pageUrl === null) {
    return firstRequest;
  }
  const queryString = pageUrl.slice(pageUrl.indexOf('?'));
  return { ...firstRequest, path: firstRequest.path + queryString, params: undefined };
}

export async function fetchAllPages<Row>(
  api: ApiClient,
  firstRequest: ApiRequest<Page<Row>>,
): Promise<Row[]> {
  let page = await api.sendRequest(firstRequest);
  let rows = page.results;
  while (page.next !== null) {
    page = await api.sendRequest(buildPageRequest(firstRequest, page.next));
    rows = rows.concat(page.results);
  }
  return rows;
}
