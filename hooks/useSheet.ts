import { createContext, use, type ReactElement } from 'react';

export interface SheetController {
  /** Draws `sheet` above every screen, replacing the open sheet. It must hold its own state. */
  showSheet(sheet: ReactElement): void;
  hideSheet(): void;
}

export const SheetContext = createContext<SheetController | null>(null);

export function useSheet(): SheetController {
  const controller = use(SheetContext);
  if (!controller) throw new Error('useSheet must be called inside SheetHost');
  return controller;
}
