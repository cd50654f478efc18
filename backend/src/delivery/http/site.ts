import path from 'node:path';
import express, { Router } from 'express';
import { PROJECT_ROOT } from '../../infrastructure/settings';

const APP_BUILD = path.join(PROJECT_ROOT, 'mobile/dist');
const CONSOLE_BUILD = path.join(PROJECT_ROOT, 'console/dist');

/** The app's web build and the console. */
export function createSite(): Router {
  const site = Router();
  site.use('/console', express.static(CONSOLE_BUILD, { fallthrough: false }));
  for (const hashed of ['/_expo', '/assets']) {
    site.use(
      hashed,
      express.static(APP_BUILD + hashed, { immutable: true, maxAge: '1y', fallthrough: false }),
    );
  }
  site.use(express.static(APP_BUILD));
  // The app routes on the client, so a link to any screen loads the same page.
  return site.get('/*screen', (_request, response) => response.sendFile('index.html', { root: APP_BUILD }));
}
