import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { runExpo } from '@/dev/runExpo';

const OUTPUT_DIRECTORY = path.resolve('output/web');

/**
 * Builds the browser preview, serves it on the loopback address and returns its URL. The server
 * does not keep the process alive. PREVIEW_URL names a running `npm run dev` to use instead.
 */
export async function servePreview(): Promise<string> {
  if (process.env.PREVIEW_URL) return process.env.PREVIEW_URL;

  runExpo('export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, './dev');
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    readFile(path.join(OUTPUT_DIRECTORY, pathname === '/' ? 'index.html' : pathname)).then(
      (content) => response.end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}
