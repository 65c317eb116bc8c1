import { Router } from 'express';

import type { ServerDependencies } from '../services/dependencies';

export function createMediaRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
