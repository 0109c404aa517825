const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const metroConfig = require('./metro.config');

const HOST = '127.0.0.1';

const STATIC_FILES = {
  '/': 'dev/page/index.html',
  '/loader.js': 'dev/page/loader.js',
  '/preview.css': 'dev/page/preview.css',
  '/fonts/DMSans-Regular.ttf': 'assets/fonts/DMSans-Regular.ttf',
  '/fonts/DMSans-Medium.ttf': 'assets/fonts/DMSans-Medium.ttf',
  '/fonts/DMSans-Bold.ttf': 'assets/fonts/DMSans-Bold.ttf',
  '/fonts/Ionicons.ttf':
    'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
};

const CONTENT_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.ttf': 'font/ttf',
};

function serveStaticFile(request, response, next) {
  const [pathname] = request.url.split('?');
  if (!Object.hasOwn(STATIC_FILES, pathname)) {
    next();
    return;
  }
  const filePath = path.join(metroConfig.projectRoot, STATIC_FILES[pathname]);
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
  fs.readFile(filePath, (error, content) =>
    error ? next(error) : response.end(content),
  );
}

const silentReporter = { update() {} };

/**
 * Starts Metro on the loopback interface; `port` 0 selects a free port. Only an
 * interactive server watches the source files and reports its progress.
 */
async function startPreviewServer({ port = 0, isInteractive = false } = {}) {
  const { httpServer } = await Metro.runServer(
    {
      ...metroConfig,
      reporter: isInteractive ? metroConfig.reporter : silentReporter,
      server: { ...metroConfig.server, port },
    },
    {
      host: HOST,
      watch: isInteractive,
      unstable_extraMiddleware: [serveStaticFile],
    },
  );
  return {
    url: `http://${HOST}:${httpServer.address().port}`,
    stop() {
      httpServer.closeAllConnections();
      return new Promise(resolve => httpServer.close(resolve));
    },
  };
}

module.exports = { startPreviewServer };
