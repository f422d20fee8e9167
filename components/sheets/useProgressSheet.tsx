import { ProgressSheet } from '@/components/sheets/ProgressSheet';
import { useSheet } from '@/hooks/useSheet';
import type { ProgressListener } from '@/storage/batches';

/** Returns a function that creates a listener, which shows its progress in a sheet titled `title`. */
export function useProgressSheet(): (title: string) => ProgressListener {
  const { showSheet } = useSheet();
  return (title) => (fraction) => showSheet(<ProgressSheet title={title} fraction={fraction} />);
}
