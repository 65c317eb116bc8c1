import { Router } from 'express';

import type { ServerDependencies } from '../services/dependencies';

export function createVerificationRouter(_dependencies: ServerDependencies): Router {
  return Router();
}
