import { useState } from 'react';

import type { SessionApi } from '@suindara/shared/api/client';

import { getSessionApi } from '../store/session-thunks';
import { useAppDispatch } from './useAppDispatch';

/** The API under the user's token. Every sign-in remounts the screens, so it is never stale. */
export function useSessionApi(): SessionApi {
  const dispatch = useAppDispatch();
  const [api] = useState(() => dispatch(getSessionApi()));
  return api;
}
