const MAX_PHONE_WIDTH = 600;

// Modals, toasts and useWindowDimensions follow the window, so a wide window
// shows this same page in a phone-sized iframe.
function showPhoneFrame() {
  const frame = document.createElement('iframe');
  frame.id = 'phone';
  frame.title = 'Scutewise';
  frame.src = window.location.href;
  document.body.replaceChildren(frame);
}

// The app replaces the status element, so this reports start-up errors only.
function showStartupError(message) {
  const status = document.getElementById('status');
  if (status) {
    status.textContent = message;
    status.className = 'failed';
  }
}

async function showBuildError(bundleUrl) {
  const response = await fetch(bundleUrl);
  const { message } = await response.json();
  // The lines after the first hold a code frame with terminal color codes.
  showStartupError(message.split('\n')[0]);
}

function loadBundle() {
  const query = new URLSearchParams(window.location.search);
  const isProduction = query.get('build') === 'production';
  const script = document.createElement('script');
  script.src = `/dev/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
  script.onerror = () => showBuildError(script.src);
  document.body.append(script);
}

window.addEventListener('error', event => showStartupError(event.message));
window.addEventListener('unhandledrejection', event =>
  showStartupError(String(event.reason)),
);

if (window.innerWidth > MAX_PHONE_WIDTH && !window.frameElement) {
  showPhoneFrame();
} else {
  // Text is measured at the first layout, so the fonts must be loaded before it.
  Promise.all([...document.fonts].map(font => font.load())).then(loadBundle);
}
