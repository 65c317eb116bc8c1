import path from 'node:path';

import express, { type Response, Router } from 'express';

/** Expo puts a content hash in the name of every bundle and asset. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;

function setCacheControl(response: Response, filePath: string): void {
  const isImmutable = HASHED_FILE_NAME.test(path.basename(filePath));
  response.setHeader('Cache-Control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
}

/** Serves the exported web app, and its index.html for a navigation to any of the app's URLs. */
export function createWebAppRouter(webDirectory: string): Router {
  return Router()
    .use(express.static(webDirectory, { redirect: false, setHeaders: setCacheControl }))
    .get('/{*appPath}', (request, response, next) => {
      // A missing script or API route must get a 404, and those requests do not list text/html.
      if (!request.get('accept')?.includes('text/html')) return next();
      setCacheControl(response, 'index.html');
      response.sendFile('index.html', { root: webDirectory });
    });
}
