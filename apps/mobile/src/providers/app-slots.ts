import { createContext, type ReactNode } from 'react';

/** Content that an entry point adds to the app's screens. */
export interface AppSlots {
  signInFooter?: ReactNode;
  subscriptionFooter?: ReactNode;
}

export const AppSlotsContext = createContext<AppSlots | undefined>(undefined);
