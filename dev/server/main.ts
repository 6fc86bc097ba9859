import {startPreviewServer} from './startPreviewServer';

const DEFAULT_PORT = 8080;

async function runPreview() {
  const server = await startPreviewServer(Number(process.env.PORT ?? DEFAULT_PORT));
  console.log(`Redoleaf preview: ${server.url}`);
  console.log('Building the bundle. The first build takes a minute or two.');
  await server.buildBundle().then(
    () => console.log(`Ready: ${server.url}`),
    (error: Error) => console.error(`${error.message}\nFix it, then reload the page.`),
  );
}

runPreview().catch((error: Error) => {
  console.error(`The preview did not start: ${error.message}`);
  process.exit(1);
});
