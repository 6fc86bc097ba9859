import {runServer} from 'metro';
import {once} from 'node:events';
import {get} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';

import {createMetroConfig} from './createMetroConfig';
import {BUNDLE_PATH, handleRequest} from './handleRequest';

const HOST = '127.0.0.1';

export interface PreviewServer {
  url: string;
  /** Builds the bundle ahead of the first page load. Rejects with Metro's error. */
  buildBundle(): Promise<void>;
  close(): void;
}

/** Port 0 selects a free port. */
export async function startPreviewServer(port: number): Promise<PreviewServer> {
  const {httpServer} = await runServer(createMetroConfig(port), {
    host: HOST,
    unstable_extraMiddleware: [handleRequest],
  });
  const url = `http://${HOST}:${(httpServer.address() as AddressInfo).port}`;

  return {
    url,
    async buildBundle() {
      // `fetch` gives up after 5 minutes, which a first build on a slow machine can exceed.
      const [response] = await once(get(url + BUNDLE_PATH), 'response');
      const body = await readText(response);
      if (response.statusCode !== 200) {
        throw new Error(`The bundle failed to build: ${JSON.parse(body).message}`);
      }
    },
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
