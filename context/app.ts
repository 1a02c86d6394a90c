import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { App } from '@/lib/store/start-app';
import type { AppState } from '@/lib/store/state';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('A screen was rendered outside AppProvider');
  return app;
}

/** Renders again only when the selected part changes. */
export function useAppState<Part>(select: (state: AppState) => Part): Part {
  return useStore(useApp().store, select);
}
