import type { VNode } from 'preact';

import type { AppContext } from '../features/app-context';
import type { ApiError } from '../lib/api-error';
import type { RateLimitName } from '../middleware/rate-limit';
import type { Operation } from '../routes/openapi-document';

/** A name that a request repeats is left out, so every value is a string. */
export type TextValues = Record<string, string | undefined>;

export type PageInput = {
  context: AppContext;
  clientAddress: string;
  params: TextValues;
  query: TextValues;
  form: TextValues;
};

/** A POST that succeeds redirects, so that reloading the result does not repeat it. */
export type PageResponse =
  | {
      page: VNode;
      status?: number;
      /** For a much-requested page. It must hold every value that the page shows. */
      cacheKey?: string;
    }
  | { redirectTo: string }
  | { contentType: string; content: string };

export type PageRoute = {
  /** A GET must change nothing, because mail scanners and link previews open links. */
  method: 'get' | 'post';
  /** In OpenAPI syntax, such as /e/{code}. */
  path: string;
  /** Lists the page in openapi.json, for a page whose address the app depends on. */
  operation?: Pick<Operation, 'operationId' | 'summary' | 'params'>;
  /** A limit in addition to the one on all requests. */
  rateLimit?: RateLimitName;
  handle(input: PageInput): PageResponse | Promise<PageResponse>;
  /** Shows the form again after a failed request, in place of the error page. */
  renderError?(input: PageInput, error: ApiError): VNode | undefined;
};
