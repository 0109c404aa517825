const { startPreviewServer } = require('./server');

const DEFAULT_PORT = 8090;

async function servePreview() {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const { url } = await startPreviewServer({ port, isInteractive: true });
  console.log(`
Scutewise preview: ${url}
  Sample collection: ${url}/?scenario=demo
  150 snakes:        ${url}/?scenario=large

The first page load builds the bundle, which can take a minute.
`);
}

servePreview().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT to another port.`
      : error,
  );
  process.exit(1);
});
