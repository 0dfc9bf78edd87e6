import type { Response } from 'express';
import { renderToString } from 'preact-render-to-string';

import { getGzippedPage } from './page-cache';
import type { PageResponse } from './page-route';

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  // No script, inline style, frame or resource from another origin.
  'Content-Security-Policy': [
    "default-src 'none'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
};

export function sendPage(response: Response, pageResponse: PageResponse): void {
  response.set(PAGE_HEADERS);
  if ('redirectTo' in pageResponse) return response.redirect(303, pageResponse.redirectTo);
  if ('content' in pageResponse) {
    return void response.type(pageResponse.contentType).send(pageResponse.content);
  }

  const { page, status = 200, cacheKey } = pageResponse;
  const renderHtml = () => `<!doctype html>${renderToString(page)}`;
  response.status(status).type('html');
  if (cacheKey && response.req.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(getGzippedPage(cacheKey, renderHtml));
  } else {
    response.send(renderHtml());
  }
}
