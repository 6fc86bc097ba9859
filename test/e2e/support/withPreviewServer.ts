import {startPreviewServer} from '../../../dev/server/startPreviewServer';

/** Runs `run` with `PREVIEW_URL` set. Unless it is set already, a server lasts for the call. */
export async function withPreviewServer<Result>(run: () => Promise<Result>): Promise<Result> {
  if (process.env.PREVIEW_URL) {
    return run();
  }
  const server = await startPreviewServer(0);
  try {
    await server.buildBundle();
    process.env.PREVIEW_URL = server.url;
    return await run();
  } finally {
    server.close();
  }
}
